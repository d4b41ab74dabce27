import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/uploads.js';
import { deleteDrive } from '../../src/modules/folders/service.js';
import {
  createFolder,
  getUsedBytes,
  listNames,
  MEGABYTE,
  setStorageQuota,
} from '../support/files.js';
import { listItems } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

async function isStored({ storageKey }) {
  await server.runQueuedJobs();
  return existsSync(path.join(server.context.settings.storageDirectory, storageKey));
}

describe('versions', () => {
  async function uploadTwoVersions() {
    const first = await uploadFile(owner, { name: 'Notes.txt', content: Buffer.from('one') });
    const second = await uploadFile(owner, {
      fileId: first.id,
      name: 'export.md',
      content: Buffer.from('second'),
    });
    return { first, second, filePath: `/files/${first.id}` };
  }

  test('charges for every version', async () => {
    await uploadTwoVersions();

    expect(await getUsedBytes(owner)).toBe(9);
  });

  test('keeps the name and takes the extension of a new version', async () => {
    expect((await uploadTwoVersions()).second.name).toBe('Notes.md');
  });

  test('restores older bytes without charging again', async () => {
    const { first, filePath } = await uploadTwoVersions();

    await owner.post(`${filePath}/versions/${first.versionId}/restore`).expect(204);

    expect((await owner.get(filePath)).body.toString()).toBe('one');
    expect(await getUsedBytes(owner)).toBe(9);
  });

  test('frees a deleted current version and falls back to the previous one', async () => {
    const { second, filePath } = await uploadTwoVersions();

    await owner.delete(`${filePath}/versions/${second.versionId}`).expect(204);

    expect((await owner.get(filePath)).body.toString()).toBe('one');
    expect(await getUsedBytes(owner)).toBe(3);
  });

  test('refuses to delete the only version', async () => {
    const file = await uploadFile(owner);

    const response = await owner.delete(`/files/${file.id}/versions/${file.versionId}`);

    expect(response.body.code).toBe('only_version');
  });

  test('frees the quota and the bytes of all versions with the file', async () => {
    const { first, second, filePath } = await uploadTwoVersions();

    await owner.delete(filePath).expect(204);

    expect(await getUsedBytes(owner)).toBe(0);
    expect([await isStored(first), await isStored(second)]).toEqual([false, false]);
  });
});

describe('stored objects', () => {
  test('keeps bytes that a copy still refers to', async () => {
    const file = await uploadFile(owner);
    await owner.post(`/files/${file.id}/copies`).expect(201);

    await owner.delete(`/files/${file.id}`).expect(204);

    expect(await isStored(file)).toBe(true);
  });

  test('deletes bytes whose file went without a release', async () => {
    const file = await uploadFile(owner);
    await server.context.database.execute(sql`DELETE FROM files WHERE id = ${file.id}`);

    await server.runScheduledJob('deleteOrphanedObjects');

    expect(await isStored(file)).toBe(false);
  });

  test('deletes a whole drive', async () => {
    const file = await uploadFile(owner, { folderId: (await createFolder(owner)).id });

    await server.context.database.runTransaction((transaction) =>
      deleteDrive(transaction, owner.id)
    );

    expect(await listItems(owner, '/folders')).toEqual([]);
    expect(await isStored(file)).toBe(false);
  });
});

describe('lists', () => {
  test('sorts names by their numbers across pages', async () => {
    for (const name of ['Take 10', 'take 2', 'Take 1']) {
      await uploadFile(owner, { name });
    }

    const { body } = await owner.get('/files?sort=name&limit=2');

    expect(body.items.map((file) => file.name)).toEqual(['Take 1', 'take 2']);
    expect(await listNames(owner, `/files?sort=name&cursor=${body.nextCursor}`)).toEqual([
      'Take 10',
    ]);
  });

  test('searches without regard to case and accents', async () => {
    await uploadFile(owner, { name: 'Première' });
    await uploadFile(owner, { name: 'Encore' });

    expect(await listNames(owner, '/files?scope=readable&query=PREMIERE')).toEqual(['Première']);
  });

  test('lists a replayed comment once', async () => {
    const commentsPath = `/files/${(await uploadFile(owner)).id}/comments`;
    const commentPath = `${commentsPath}/${randomUUID()}`;

    await owner.put(commentPath, { text: 'Louder' }).expect(204);
    await owner.put(commentPath, { text: 'Louder' }).expect(204);

    expect(await listItems(owner, commentsPath)).toHaveLength(1);
  });
});

describe('folders', () => {
  async function createNestedFolders(depth) {
    const folderIds = [];
    while (folderIds.length < depth) {
      folderIds.push((await createFolder(owner, { parentId: folderIds.at(-1) })).id);
    }
    return folderIds;
  }

  test('refuses to move a folder into its own subtree', async () => {
    const [rootId, childId] = await createNestedFolders(2);

    const response = await owner.patch(`/folders/${rootId}`, { parentId: childId });

    expect(response.body.code).toBe('folder_cycle');
  });

  test('refuses a 21st level', async () => {
    const folderIds = await createNestedFolders(20);

    const response = await owner.post('/folders', { name: 'Deep', parentId: folderIds.at(-1) });

    expect(response.body.code).toBe('folder_too_deep');
  });

  test('counts the levels of a moved subtree', async () => {
    const folderIds = await createNestedFolders(19);
    const [movedId] = await createNestedFolders(2);

    const response = await owner.patch(`/folders/${movedId}`, { parentId: folderIds.at(-1) });

    expect(response.body.code).toBe('folder_too_deep');
  });

  test('frees the files in the subfolders of a deleted folder', async () => {
    const [rootId, childId] = await createNestedFolders(2);
    await uploadFile(owner, { folderId: childId });

    await owner.delete(`/folders/${rootId}`).expect(204);

    expect(await getUsedBytes(owner)).toBe(0);
  });
});

describe('allocations', () => {
  const giveSpace = (giver, recipient, sizeBytes) =>
    giver.post('/storage/allocations', { userId: recipient.id, sizeBytes });
  const getQuotaBytes = async (user) => (await user.get('/me')).body.storageQuotaBytes;
  const FREE_BYTES = 500 * MEGABYTE;
  let recipient;

  beforeEach(async () => {
    recipient = await server.createUser();
    await setStorageQuota(server, owner, FREE_BYTES + 100);
  });

  test('moves bought space once under parallel requests', async () => {
    await Promise.all([giveSpace(owner, recipient, 80), giveSpace(owner, recipient, 80)]);

    expect(await getQuotaBytes(owner)).toBe(FREE_BYTES + 20);
    expect(await getQuotaBytes(recipient)).toBe(FREE_BYTES + 80);
  });

  test('refuses to pass on free or received space', async () => {
    await giveSpace(owner, recipient, 100).expect(201);

    expect((await giveSpace(recipient, owner, 1)).body.code).toBe('allocation_too_large');
  });

  test('takes back only the unused part', async () => {
    const { body: allocation } = await giveSpace(owner, recipient, 100);
    await server.context.database.execute(sql`
      UPDATE users SET storage_used_bytes = ${FREE_BYTES + 30} WHERE id = ${recipient.id}
    `);

    await owner.post(`/storage/allocations/${allocation.id}/reclaim`).expect(200);

    expect(await getQuotaBytes(owner)).toBe(FREE_BYTES + 70);
    expect(await listItems(owner, '/storage/allocations')).toMatchObject([{ sizeBytes: 30 }]);
  });
});
