import { describe, expect, test } from 'vitest';
import { eraseStudioAndCircle } from '../../src/modules/studios/erasure.js';
import {
  createDesigner,
  createInnerCircleMember,
  createPost,
  followUser,
  sendMessage,
} from '../support/circle.js';
import { runOperatorCommand } from '../support/commands.js';
import { listItems } from '../support/requests.js';
import { createLaunch } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUsers } from '../support/users.js';
import { createWebVisitor } from '../support/webVisitors.js';

const server = setUpTestServer();

const runCommand = async (...values) => (await runOperatorCommand(server, ...values)).output;

async function createBlockedPair() {
  const [blocker, blockedUser] = await createUsers(server, 2);
  await Promise.all([followUser(blocker, blockedUser), followUser(blockedUser, blocker)]);
  await blocker.put(`/blocked-users/${blockedUser.id}`).expect(204);
  return { blocker, blockedUser };
}

async function reportMessage(body) {
  const [sender, recipient] = await createUsers(server, 2);
  const { id: subjectId } = await sendMessage(sender, recipient, { body });
  const fields = { subjectType: 'message', subjectId, reason: 'spam' };
  return { sender, report: (await recipient.post('/reports', fields).expect(201)).body };
}

describe('blocking', () => {
  test('removes follows in both directions', async () => {
    const { blocker } = await createBlockedPair();

    expect((await blocker.get('/circle')).body).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  test.each([
    ['message', (user, { id }) => user.post('/messages', { toId: id, body: 'Hi' })],
    ['follow', (user, { id }) => user.post('/follows', { followeeId: id })],
    ['designer invitation', (user, { id }) => user.put(`/studios/${user.id}/designers/${id}`)],
  ])('refuses a %s from the blocked person', async (_name, sendRequest) => {
    const { blocker, blockedUser } = await createBlockedPair();

    expect((await sendRequest(blockedUser, blocker)).status).toBe(403);
  });

  test("ends a designer's access to the draft", async () => {
    const owner = await server.createUser();
    const designer = await createDesigner(server, owner);

    await owner.put(`/blocked-users/${designer.id}`).expect(204);

    expect((await designer.get(`/studios/${owner.id}/draft`)).status).toBe(403);
  });

  test('shows the conversation again after unblocking', async () => {
    const [user, otherUser] = await createUsers(server, 2);
    await sendMessage(user, otherUser);
    await user.put(`/blocked-users/${otherUser.id}`).expect(204);

    await user.delete(`/blocked-users/${otherUser.id}`).expect(204);

    expect(await listItems(user, '/conversations')).toMatchObject([{ id: otherUser.id }]);
  });

  test('allows messages again after unblocking', async () => {
    const { blocker, blockedUser } = await createBlockedPair();

    await blocker.delete(`/blocked-users/${blockedUser.id}`).expect(204);

    expect((await sendMessage(blockedUser, blocker)).status).toBe('needsApproval');
  });
});

describe('reports from the web', () => {
  test('lists a reported studio page for the operator', async () => {
    const [owner, visitor] = await createUsers(server, 2);

    await createWebVisitor(server, visitor)
      .postForm(`/web/report/${owner.handle}`, { reason: 'spam' })
      .expect(200);

    expect(await runCommand('list-reports')).toContain(`"page":"@${owner.handle}"`);
  });

  test('lists a reported launch page for the operator', async () => {
    const { seller, product } = await createLaunch(server);
    const visitor = await server.createUser();
    const page = `${seller.handle}/${product.slug}`;

    await createWebVisitor(server, visitor)
      .postForm(`/web/report/${page}`, { reason: 'copyright' })
      .expect(200);

    expect(await runCommand('list-reports')).toContain(`"page":"@${page}"`);
  });

  test('keeps the note of a report that has no reason', async () => {
    const [owner, visitor] = await createUsers(server, 2);

    const response = await createWebVisitor(server, visitor)
      .postForm(`/web/report/${owner.handle}`, { note: 'That is my song' })
      .expect(422);

    expect(response.text).toContain('That is my song');
  });
});

describe('operator commands', () => {
  test('list-reports prints a reported message and its sender on one line', async () => {
    const { sender } = await reportMessage('Buy\nfollowers');

    const lines = (await runCommand('list-reports')).split('\n');

    expect(JSON.parse(lines.at(-1))).toMatchObject({
      page: `@${sender.handle}`,
      message: 'Buy\nfollowers',
    });
  });

  test('list-reports names a reported launch page as take-down-page expects it', async () => {
    const { seller, buyer, product } = await createLaunch(server);

    await buyer
      .post('/reports', { subjectType: 'product', subjectId: product.id, reason: 'spam' })
      .expect(201);

    expect(await runCommand('list-reports')).toContain(
      `"page":"@${seller.handle}/${product.slug}"`
    );
  });

  test('resolve-report removes a report from the list', async () => {
    const { report } = await reportMessage('Cheap streams');

    await runCommand('resolve-report', report.id);

    expect(await runCommand('list-reports')).not.toContain(report.id);
  });

  test('take-down-page hides a studio, even if its owner publishes again', async () => {
    const owner = await server.createUser();

    await runCommand('take-down-page', `@${owner.handle}`);
    await owner.post(`/studios/${owner.id}/publish`, { version: 0 }).expect(409);

    expect((await server.anonymous.get(`/@${owner.handle}`)).status).toBe(404);
  });

  test('take-down-page hides a launch page and stops its sales', async () => {
    const { buyer, product } = await createLaunch(server);

    await runCommand('take-down-page', product.publicUrl);

    expect((await server.anonymous.get(new URL(product.publicUrl).pathname)).status).toBe(404);
    expect((await buyer.post('/orders', { productId: product.id })).status).toBe(404);
  });

  test('restore-page shows the page again', async () => {
    const { handle } = await server.createUser();
    await runCommand('take-down-page', `@${handle}`);

    await runCommand('restore-page', `@${handle}`);

    expect((await server.anonymous.get(`/@${handle}`)).status).toBe(200);
  });
});

test('erasure leaves nothing of a user with the people around them', async () => {
  const user = await server.createUser();
  const member = await createInnerCircleMember(server, user);
  await followUser(user, member);
  await user.put(`/studios/${user.id}/designers/${member.id}`).expect(204);
  await sendMessage(user, member);
  const post = await createPost(user);

  await server.context.database.runTransaction((transaction) =>
    eraseStudioAndCircle(transaction, user.id)
  );

  expect((await member.get('/circle')).body).toMatchObject({ followerCount: 0, followingCount: 0 });
  expect((await member.get(`/posts/${post.id}`)).status).toBe(404);
  for (const path of [
    '/conversations',
    `/conversations/${user.id}/messages`,
    '/designed-studios',
  ]) {
    expect(await listItems(member, path)).toEqual([]);
  }
});
