import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendUpload, uploadFile } from '../../dev/uploads.js';
import { createFolder, getUsedBytes, listNames } from '../support/files.js';
import { createCollaborator, createPage, savePage } from '../support/pages.js';
import { listItems } from '../support/requests.js';
import { createMember, createSession } from '../support/sessions.js';
import { createRecipient } from '../support/shares.js';
import { setUpTestServer } from '../support/testServer.js';
import { createWebVisitor } from '../support/webVisitors.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

const getStatus = async (user, path) => (await user.get(path)).status;

describe('shared folders', () => {
  let folder;
  let editor;

  beforeEach(async () => {
    folder = await createFolder(owner);
    editor = await createRecipient(server, owner, {
      resourceType: 'folder',
      resourceId: folder.id,
      permission: 'edit',
    });
  });

  test('gives access to nested files until their folder is moved out', async () => {
    const child = await createFolder(owner, { parentId: folder.id });
    const grandchild = await createFolder(owner, { parentId: child.id });
    const file = await uploadFile(owner, { folderId: grandchild.id });
    await editor.get(`/files/${file.id}`).expect(200);

    await owner.patch(`/folders/${child.id}`, { parentId: null }).expect(200);

    expect(await getStatus(editor, `/files/${file.id}`)).toBe(403);
  });

  test('ends a signed path with the share', async () => {
    await uploadFile(owner, { folderId: folder.id });
    const [{ streamPath }] = await listItems(editor, `/files?folderId=${folder.id}`);

    await owner.delete(`/shares/${editor.share.id}`).expect(204);

    expect(await getStatus(server.anonymous, streamPath)).toBe(403);
  });

  test('charges a file to its uploader', async () => {
    const file = await uploadFile(editor, { folderId: folder.id });

    expect([await getUsedBytes(owner), await getUsedBytes(editor)]).toEqual([0, file.sizeBytes]);
  });

  test.each([
    ['deleted', () => `/folders/${folder.id}`],
    ['unshared', () => `/shares/${editor.share.id}`],
  ])('returns a collaborator’s file when the folder is %s', async (_event, getPath) => {
    await uploadFile(editor, { name: 'Bass', folderId: folder.id });

    await owner.delete(getPath()).expect(204);

    expect(await listNames(editor, '/files?scope=root')).toEqual(['Bass']);
  });
});

describe('session files', () => {
  async function createSessionWithFile({ canSeeFiles }) {
    const member = await server.createUser();
    const members = [{ userId: member.id, role: 'Guest', canSeeFiles, canEditPlan: false }];
    const { id: sessionId } = await createSession(owner, { members });
    return { sessionId, member, file: await uploadFile(owner, { sessionId }) };
  }

  test.each([
    [true, 200],
    [false, 403],
  ])('answers a member with canSeeFiles=%s with %i', async (canSeeFiles, expectedStatus) => {
    const { member, file } = await createSessionWithFile({ canSeeFiles });

    expect(await getStatus(member, `/files/${file.id}`)).toBe(expectedStatus);
  });

  test('lists only their own files to a member who may not see files', async () => {
    const { member, sessionId } = await createSessionWithFile({ canSeeFiles: false });
    await uploadFile(member, { name: 'Mine', sessionId });

    expect(await listNames(member, `/files?sessionId=${sessionId}`)).toEqual(['Mine']);
    expect(await listNames(member, '/files?scope=readable')).toEqual(['Mine']);
  });

  test('refuses an upload from outside the session', async () => {
    const { sessionId } = await createSessionWithFile({ canSeeFiles: true });

    expect((await sendUpload(await server.createUser(), { sessionId })).status).toBe(403);
  });
});

describe('files in pages', () => {
  async function createPageReader(author, fileId) {
    const pageId = await createPage(author, { blocks: [{ id: 'b1', type: 'audio', fileId }] });
    return createCollaborator(server, author, { pageId, permission: 'view' });
  }

  test('lets a reader play a take that was placed before its upload', async () => {
    const fileId = randomUUID();
    const reader = await createPageReader(owner, fileId);

    await uploadFile(owner, { newFileId: fileId });

    expect(await getStatus(reader, `/files/${fileId}`)).toBe(200);
  });

  test('grants nothing when someone else placed the file', async () => {
    const fileId = randomUUID();
    const reader = await createPageReader(await server.createUser(), fileId);

    await uploadFile(owner, { newFileId: fileId });

    expect(await getStatus(reader, `/files/${fileId}`)).toBe(403);
  });

  test.each([
    ['owner', 200],
    ['member', 403],
  ])(
    'after the %s placed the file, a duplicate session answers %i',
    async (author, expectedStatus) => {
      const file = await uploadFile(owner);
      const source = await createSession(owner);
      const member = await createMember(server, owner, { session: source, canEditPlan: true });
      const save = { blocks: [{ id: 'b1', type: 'audio', fileId: file.id }], baseVersion: 1 };
      await savePage({ owner, member }[author], source.planPageId, save).expect(200);

      const duplicate = await createSession(owner, { sourceSessionId: source.id });
      const reader = await createMember(server, owner, { session: duplicate });

      expect(await getStatus(reader, `/files/${file.id}`)).toBe(expectedStatus);
    }
  );

  test('hides older versions and comments from a reader', async () => {
    const { id, versionId } = await uploadFile(owner);
    await uploadFile(owner, { fileId: id });
    const reader = await createPageReader(owner, id);

    for (const suffix of [`?versionId=${versionId}`, '/versions', '/comments']) {
      expect(await getStatus(reader, `/files/${id}${suffix}`)).toBe(403);
    }
  });
});

describe('review links', () => {
  async function createReview(options = {}) {
    const file = await uploadFile(owner);
    const filePath = `/files/${file.id}`;
    const { body: link } = await owner.post(`${filePath}/review-links`, options).expect(201);
    const reviewPath = new URL(link.url).pathname;
    const sendFeedback = (fields) =>
      createWebVisitor(server).postForm(reviewPath, {
        name: 'Sam',
        versionId: file.versionId,
        ...fields,
      });
    return { file, filePath, link, reviewPath, sendFeedback };
  }

  test.each(['1:12', '1.12', ' 72 ', '0:01:12'])('pins a comment at "%s" to 72 s', async (time) => {
    const { filePath, sendFeedback } = await createReview();

    await sendFeedback({ text: 'Louder', time }).expect(303);

    expect(await listItems(owner, `${filePath}/comments`)).toMatchObject([
      { authorName: 'Sam', timeMs: 72_000 },
    ]);
  });

  test('keeps the typed comment when its time is refused', async () => {
    const { sendFeedback } = await createReview();

    const response = await sendFeedback({ text: 'More bass', time: 'chorus' }).expect(422);

    expect(response.text).toContain('More bass</textarea>');
  });

  test('escapes a guest’s text', async () => {
    const { reviewPath, sendFeedback } = await createReview();
    await sendFeedback({ text: '<b>Bold</b>' }).expect(303);

    expect((await server.anonymous.get(reviewPath)).text).toContain('&lt;b&gt;Bold');
  });

  test('shows guests the owner’s replies and no other comments from the app', async () => {
    const { filePath, reviewPath, link } = await createReview();
    await owner.put(`${filePath}/comments/${randomUUID()}`, { text: 'Internal note' });
    await owner.put(`${filePath}/comments/${randomUUID()}`, {
      text: 'Public reply',
      reviewLinkId: link.id,
    });

    const { text } = await server.anonymous.get(reviewPath);

    expect(text).toContain('Public reply');
    expect(text).not.toContain('Internal note');
  });

  test('tells the owner of an approval', async () => {
    await (await createReview()).sendFeedback({ intent: 'approve' }).expect(303);

    expect(await listItems(owner, '/notifications')).toMatchObject([
      { text: 'Sam approved “Notes.txt”' },
    ]);
  });

  test('sends a comment that was typed before approving', async () => {
    const { filePath, sendFeedback } = await createReview();

    await sendFeedback({ intent: 'approve', text: 'Ship it' }).expect(303);

    expect(await listItems(owner, `${filePath}/comments`)).toMatchObject([{ text: 'Ship it' }]);
  });

  test('hides an approval from the visitors of another link', async () => {
    const { filePath, sendFeedback } = await createReview();
    const { body: otherLink } = await owner.post(`${filePath}/review-links`, {});

    await sendFeedback({ intent: 'approve' }).expect(303);

    const { text } = await server.anonymous.get(new URL(otherLink.url).pathname).expect(200);
    expect(text).not.toContain('Approved by');
  });

  test('refuses an approval once a newer version exists', async () => {
    const { file, sendFeedback } = await createReview();
    await uploadFile(owner, { fileId: file.id });

    expect((await sendFeedback({ intent: 'approve' })).status).toBe(409);
  });

  test.each([
    [true, 'original', 200],
    [false, 'original', 403],
    [false, 'stream', 404],
  ])(
    'with allowsDownload=%s answers a document’s /%s with %i',
    async (allowsDownload, variant, expectedStatus) => {
      const { reviewPath } = await createReview({ allowsDownload });

      expect(await getStatus(server.anonymous, `${reviewPath}/${variant}`)).toBe(expectedStatus);
    }
  );

  test('ends at its expiry', async () => {
    const { reviewPath } = await createReview({ expiresInDays: 1 });

    server.clock.advanceTime({ hours: 25 });

    expect((await server.anonymous.get(reviewPath).expect(404)).text).toContain('has expired');
  });

  test('ends when it is revoked', async () => {
    const { filePath, link, reviewPath } = await createReview();

    await owner.delete(`${filePath}/review-links/${link.id}`).expect(204);

    expect(await getStatus(server.anonymous, reviewPath)).toBe(404);
  });
});
