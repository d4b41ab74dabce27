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

function defineSignedInRow(request) {
  return { expected: { owner: 200, anonymous: 401 }, prepareRequest: async () => request };
}

export default {
  listProjects: defineSignedInRow(),
  createProject: definePageRow({ owner: 201, viewer: 201 }, (pageId) => ({
    body: { name: 'EP', pageIds: [pageId], items: [{ type: 'page', itemId: pageId }] },
  })),
  getProject: defineProjectRow(200),
  renameProject: defineProjectRow(200, () => ({ body: { name: 'Album' } })),
  deleteProject: defineProjectRow(204),
  listProjectItems: defineProjectRow(200),
  addProjectItem: defineProjectRow(204),
  removeProjectItem: defineProjectRow(204),
  searchItems: defineSignedInRow({ query: { query: 'tide', type: 'page' } }),
  getAssistantStatus: defineSignedInRow(),
  listAssistantMessages: defineProjectRow(200, (projectId) => ({ query: { projectId } })),
  clearAssistantThread: defineProjectRow(204, (projectId) => ({ query: { projectId } })),
  sendAssistantMessage: definePageRow({ owner: 200, viewer: 200 }, (pageId) => ({
    body: { text: 'Hello', pageId },
  })),
  refinePage: definePageRow({ owner: 200, viewer: 403 }, (pageId) => ({
    body: { pageId, blockId: 'a', style: 'warm', thread: { pageId } },
  })),
  draftPage: defineSignedInRow({ body: { text: 'A lullaby', kind: 'lyrics' } }),
  undoRefinement: definePageRow({ owner: 200, viewer: 403 }, async (pageId, owner) => ({
    params: { id: (await refinePage(owner, { pageId })).id },
  })),
};
