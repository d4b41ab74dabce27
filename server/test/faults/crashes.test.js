import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { uploadFile } from '../../dev/uploads.js';
import { createEmailAddress } from '../support/emailCodes.js';
import { openChangeStream } from '../support/eventStreams.js';
import { getUsedBytes, MEGABYTE } from '../support/files.js';
import { createPage } from '../support/pages.js';
import { startTestDeployment } from './deployment.js';
import { startPostgresCluster } from './postgresCluster.js';
import { RETRY_OPTIONS, saveThroughFault, startPartialUpload } from './workloads.js';

const CONTENT = Buffer.alloc(4 * MEGABYTE, 'la');

async function startOnOwnCluster() {
  const cluster = await startPostgresCluster();
  const fixture = await startTestDeployment({ DATABASE_URL: cluster.databaseUrl });
  async function restartDatabase() {
    await cluster.crashCluster();
    await fixture.user.get('/health').unset('Authorization').expect(503);
    await cluster.startCluster();
  }
  return { ...fixture, restartDatabase };
}

test('stores each acknowledged save once when the server is killed mid-save', async () => {
  const { deployment, server, user } = await startTestDeployment();

  const { acknowledged, stored } = await saveThroughFault(user, async () => {
    await server.stop('SIGKILL');
    await deployment.startProcess();
  });

  expect(stored).toEqual(acknowledged);
});

test('charges a repeated upload once when the server is killed mid-upload', async () => {
  const { deployment, server, user } = await startTestDeployment();
  const upload = { uploadId: randomUUID(), content: CONTENT };
  await startPartialUpload({ deployment, server, user, ...upload });
  await server.stop('SIGKILL');
  await deployment.startProcess();

  await uploadFile(user, upload);

  expect(await getUsedBytes(user)).toBe(CONTENT.length);
});

test('finishes an upload in progress before exiting on SIGTERM', async () => {
  const { deployment, server, user } = await startTestDeployment();
  await openChangeStream(server, user);
  const finishUpload = await startPartialUpload({
    deployment,
    server,
    user,
    uploadId: randomUUID(),
    content: CONTENT,
  });

  const exitPromise = server.stop('SIGTERM');
  await vi.waitFor(() => expect(user.get('/health')).rejects.toThrow(), RETRY_OPTIONS);

  expect(await finishUpload()).toBe(201);
  expect(await exitPromise).toBe(0);
});

test('stores each acknowledged save once when PostgreSQL crashes under load', async () => {
  const { user, restartDatabase } = await startOnOwnCluster();

  const { acknowledged, stored } = await saveThroughFault(user, restartDatabase);

  expect(stored).toEqual(acknowledged);
});

test('delivers change events again after PostgreSQL restarts', async () => {
  const { server, user, restartDatabase } = await startOnOwnCluster();
  const staleStream = await openChangeStream(server, user);
  await restartDatabase();
  await expect.poll(() => staleStream.isClosed).toBe(true);
  const stream = await openChangeStream(server, user);

  await user.patch('/me', { bio: 'Cellist' });

  await expect.poll(() => stream.changes).toContainEqual({ resource: 'me' });
});

test('runs jobs again after PostgreSQL restarts', async () => {
  const { deployment, user, restartDatabase } = await startOnOwnCluster();
  const email = createEmailAddress();
  const resourceId = await createPage(user);
  await restartDatabase();

  await user.post('/shares', { resourceType: 'page', resourceId, email, permission: 'view' });

  await expect.poll(() => deployment.mailSink.listMails(email)).toHaveLength(1);
});
