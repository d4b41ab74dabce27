import { expect, test } from 'vitest';
import { createLogger } from '../../src/http/logging.js';
import { setUpTestServer } from '../support/testServer.js';

const logLines = [];
const server = setUpTestServer({
  variables: { LOG_LEVEL: 'info' },
  overrideAdapters: () => ({
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  }),
});

test('logs a request without its token or its search text', async () => {
  const user = await server.createUser();

  await user.get('/users?query=unreleased');

  await expect.poll(() => logLines.join('')).toContain('"route":"/users"');
  expect(logLines.join('')).not.toMatch(new RegExp(`unreleased|${user.token}`));
});

test('logs an error without its message', () => {
  server.context.logger.error({ error: new RangeError('private lyric') }, 'Request failed');

  expect(logLines.at(-1)).toContain('RangeError');
  expect(logLines.at(-1)).not.toContain('private lyric');
});
