import { defineSignedInRow } from '../../support/accessRows.js';
import {
  buildSaveBody,
  createCollaborator,
  createPage,
  storeTextFile,
} from '../../support/pages.js';

// Each row tests the roles on both sides of the permission that it requires.
const ROLES_BY_PERMISSION = {
  view: { allowed: 'viewer', refused: 'stranger' },
  comment: { allowed: 'commenter', refused: 'viewer' },
  edit: { allowed: 'editor', refused: 'commenter' },
  owner: { allowed: 'owner', refused: 'editor' },
};
const PERMISSIONS_BY_ROLE = { viewer: 'view', commenter: 'comment', editor: 'edit' };

function definePageRow(requiredPermission, status, buildRequest) {
  const { allowed, refused } = ROLES_BY_PERMISSION[requiredPermission];
  return {
    expected: { [allowed]: status, [refused]: 403, stranger: 403, anonymous: 401 },
    async prepareRequest({ server, owner }) {
      const pageId = await createPage(owner);
      const users = {};
      for (const role of [allowed, refused].filter((name) => PERMISSIONS_BY_ROLE[name])) {
        const permission = PERMISSIONS_BY_ROLE[role];
        users[role] = await createCollaborator(server, owner, { pageId, permission });
      }
      const params = { id: pageId, version: 1 };
      return { users, params, ...(await buildRequest?.({ owner, pageId })) };
    },
  };
}

async function createCommentParams({ owner, pageId }) {
  const { body } = await owner.post(`/pages/${pageId}/comments`, { body: 'Slower?' });
  return { id: body.id };
}

const FONT_LOOK_BODY = { name: 'Stage', fontLook: { size: 24 } };

export default {
  listPages: defineSignedInRow(200),
  getPage: definePageRow('view', 200),
  savePage: definePageRow('edit', 200, () => ({ body: buildSaveBody({ baseVersion: 1 }) })),
  setPageHidden: definePageRow('owner', 204, () => ({ body: { hidden: true } })),
  deletePage: definePageRow('owner', 204),
  leavePage: definePageRow('view', 204),
  updatePageView: definePageRow('view', 204, () => ({ body: { lastSeenVersion: 1 } })),
  listPageReaders: definePageRow('view', 200),
  listPageVersionGroups: definePageRow('view', 200),
  listPageVersions: definePageRow('view', 200),
  getPageVersion: definePageRow('view', 200),
  restorePageVersion: definePageRow('edit', 200, () => ({ body: { version: 1 } })),
  exportPageMarkdown: definePageRow('view', 200),
  exportPageFountain: definePageRow('view', 200),
  importPage: {
    expected: { owner: 200, anonymous: 401 },
    prepareRequest: async () => ({ query: { fileName: 'Song.md' }, body: Buffer.from('A line') }),
  },
  importPageFromDrive: {
    expected: { owner: 200, stranger: 403, anonymous: 401 },
    prepareRequest: async ({ server, owner }) => ({
      body: { fileId: await storeTextFile(server, owner) },
    }),
  },
  savePageToDrive: definePageRow('view', 200),
  listPageComments: definePageRow('view', 200),
  createPageComment: definePageRow('comment', 201, () => ({ body: { body: 'Lovely' } })),
  resolvePageComment: definePageRow('comment', 200, async (fixture) => ({
    params: await createCommentParams(fixture),
    body: { isResolved: true },
  })),
  deletePageComment: definePageRow('owner', 204, async (fixture) => ({
    params: await createCommentParams(fixture),
  })),
  listFontLooks: defineSignedInRow(200),
  saveFontLook: {
    expected: { owner: 201, anonymous: 401 },
    prepareRequest: async () => ({ body: FONT_LOOK_BODY }),
  },
  deleteFontLook: {
    expected: { owner: 204, stranger: 403, anonymous: 401 },
    async prepareRequest({ owner }) {
      const { body } = await owner.post('/font-looks', FONT_LOOK_BODY);
      return { params: { id: body.id } };
    },
  },
};
