import { expect, test } from 'vitest';
import { createEmailAddress } from '../support/emailCodes.js';
import { createRecipient, createShareableResource } from '../support/shares.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createOwnedResource() {
  const owner = await server.createUser({ displayName: 'Ada' });
  return { owner, resource: await createShareableResource(server, owner) };
}

test('gives a share by email to whoever later signs in with that address', async () => {
  const { owner, resource } = await createOwnedResource();
  const email = createEmailAddress();
  const { body: share } = await owner.post('/shares', { ...resource, email, permission: 'view' });

  const recipient = await server.createUser({ email });

  expect(share.userId).toBe(recipient.id);
});

test('mails an invited address', async () => {
  const { owner, resource } = await createOwnedResource();
  const email = createEmailAddress();

  await owner.post('/shares', { ...resource, email, permission: 'view' });

  expect(await server.listMails(email)).toMatchObject([{ subject: 'Ada shared “Demos” with you' }]);
});

test('keeps an invited address out of the people search', async () => {
  const { owner, resource } = await createOwnedResource();
  await owner.post('/shares', { ...resource, email: 'unlisted@example.com', permission: 'view' });

  const response = await owner.get('/users?query=unlisted');

  expect(response.body.items).toEqual([]);
});

test('changes the permission when a resource is shared with the same person again', async () => {
  const { owner, resource } = await createOwnedResource();
  const recipient = await createRecipient(server, owner, { ...resource, permission: 'view' });

  await owner.post('/shares', { ...resource, userId: recipient.id, permission: 'edit' });

  const response = await owner.get('/shares').query(resource);
  expect(response.body.items).toMatchObject([{ permission: 'edit' }]);
});

test('rejects a share with the owner', async () => {
  const { owner, resource } = await createOwnedResource();

  const response = await owner.post('/shares', {
    ...resource,
    userId: owner.id,
    permission: 'view',
  });

  expect(response.body.code).toBe('self_invitation');
});

test('notifies the recipient with a link to the resource', async () => {
  const { owner, resource } = await createOwnedResource();
  const recipient = await createRecipient(server, owner, { ...resource, permission: 'view' });

  const response = await recipient.get('/notifications');

  expect(response.body.items).toMatchObject([
    { linkPath: `/folders/${resource.resourceId}`, isRead: false },
  ]);
});

test('marks notifications as read', async () => {
  const { owner, resource } = await createOwnedResource();
  const recipient = await createRecipient(server, owner, { ...resource, permission: 'view' });

  await recipient.post('/notifications/read', {});

  const response = await recipient.get('/notifications');
  expect(response.body.items).toMatchObject([{ isRead: true }]);
});

test('delivers a queued invitation once SMTP is back', async () => {
  const { owner, resource } = await createOwnedResource();
  const email = createEmailAddress();
  server.silenceLogs();
  server.mailer.isFailing = true;
  await owner.post('/shares', { ...resource, email, permission: 'view' }).expect(201);
  await server.runQueuedJobs();

  server.mailer.isFailing = false;
  await server.retryFailedJobs();

  expect(server.mailer.listMails(email)).toHaveLength(1);
});
