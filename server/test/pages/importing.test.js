import { describe, expect, test } from 'vitest';
import {
  createCollaborator,
  createPage,
  createTextBlocks,
  importFile,
  storeTextFile,
} from '../support/pages.js';
import { listItems } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('creates a page for a new title', async () => {
  const { body } = await importFile(await server.createUser(), '# Ferry\n\nFirst line');

  expect(body).toMatchObject({
    previousVersion: null,
    page: { title: 'Ferry', blocks: [{ text: 'First line' }] },
  });
});

test('matches a title whatever its case, outer spaces and normal form', async () => {
  const owner = await server.createUser();
  const pageId = await createPage(owner, { title: ' ЁЛКА Café ' });

  const { body } = await importFile(owner, '# ёлка café\n\nNew'.normalize('NFD'));

  expect(body).toMatchObject({ previousVersion: 1, page: { id: pageId, version: 2 } });
});

test('keeps the ids of unchanged and of edited blocks', async () => {
  const owner = await server.createUser();
  await createPage(owner, { title: 'Ferry', blocks: createTextBlocks({ a: 'one', b: 'two' }) });

  const { body } = await importFile(owner, '# Ferry\n\ntwo\n\none, edited');

  expect(body.page.blocks.map((block) => block.id)).toEqual(['b', 'a']);
});

test.each([
  ['without a font look keeps the page’s', '# Ferry', 20],
  ['with a font look applies it', '# Ferry\n\n<!-- roomtone:page size=28 -->', 28],
])('a file %s', async (_description, text, expectedSize) => {
  const owner = await server.createUser();
  await createPage(owner, { title: 'Ferry', fontLook: { size: 20 } });

  const { body } = await importFile(owner, text);

  expect(body.page.fontLook).toEqual({ size: expectedSize });
});

test('does not update a page that is only shared with the user', async () => {
  const owner = await server.createUser();
  const pageId = await createPage(owner, { title: 'Ferry' });
  const editor = await createCollaborator(server, owner, { pageId, permission: 'edit' });

  expect((await importFile(editor, '# Ferry')).body.previousVersion).toBeNull();
});

test('updates the page that the user picks among several with the title', async () => {
  const owner = await server.createUser();
  await Promise.all([1, 2].map(() => createPage(owner, { title: 'Ferry' })));
  const { body: problem } = await importFile(owner, '# Ferry').expect(409);
  const pageId = problem.candidates[1].id;

  const { body } = await importFile(owner, '# Ferry', { pageId });

  expect(body.page.id).toBe(pageId);
});

test('creates one page when a file is imported twice at once', async () => {
  const owner = await server.createUser();

  await Promise.all([1, 2].map(() => importFile(owner, '# Ferry').expect(200)));

  expect(await listItems(owner, '/pages')).toHaveLength(1);
});

test.each([
  ['empty', []],
  ['binary', [0x89, 0x50, 0x4e, 0x47, 0, 0]],
  ['encoding', [0x43, 0x61, 0x66, 0xe9]],
])('refuses an unreadable file with reason=%s', async (reason, bytes) => {
  const { body } = await importFile(await server.createUser(), bytes);

  expect(body).toMatchObject({ status: 422, code: 'unreadable_file', reason });
});

test('refuses a file over 1 MB', async () => {
  const { body } = await importFile(await server.createUser(), 'a'.repeat(1024 * 1024 + 1));

  expect(body.code).toBe('import_too_large');
});

test('imports a file from the drive', async () => {
  const owner = await server.createUser();
  const fileId = await storeTextFile(server, owner);

  const { body } = await owner.post('/pages/import-from-drive', { fileId });

  expect(body.page).toMatchObject({ title: 'Ferry', blocks: [{ text: 'A line' }] });
});

test('saves to the drive as one draft file, with a new version each time', async () => {
  const owner = await server.createUser();
  const path = `/pages/${await createPage(owner, { title: 'Паром 1/2' })}/save-to-drive`;
  await owner.post(path);

  const { body: file } = await owner.post(path);

  expect(file).toMatchObject({ name: 'Паром 1 2.md', kind: 'draft', version: 2 });
  expect((await owner.get(`/folders/${file.folderId}`)).body.name).toBe('Drafts');
});

describe('a file large enough for the worker thread', () => {
  const text = 'A line\n\n'.repeat(3000);

  test('is imported whole', async () => {
    const { body } = await importFile(await server.createUser(), text).expect(200);

    expect(body.page.blocks).toHaveLength(3000);
  });

  test('is refused with the same problem as a small one', async () => {
    const { body } = await importFile(await server.createUser(), `${text}\0`);

    expect(body).toMatchObject({ status: 422, code: 'unreadable_file', reason: 'binary' });
  });
});
