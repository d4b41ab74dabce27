import { expect, test } from 'vitest';
import { authenticateToken } from '../../src/modules/auth/authTokens.js';
import { openChangeStream } from '../support/eventStreams.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('rejects a token after signing out', async () => {
  const user = await server.createUser();
  await user.post('/auth/sign-out');

  const response = await user.get('/me');

  expect(response.status).toBe(401);
});

test('lets one device sign another out', async () => {
  const phone = await server.createUser();
  const tablet = await server.createUser({ email: phone.email });
  const { body } = await phone.get('/auth/tokens');

  await phone.delete(`/auth/tokens/${body.items.find((item) => !item.isCurrent).id}`);

  expect((await tablet.get('/me')).status).toBe(401);
});

test('closes the event stream of a revoked token', async () => {
  const user = await server.createUser();
  const stream = await openChangeStream(server, user);

  await user.post('/auth/sign-out');

  await expect.poll(() => stream.isClosed).toBe(true);
});

test('rejects a token that was unused for over 180 days', async () => {
  const user = await server.createUser();
  server.clock.advanceTime({ days: 181 });

  const response = await user.get('/me');

  expect(response.status).toBe(401);
});

test('keeps a token that is in use', async () => {
  const user = await server.createUser();
  server.clock.advanceTime({ days: 100 });
  await user.get('/me');
  server.clock.advanceTime({ days: 100 });
  await server.runScheduledJob('deleteExpiredAuthTokens');

  const response = await user.get('/me');

  expect(response.status).toBe(200);
});

test('identifies each of several concurrent tokens as its own user', async () => {
  const users = await Promise.all([server.createUser(), server.createUser()]);
  const tokens = [users[0].token, 'unknown', users[1].token];

  const identities = await Promise.all(
    tokens.map((token) => authenticateToken(server.context, token))
  );

  expect(identities.map((identity) => identity?.userId)).toEqual([
    users[0].id,
    undefined,
    users[1].id,
  ]);
});
