import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { PRODUCTION_ENTRY_PATH } from '../../dev/serverProcess.js';
import { findFreePort } from '../../dev/temporaryEnvironment.js';
import { startTestDeployment } from './deployment.js';

function runEntry(entryPath, env) {
  return spawnSync(process.execPath, [entryPath], { env, encoding: 'utf8' });
}

test('the production entry lists every missing setting', () => {
  const { stderr } = runEntry(PRODUCTION_ENTRY_PATH, {});

  expect(stderr.match(/\w+(?= is missing)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SECRET_KEY',
    'SMTP_URL',
    'MAIL_FROM',
    'STORAGE_DIRECTORY',
  ]);
});

test('the dev entry names DATABASE_URL in one line when the database is unreachable', async () => {
  const databaseUrl = `postgres://postgres@127.0.0.1:${await findFreePort()}/roomtone`;

  const { stderr } = runEntry('dev/main.js', { DATABASE_URL: databaseUrl });

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL at DATABASE_URL: .*\n$/);
});

test('the production entry has no test login', async () => {
  const { user } = await startTestDeployment();

  const response = await user.post('/dev/sign-in', {});

  expect(response.status).toBe(404);
});
