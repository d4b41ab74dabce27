import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../dev/apiClients.js';
import { createTemporaryEnvironment } from '../../dev/temporaryEnvironment.js';
import { uploadFile } from '../../dev/uploads.js';
import { createPage, createTextBlocks, readPage } from '../support/pages.js';
import { startTestDeployment } from './deployment.js';

// The commands of docs/deployment.md, with pipes in place of the backup files.
const RESTORE_SCRIPT = `
  set -e
  pg_dump --format custom "$SOURCE_URL" | pg_restore --no-owner --exit-on-error --dbname "$DATABASE_URL"
  tar -cf - -C "$SOURCE_DIRECTORY" . | tar -xf - -C "$STORAGE_DIRECTORY"
`;

test('a restored backup serves the same page and file to a signed-in device', async () => {
  const target = await createTemporaryEnvironment();
  onTestFinished(target.remove);
  const { deployment, user } = await startTestDeployment();
  const pageId = await createPage(user, { blocks: createTextBlocks({ b1: 'Première ligne' }) });
  const file = await uploadFile(user, { content: Buffer.from('Capo 2') });

  const { DATABASE_URL: SOURCE_URL, STORAGE_DIRECTORY: SOURCE_DIRECTORY } = deployment.variables;
  await promisify(exec)(RESTORE_SCRIPT, {
    env: { ...process.env, ...target.variables, SOURCE_URL, SOURCE_DIRECTORY },
  });

  const { url } = await deployment.startProcess(target.variables);
  const client = createApiClient(url, user.token);
  const download = await client.get(`/files/${file.id}`).responseType('blob');
  expect(await readPage(client, pageId)).toEqual(await readPage(user, pageId));
  expect(download.body.toString()).toBe('Capo 2');
});
