import { expect, test } from 'vitest';
import { publishChange } from '../../src/modules/events/service.js';
import { openChangeStream } from '../support/eventStreams.js';
import { createSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Returns the events up to a final one, which shows that nothing earlier is still on its way. */
async function drainChanges(user, stream) {
  publishChange(server.context.database, { userIds: [user.id], resource: 'sentinel' });
  await expect.poll(() => stream.changes).toContainEqual({ resource: 'sentinel' });
  return stream.changes;
}

test('tells a device that its account changed', async () => {
  const user = await server.createUser();
  const stream = await openChangeStream(server, user);

  await user.patch('/me', { bio: 'Cellist' });

  await expect.poll(() => stream.changes).toContainEqual({ resource: 'me' });
});

test('sends a change only to the users that it names', async () => {
  const user = await server.createUser();
  const otherUser = await server.createUser();
  const stream = await openChangeStream(server, user);

  publishChange(server.context.database, { userIds: [otherUser.id], resource: 'pages' });

  expect(await drainChanges(user, stream)).not.toContainEqual({ resource: 'pages' });
});

test('sends no change for a transaction that was rolled back', async () => {
  const user = await server.createUser();
  const stream = await openChangeStream(server, user);

  await Promise.allSettled([
    server.context.database.runTransaction(async (transaction) => {
      publishChange(transaction, { userIds: [user.id], resource: 'pages' });
      throw new Error('Forced rollback');
    }),
  ]);

  expect(await drainChanges(user, stream)).not.toContainEqual({ resource: 'pages' });
});

test.each([
  ['an invitation', (session) => [`${session.path}/members`, { role: 'Guest' }]],
  [
    'a share',
    ({ id }) => ['/shares', { resourceType: 'session', resourceId: id, permission: 'view' }],
  ],
])('tells a device to list its pages again after %s to a session', async (_name, buildRequest) => {
  const [owner, guest] = await Promise.all([server.createUser(), server.createUser()]);
  const [path, body] = buildRequest(await createSession(owner));
  const stream = await openChangeStream(server, guest);

  await owner.post(path, { ...body, userId: guest.id }).expect(201);

  await expect.poll(() => stream.changes).toContainEqual({ resource: 'pages' });
});
