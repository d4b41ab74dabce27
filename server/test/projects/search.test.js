import { expect, test } from 'vitest';
import { uploadFile } from '../../dev/uploads.js';
import { createProject } from '../support/assistant.js';
import { createCollaborator, createPage, createTextBlocks, savePage } from '../support/pages.js';
import { runInParallel } from '../support/requests.js';
import { launchProduct } from '../support/sales.js';
import { createMember, createSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function searchList(user, parameters) {
  return (await user.get('/search').query(parameters).expect(200)).body;
}

async function searchItems(user, query) {
  return (await searchList(user, { query })).items;
}

async function createWriter(text) {
  const user = await server.createUser();
  return { user, pageId: await createPage(user, { blocks: createTextBlocks({ a: text }) }) };
}

async function createPrivateItems(owner, name) {
  await createProject(owner, { name });
  await createPage(owner, { blocks: createTextBlocks({ a: name }) });
  await uploadFile(owner, { name });
  await createSession(owner, { name });
  await launchProduct(owner, { title: name, status: 'draft' });
}

test('finds every type of item, ignoring case and accents', async () => {
  const owner = await server.createUser();
  await createPrivateItems(owner, 'Crème Brûlée');
  await server.createUser({ displayName: 'Crème Brûlée' });

  const items = await searchItems(owner, 'CREME brulee');

  expect(items.map((item) => item.type)).toEqual([
    'project',
    'page',
    'file',
    'session',
    'product',
    'user',
  ]);
});

test('finds none of another user’s private items', async () => {
  await createPrivateItems(await server.createUser(), 'Xylophone');

  expect(await searchItems(await server.createUser(), 'xylophone')).toEqual([]);
});

test('links another seller’s launch to its public page', async () => {
  const seller = await server.createUser();
  const { slug } = await launchProduct(seller, { title: 'Ocarina night' });

  const items = await searchItems(await server.createUser(), 'ocarina');

  expect(items).toMatchObject([{ linkPath: `/studios/${seller.handle}/${slug}` }]);
});

test('hides a session’s files from a member who may not see them', async () => {
  const owner = await server.createUser();
  const session = await createSession(owner);
  await uploadFile(owner, { name: 'Zither.txt', sessionId: session.id });
  const member = await createMember(server, owner, { session, canSeeFiles: false });

  expect(await searchItems(member, 'zither')).toEqual([]);
});

test('lists a session without the plan that has the same name', async () => {
  const owner = await server.createUser();
  await createSession(owner, { name: 'Bassoon day' });

  expect(await searchItems(owner, 'bassoon')).toMatchObject([{ type: 'session' }]);
});

test('finds a shared page only until it is unshared', async () => {
  const { user, pageId } = await createWriter('Glockenspiel');
  const reader = await createCollaborator(server, user, { pageId, permission: 'view' });
  expect(await searchItems(reader, 'glocken')).toHaveLength(1);

  await user.delete(`/shares/${reader.share.id}`).expect(204);

  expect(await searchItems(reader, 'glocken')).toEqual([]);
});

test('follows an edit made after an earlier search', async () => {
  const { user, pageId } = await createWriter('Banjo');
  await searchItems(user, 'banjo');

  await savePage(user, pageId, { blocks: createTextBlocks({ a: 'Sitar' }), baseVersion: 1 });

  expect(await searchItems(user, 'banjo')).toEqual([]);
  expect(await searchItems(user, 'sitar')).toHaveLength(1);
});

test.each([
  ['words in another order', 'Rope and tar', ' tar  rope '],
  ['a straight apostrophe', 'The water’s edge', "water's"],
  ['decomposed accents', 'Première', 'premie\u0300re'],
  ['Cyrillic in another case', 'Паром', 'паром'],
  ['Chinese', '最后的渡轮', '渡轮'],
])('matches %s and returns the line', async (_description, line, query) => {
  const { user } = await createWriter(`Straße…\n${line}\nLast line`);

  expect(await searchItems(user, query)).toMatchObject([{ details: { excerpt: line } }]);
});

test('cuts a long line down to the part around the match', async () => {
  const { user } = await createWriter(`${'Größe '.repeat(300)}kazoo${' la'.repeat(300)}`);

  const [{ details }] = await searchItems(user, 'kazoo');

  expect(details.excerpt).toMatch(/^….{0,60}kazoo.{0,160}$/);
});

test('treats % and _ as text', async () => {
  const { user } = await createWriter('Mandolin');

  expect(await searchItems(user, 'mand%l_n')).toEqual([]);
});

test('puts a title match before a newer text match', async () => {
  const user = await server.createUser();
  await createPage(user, { title: 'Cello' });
  await createPage(user, { title: 'Notes', blocks: createTextBlocks({ a: 'Cello' }) });

  expect(await searchItems(user, 'cello')).toMatchObject([{ title: 'Cello' }, { title: 'Notes' }]);
});

test('pages through a type that the overview truncates', async () => {
  const user = await server.createUser();
  const pageIds = await runInParallel(6, () => createPage(user, { title: 'Oboe' }));
  const parameters = { query: 'oboe', type: 'page', limit: 4 };

  const overview = await searchList(user, { query: 'oboe' });
  const firstList = await searchList(user, parameters);
  const secondList = await searchList(user, { ...parameters, cursor: firstList.nextCursor });

  expect(overview.truncatedTypes).toEqual(['page']);
  expect([...firstList.items, ...secondList.items].map(({ id }) => id).sort()).toEqual(
    pageIds.sort()
  );
});

test('lists only the user’s recent work for an empty query', async () => {
  await launchProduct(await server.createUser());
  const { user, pageId } = await createWriter('Harp');

  expect(await searchItems(user, '')).toMatchObject([{ id: pageId }]);
});
