import { randomUUID } from 'node:crypto';
import { uploadFile } from '../../../dev/uploads.js';
import { defineSignedInRow } from '../../support/accessRows.js';
import { createFolder, MEGABYTE, setStorageQuota } from '../../support/files.js';
import { createRecipient } from '../../support/shares.js';

const SHARE_PERMISSIONS = { viewer: 'view', commenter: 'comment', editor: 'edit' };
const OUTSIDERS = { stranger: 403, anonymous: 401 };

// Each names the weakest role that is allowed and the strongest that is refused.
const allowViewer = (status) => ({ owner: status, viewer: status, ...OUTSIDERS });
const allowEditor = (status) => ({ owner: status, editor: status, commenter: 403, ...OUTSIDERS });
const allowOwner = (status) => ({ owner: status, editor: 403, ...OUTSIDERS });

function defineFolderRow(expected, buildRequest) {
  return {
    expected,
    async prepareRequest({ server, owner }) {
      const folder = await createFolder(owner);
      const users = {};
      for (const role of Object.keys(expected).filter((name) => SHARE_PERMISSIONS[name])) {
        users[role] = await createRecipient(server, owner, {
          resourceType: 'folder',
          resourceId: folder.id,
          permission: SHARE_PERMISSIONS[role],
        });
      }
      return {
        users,
        params: { id: folder.id },
        ...(await buildRequest?.({ owner, users, folder })),
      };
    },
  };
}

function defineFileRow(expected, buildRequest) {
  return defineFolderRow(expected, async ({ owner, users, folder }) => {
    const file = await uploadFile(owner, { folderId: folder.id });
    const request = await buildRequest?.({ owner, users, file });
    return { ...request, params: { id: file.id, ...request?.params } };
  });
}

async function prepareOlderVersion({ owner, file }) {
  await uploadFile(owner, { fileId: file.id });
  return { params: { versionId: file.versionId } };
}

function prepareUpload({ folder }) {
  const body = new FormData();
  const fields = {
    uploadId: randomUUID(),
    name: 'A',
    kind: 'other',
    sizeBytes: 1,
    folderId: folder.id,
  };
  Object.entries({ ...fields, file: new Blob(['a']) }).forEach((entry) => body.append(...entry));
  return { body };
}

async function prepareAllocation({ server, owner }) {
  await setStorageQuota(server, owner, 600 * MEGABYTE);
  const recipient = await server.createUser();
  return { users: { recipient }, body: { userId: recipient.id, sizeBytes: MEGABYTE } };
}

export default {
  listFolders: defineFolderRow(allowViewer(200), ({ folder }) => ({
    query: { parentId: folder.id },
  })),
  createFolder: defineFolderRow(allowEditor(201), ({ folder }) => ({
    body: { name: 'Stems', parentId: folder.id },
  })),
  getFolder: defineFolderRow(allowViewer(200)),
  updateFolder: defineFolderRow(allowEditor(200), () => ({ body: { name: 'Stems' } })),
  deleteFolder: defineFolderRow(allowOwner(204)),

  listFiles: defineFolderRow(allowViewer(200), ({ folder }) => ({
    query: { folderId: folder.id },
  })),
  uploadFile: defineFolderRow(allowEditor(201), prepareUpload),
  downloadFile: defineFileRow(allowViewer(200)),
  getFile: defineFileRow(allowViewer(200)),
  updateFile: defineFileRow(allowEditor(200), () => ({ body: { name: 'Ideas.txt' } })),
  deleteFile: defineFileRow(allowOwner(204)),
  copyFile: defineFileRow(allowViewer(201)),
  listFileVersions: defineFileRow(allowViewer(200)),
  restoreFileVersion: defineFileRow(allowEditor(204), prepareOlderVersion),
  deleteFileVersion: defineFileRow(allowOwner(204), prepareOlderVersion),

  listFileComments: defineFileRow(allowViewer(200)),
  addFileComment: defineFileRow({ owner: 204, commenter: 204, viewer: 403, ...OUTSIDERS }, () => ({
    params: { commentId: randomUUID() },
    body: { text: 'Louder' },
  })),
  deleteFileComment: defineFileRow(
    { ...allowOwner(204), commenter: 204 },
    async ({ users, file }) => {
      const commentId = randomUUID();
      await users.commenter.put(`/files/${file.id}/comments/${commentId}`, { text: 'Louder' });
      return { params: { commentId } };
    }
  ),

  listReviewLinks: defineFileRow(allowOwner(200)),
  createReviewLink: defineFileRow(allowOwner(201), () => ({ body: {} })),
  revokeReviewLink: defineFileRow(allowOwner(204), async ({ owner, file }) => {
    const { body: link } = await owner.post(`/files/${file.id}/review-links`, {});
    return { params: { linkId: link.id } };
  }),

  getStorage: defineSignedInRow(200),
  listStorageAllocations: defineSignedInRow(200),
  allocateStorage: { expected: { owner: 201, anonymous: 401 }, prepareRequest: prepareAllocation },
  reclaimStorageAllocation: {
    expected: { owner: 200, recipient: 403, ...OUTSIDERS },
    async prepareRequest(fixture) {
      const { users, body } = await prepareAllocation(fixture);
      const response = await fixture.owner.post('/storage/allocations', body);
      return { users, params: { id: response.body.id } };
    },
  },
};
