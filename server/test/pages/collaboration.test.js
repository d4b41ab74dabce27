import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/uploads.js';
import { buildReadablePageIds } from '../../src/access/pages.js';
import { openChangeStream } from '../support/eventStreams.js';
import {
  createCollaborator,
  createPage,
  readPage,
  savePage,
  storeTextFile,
} from '../support/pages.js';
import { listItems } from '../support/requests.js';
import { createMember, createSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createSharedPage(permission = 'edit') {
  const owner = await server.createUser();
  const pageId = await createPage(owner);
  const collaborator = await createCollaborator(server, owner, { pageId, permission });
  return { owner, pageId, collaborator };
}

const listPages = (user, query) => listItems(user, '/pages', query);

describe('the updated mark', () => {
  test('shows after someone else edits', async () => {
    const { owner, pageId, collaborator } = await createSharedPage();

    await savePage(collaborator, pageId, { baseVersion: 1 });

    expect(await listPages(owner)).toMatchObject([
      { isUpdated: true, editor: { id: collaborator.id } },
    ]);
  });

  test('does not show for the user’s own edit', async () => {
    const { owner } = await createSharedPage();

    expect(await listPages(owner)).toMatchObject([{ isUpdated: false }]);
  });

  test('clears once the user has seen that version', async () => {
    const { pageId, collaborator } = await createSharedPage();

    await collaborator.patch(`/pages/${pageId}/view`, { lastSeenVersion: 1 });

    expect(await listPages(collaborator)).toMatchObject([{ isUpdated: false }]);
  });
});

test('sends a collaborator a change event for a save', async () => {
  const { owner, pageId, collaborator } = await createSharedPage('view');
  const stream = await openChangeStream(server, collaborator);

  await savePage(owner, pageId, { baseVersion: 1 });

  await expect.poll(() => stream.changes).toContainEqual({ resource: 'pages', id: pageId });
});

test('shows a reader the owner’s folds, except where they chose otherwise', async () => {
  const { owner, pageId, collaborator } = await createSharedPage('view');
  await owner.patch(`/pages/${pageId}/view`, { foldState: { a: true, b: true } });

  await collaborator.patch(`/pages/${pageId}/view`, { foldState: { b: false } });

  expect((await readPage(collaborator, pageId)).foldState).toEqual({ a: true, b: false });
  expect((await readPage(owner, pageId)).foldState).toEqual({ a: true, b: true });
});

describe('pages of a session', () => {
  async function createSessionPages({ canEditPlan = false } = {}) {
    const owner = await server.createUser();
    const session = await createSession(owner);
    const member = await createMember(server, owner, { session, role: 'Guest', canEditPlan });
    const pageId = await createPage(owner);
    await owner.put(`${session.path}/pages/${pageId}`).expect(204);
    return { owner, member, pageId, planId: session.planPageId };
  }

  test.each([
    [true, 'edit'],
    [false, 'view'],
  ])('canEditPlan=%s gives permission=%s on the plan', async (canEditPlan, permission) => {
    const { member, planId } = await createSessionPages({ canEditPlan });

    expect(await readPage(member, planId)).toMatchObject({ permission });
  });

  test('lists an attached page for a member, but not the plan', async () => {
    const { member, pageId } = await createSessionPages();

    expect(await listPages(member)).toMatchObject([{ id: pageId, permission: 'view' }]);
  });

  test('refuses a member an attached page that is hidden', async () => {
    const { owner, member, pageId } = await createSessionPages();

    await owner.patch(`/pages/${pageId}`, { hidden: true });

    expect((await member.get(`/pages/${pageId}`)).status).toBe(403);
  });

  test('leaves a hidden page out of a member’s readable ids', async () => {
    const { owner, member, pageId, planId } = await createSessionPages();

    await owner.patch(`/pages/${pageId}`, { hidden: true });

    const rows = await server.context.database.queryRows(buildReadablePageIds(member.id));
    expect(rows).toEqual([{ id: planId }]);
  });

  test('refuses to delete a plan on its own', async () => {
    const { owner, planId } = await createSessionPages();

    expect((await owner.delete(`/pages/${planId}`)).body.code).toBe('page_is_session_plan');
  });
});

describe('a file in a page', () => {
  const createAudioBlocks = (fileId) => [{ id: 'a', type: 'audio', fileId }];

  test('can be played by a reader when its owner placed it', async () => {
    const { owner, pageId, collaborator } = await createSharedPage('view');
    const fileId = await storeTextFile(server, owner);

    await savePage(owner, pageId, { baseVersion: 1, blocks: createAudioBlocks(fileId) });

    expect((await collaborator.get(`/files/${fileId}`)).status).toBe(200);
  });

  test('is private again once its block is removed', async () => {
    const { owner, pageId, collaborator } = await createSharedPage('view');
    const fileId = await storeTextFile(server, owner);
    await savePage(owner, pageId, { baseVersion: 1, blocks: createAudioBlocks(fileId) });

    await savePage(owner, pageId, { baseVersion: 2, blocks: [] });

    expect((await collaborator.get(`/files/${fileId}`)).status).toBe(403);
  });

  test('stays private when someone else named it, even after its owner saves the page', async () => {
    const { owner, pageId, collaborator } = await createSharedPage('edit');
    const fileId = await storeTextFile(server, owner);
    const blocks = createAudioBlocks(fileId);
    await savePage(collaborator, pageId, { baseVersion: 1, blocks });

    await savePage(owner, pageId, { baseVersion: 2, blocks, title: 'Renamed' });

    expect((await collaborator.get(`/files/${fileId}`)).status).toBe(403);
  });
});

describe('comments', () => {
  test('sets the author of a card comment from the token', async () => {
    const { pageId, collaborator } = await createSharedPage('comment');
    const comment = { cardId: 'k1', body: 'Friday?' };

    const { body } = await collaborator.post(`/pages/${pageId}/comments`, comment);

    expect(body).toMatchObject({ ...comment, author: { id: collaborator.id } });
  });

  test('stores and announces a replayed comment once', async () => {
    const { owner, pageId, collaborator } = await createSharedPage('comment');
    const comment = { id: randomUUID(), body: 'Lovely' };

    await collaborator.post(`/pages/${pageId}/comments`, comment).expect(201);
    await collaborator.post(`/pages/${pageId}/comments`, comment).expect(201);

    expect(await listItems(owner, `/pages/${pageId}/comments`)).toHaveLength(1);
    expect(await listItems(owner, '/notifications')).toHaveLength(1);
  });

  test('does not return another page’s comment for a reused id', async () => {
    const { owner, pageId } = await createSharedPage();
    const { body: comment } = await owner.post(`/pages/${pageId}/comments`, { body: 'Private' });
    const stranger = await server.createUser();
    const path = `/pages/${await createPage(stranger)}/comments`;

    expect((await stranger.post(path, { id: comment.id, body: 'Hi' })).status).toBe(409);
  });
});

test('replaces a font look that is saved under the same name', async () => {
  const user = await server.createUser();
  await user.post('/font-looks', { name: 'Stage', fontLook: { size: 20 } });

  await user.post('/font-looks', { name: 'Stage ', fontLook: { size: 28 } });

  expect(await listItems(user, '/font-looks')).toMatchObject([{ fontLook: { size: 28 } }]);
});

test.each([
  ['owner', 200],
  ['editor', 403],
])(
  'after a restore, the owner’s file in a block by the %s answers %i',
  async (author, expectedStatus) => {
    const owner = await server.createUser();
    const pageId = await createPage(owner);
    const editor = await createCollaborator(server, owner, { pageId, permission: 'edit' });
    const file = await uploadFile(owner);
    const blocks = [{ id: 'b1', type: 'audio', fileId: file.id }];
    await savePage({ owner, editor }[author], pageId, { baseVersion: 1, blocks });
    await savePage(editor, pageId, { baseVersion: 2 });

    await owner.post(`/pages/${pageId}/restore`, { version: 2 });

    expect((await editor.get(`/files/${file.id}`)).status).toBe(expectedStatus);
  }
);
