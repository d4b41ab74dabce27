import { readdir } from 'node:fs/promises';
import sql from 'sql-template-tag';
import { listItems } from './requests.js';

export const MEGABYTE = 1024 ** 2;

export async function setStorageQuota(server, user, quotaBytes) {
  await server.context.database.execute(sql`
    UPDATE users SET storage_quota_bytes = ${quotaBytes} WHERE id = ${user.id}
  `);
}

export async function getUsedBytes(user) {
  return (await user.get('/me')).body.storageUsedBytes;
}

export async function createFolder(user, fields) {
  return (await user.post('/folders', { name: 'Demos', ...fields }).expect(201)).body;
}

export async function listNames(user, path) {
  return (await listItems(user, path)).map((item) => item.name);
}

/** Counts the files in the disk store, partial ones included. */
export async function countObjectsOnDisk(server) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(server.context.settings.storageDirectory, options);
  return entries.filter((entry) => entry.isFile()).length;
}
