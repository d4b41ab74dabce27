import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApiClient } from '../../dev/apiClients.js';
import { findFreePort } from '../../dev/temporaryEnvironment.js';
import { sendUpload } from '../../dev/uploads.js';
import { createEmailAddress } from '../support/emailCodes.js';
import { openChangeStream } from '../support/eventStreams.js';
import { buildSaveBody, createPage, readPage } from '../support/pages.js';
import { countStatuses, listItems, runInParallel } from '../support/requests.js';
import { applyToCamp, launchProduct } from '../support/sales.js';
import { buildSlot, postSession } from '../support/sessions.js';
import { createDeployment } from './deployment.js';

let deployment;
let servers;

beforeAll(async () => {
  deployment = await createDeployment({ TRUSTED_PROXY_COUNT: '1', IP_REQUESTS_PER_HOUR: '80' });
  const secondPort = String(await findFreePort());
  servers = await Promise.all([
    deployment.startProcess(),
    deployment.startProcess({ PORT: secondPort }),
  ]);
});
afterAll(() => deployment.remove());

const signUp = () => deployment.signUp(servers[0].url);

/** Sends `count` requests at once, alternating between the two processes. */
function sendToBoth({ token }, count, sendRequest) {
  return runInParallel(count, (index) =>
    sendRequest(createApiClient(servers[index % 2].url, token), index)
  );
}

test('relays a change to a device on the other process', async () => {
  const user = await signUp();
  const stream = await openChangeStream(servers[1], user);

  const pageId = await createPage(user);

  await expect.poll(() => stream.changes).toContainEqual({ resource: 'pages', id: pageId });
});

test('shares the limit on codes per address', async () => {
  const email = createEmailAddress();

  const responses = await sendToBoth({}, 10, (client) => client.post('/auth/code', { email }));

  expect(countStatuses(responses, 204)).toBe(5);
});

test('limits each client by the address that the proxy reports, not one that it claims', async () => {
  const responses = await sendToBoth({}, 170, (client, index) =>
    client
      .post('/auth/passkey/begin', {})
      .set('X-Forwarded-For', `127.9.9.${index}, 127.1.1.${index < 85 ? 1 : 2}`)
  );

  expect(countStatuses(responses, 429)).toBe(10);
});

test('runs each job once', async () => {
  const user = await signUp();
  const share = {
    resourceType: 'page',
    resourceId: await createPage(user, { title: 'Once' }),
    permission: 'view',
  };
  const emails = await runInParallel(12, createEmailAddress);

  await sendToBoth(user, emails.length, (client, index) =>
    client.post('/shares', { ...share, email: emails[index] })
  );

  await expect
    .poll(() => emails.map((email) => deployment.mailSink.listMails(email).length))
    .toEqual(emails.map(() => 1));
});

test('books a slot once', async () => {
  const responses = await sendToBoth(await signUp(), 20, (client) =>
    postSession(client, buildSlot('10:00', '12:00'))
  );

  expect(countStatuses(responses, 201)).toBe(1);
});

test('applies a repeated save once', async () => {
  const user = await signUp();
  const pageId = await createPage(user);
  const body = buildSaveBody({ baseVersion: 1, title: 'High Tide' });

  await sendToBoth(user, 10, (client) => client.put(`/pages/${pageId}`, body));

  expect((await readPage(user, pageId)).version).toBe(2);
});

test('stores a repeated upload once', async () => {
  const user = await signUp();

  await sendToBoth(user, 10, (client) => sendUpload(client, { uploadId: 'take-1' }));

  expect(await listItems(user, '/files')).toHaveLength(1);
});

test('accepts no more applicants than there are seats', async () => {
  const organiser = await signUp();
  const camp = await launchProduct(organiser, { type: 'camp', seats: 3 });
  const applications = await runInParallel(10, async () => applyToCamp(await signUp(), camp));

  const responses = await sendToBoth(organiser, 10, (client, index) =>
    client.patch(`/applications/${applications[index].id}`, { status: 'accepted' })
  );

  expect(countStatuses(responses, 200)).toBe(3);
});

test('admits no more than 40 to an Inner Circle', async () => {
  const owner = await signUp();
  const followers = await runInParallel(44, signUp);
  await Promise.all(
    followers.map((follower) => follower.post('/follows', { followeeId: owner.id }))
  );

  const responses = await sendToBoth(owner, 44, (client, index) =>
    client.put(`/inner-circle/${followers[index].id}`)
  );

  expect(countStatuses(responses, 409)).toBe(4);
});
