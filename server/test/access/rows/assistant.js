import { defineSignedInRow } from '../../support/accessRows.js';
import { createProject, refinePage } from '../../support/assistant.js';
import { createCollaborator, createPage, createTextBlocks } from '../../support/pages.js';

async function createSharedPage({ server, owner }) {
  const pageId = await createPage(owner, { blocks: createTextBlocks({ a: 'A very long line' }) });
  const viewer = await createCollaborator(server, owner, { pageId, permission: 'view' });
  return { pageId, users: { viewer } };
}

function defineProjectRow(ownerStatus, buildRequest) {
  return {
    expected: { owner: ownerStatus, stranger: 403, anonymous: 401 },
    async prepareRequest({ owner }) {
      const itemId = await createPage(owner);
      const { id } = await createProject(owner, { pageIds: [itemId] });
      return { params: { id, type: 'page', itemId }, ...buildRequest?.(id) };
    },
  };
}

function definePageRow(expected, buildRequest) {
  return {
    expected: { ...expected, stranger: 403, anonymous: 401 },
    async prepareRequest(fixture) {
      const { pageId, users } = await createSharedPage(fixture);
      return { users, ...(await buildRequest(pageId, fixture.owner)) };
    },
  };
}

export default {
  listProjects: defineSignedInRow(200),
  createProject: definePageRow({ owner: 201, viewer: 201 }, (pageId) => ({
    body: { name: 'EP', pageIds: [pageId], items: [{ type: 'page', itemId: pageId }] },
  })),
  getProject: defineProjectRow(200),
  renameProject: defineProjectRow(200, () => ({ body: { name: 'Album' } })),
  deleteProject: defineProjectRow(204),
  listProjectItems: defineProjectRow(200),
  addProjectItem: defineProjectRow(204),
  removeProjectItem: defineProjectRow(204),
  searchItems: defineSignedInRow(200, () => ({ query: { query: 'tide', type: 'page' } })),
  getAssistantStatus: defineSignedInRow(200),
  listAssistantMessages: defineProjectRow(200, (projectId) => ({ query: { projectId } })),
  clearAssistantThread: defineProjectRow(204, (projectId) => ({ query: { projectId } })),
  sendAssistantMessage: definePageRow({ owner: 200, viewer: 200 }, (pageId) => ({
    body: { text: 'Hello', pageId },
  })),
  refinePage: definePageRow({ owner: 200, viewer: 403 }, (pageId) => ({
    body: { pageId, blockId: 'a', style: 'warm', thread: { pageId } },
  })),
  draftPage: defineSignedInRow(200, () => ({ body: { text: 'A lullaby', kind: 'lyrics' } })),
  undoRefinement: definePageRow({ owner: 200, viewer: 403 }, async (pageId, owner) => ({
    params: { id: (await refinePage(owner, { pageId })).id },
  })),
};
