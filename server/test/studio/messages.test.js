import { expect, test } from 'vitest';
import { createFollower, sendMessage } from '../support/circle.js';
import { listItems } from '../support/requests.js';
import { createSale } from '../support/sales.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUsers } from '../support/users.js';
import { markAsWebOnly } from '../support/webVisitors.js';

const server = setUpTestServer();

async function getCounts(user) {
  return (await user.get('/messages/counts').expect(200)).body;
}

async function createRequest() {
  const [sender, recipient] = await createUsers(server, 2);
  return { sender, recipient, message: await sendMessage(sender, recipient) };
}

async function listMessageMails(user) {
  const mails = await server.listMails(user.email);
  return mails.filter(({ subject }) => subject.endsWith('sent you a message'));
}

test("mails a seller's message to a buyer who has only used the web", async () => {
  const { seller, buyer } = await createSale(server, { type: 'service' });
  await markAsWebOnly(server, buyer);

  await sendMessage(seller, buyer, { body: 'Does Tuesday suit you?' });

  expect(await listMessageMails(buyer)).toMatchObject([
    { text: expect.stringContaining('Does Tuesday suit you?') },
  ]);
});

test('mails no message that needs approval', async () => {
  const [sender, recipient] = await createUsers(server, 2);
  await markAsWebOnly(server, recipient);

  await sendMessage(sender, recipient);

  expect(await listMessageMails(recipient)).toEqual([]);
});

test('mails no message to a user of the app', async () => {
  const recipient = await server.createUser();

  await sendMessage(await createFollower(server, recipient), recipient);

  expect(await listMessageMails(recipient)).toEqual([]);
});

test("files a non-follower's message under requests", async () => {
  const { recipient } = await createRequest();

  expect(await getCounts(recipient)).toEqual({ unreadCount: 0, requestCount: 1 });
});

test('needs approval from a recipient who follows the sender but is not followed back', async () => {
  const sender = await server.createUser();
  const recipient = await createFollower(server, sender);

  expect((await sendMessage(sender, recipient)).status).toBe('needsApproval');
});

test('delivers waiting and later messages once their sender is approved', async () => {
  const { sender, recipient } = await createRequest();

  await recipient.post(`/conversations/${sender.id}/approve`).expect(204);
  await sendMessage(sender, recipient);

  const messages = await listItems(sender, `/conversations/${recipient.id}/messages`);
  expect(messages.map(({ status }) => status)).toEqual(['delivered', 'delivered']);
});

test('does not let senders approve themselves', async () => {
  const { sender, recipient } = await createRequest();

  await sender.post(`/conversations/${recipient.id}/approve`).expect(204);

  expect((await sendMessage(sender, recipient)).status).toBe('needsApproval');
});

test('shows a reply that needs approval in the conversation that the user started', async () => {
  const artist = await server.createUser();
  const fan = await createFollower(server, artist);
  await sendMessage(fan, artist);

  await sendMessage(artist, fan);

  expect(await listItems(fan, '/conversations')).toMatchObject([
    { id: artist.id, lastMessage: { status: 'needsApproval' } },
  ]);
});

test('makes no new request from a declined sender', async () => {
  const { sender, recipient } = await createRequest();
  await recipient.post(`/conversations/${sender.id}/decline`).expect(204);

  await sendMessage(sender, recipient);

  expect(await getCounts(recipient)).toEqual({ unreadCount: 0, requestCount: 0 });
});

test('counts the messages that arrived since the conversation was read', async () => {
  const recipient = await server.createUser();
  const sender = await createFollower(server, recipient);
  await sendMessage(sender, recipient);
  await recipient.post(`/conversations/${sender.id}/read`).expect(204);

  await Promise.all([sendMessage(sender, recipient), sendMessage(sender, recipient)]);

  expect((await getCounts(recipient)).unreadCount).toBe(2);
});

test('stores a replayed message once', async () => {
  const { sender, recipient, message } = await createRequest();

  await sendMessage(sender, recipient, { id: message.id });

  expect(await listItems(recipient, `/conversations/${sender.id}/messages`)).toEqual([message]);
});

test("does not return another person's message for its id", async () => {
  const { recipient, message } = await createRequest();
  const stranger = await server.createUser();

  const response = await stranger.post('/messages', {
    id: message.id,
    toId: recipient.id,
    body: 'Hi',
  });

  expect(response.body.code).toBe('id_taken');
});

test('shows a third person nothing of a conversation', async () => {
  const { sender } = await createRequest();

  expect(
    await listItems(await server.createUser(), `/conversations/${sender.id}/messages`)
  ).toEqual([]);
});

test('stores every message when two people write to each other at once', async () => {
  const [first, second] = await createUsers(server, 2);

  await Promise.all(
    Array.from({ length: 5 }).flatMap(() => [
      sendMessage(first, second),
      sendMessage(second, first),
    ])
  );

  expect(await listItems(first, `/conversations/${second.id}/messages`)).toHaveLength(10);
});

test('approves buyer and seller for each other when a service is paid', async () => {
  const { seller, buyer } = await createSale(server, { type: 'service' });

  const messages = [await sendMessage(seller, buyer), await sendMessage(buyer, seller)];

  expect(messages.map(({ status }) => status)).toEqual(['delivered', 'delivered']);
});
