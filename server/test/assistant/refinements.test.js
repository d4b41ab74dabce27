import { describe, expect, test } from 'vitest';
import { getCreditCount, postForEvents, refinePage } from '../support/assistant.js';
import { finishReply, startModelEndpoint } from '../support/modelEndpoint.js';
import { createPage, createTextBlocks, readPage, savePage } from '../support/pages.js';
import { setUpTestServer } from '../support/testServer.js';

const endpoint = await startModelEndpoint();
const server = setUpTestServer({ variables: endpoint.variables });

const TEXT_BLOCKS = createTextBlocks({ a: 'one', b: 'two' });
const UPPERCASE_REPLY = '{"0":"ONE","1":"TWO"}';
const COLUMNS = [{ id: 'c', title: 'To do' }];
const STRUCTURED_BLOCKS = [
  { id: 't', type: 'table', columns: COLUMNS, rows: [{ id: 'r', cells: { c: { text: 'Cell' } } }] },
  { id: 'k', type: 'kanban', columns: COLUMNS, cards: [{ id: 'd', column: 'c', title: 'Card' }] },
  { id: 'g', type: 'graph', chartType: 'bar', points: [{ id: 'p', label: 'May', value: 3 }] },
  { id: 'f', type: 'audio', fileId: '00000000-0000-4000-8000-000000000001' },
];

async function createFixture(blocks = TEXT_BLOCKS) {
  const user = await server.createUser();
  const pageId = await createPage(user, { blocks });
  endpoint.setReply(UPPERCASE_REPLY);
  const readBlocks = async () => (await readPage(user, pageId)).blocks;
  const readTexts = async () => (await readBlocks()).map((block) => block.text);
  return { user, pageId, readBlocks, readTexts };
}

function undoRefinement(user, message) {
  return user.post(`/assistant/messages/${message.id}/undo`).expect(200);
}

describe('refining', () => {
  test('saves the rewrite as a version by the assistant', async () => {
    const { user, pageId } = await createFixture();

    await refinePage(user, { pageId });

    const { body } = await user.get(`/pages/${pageId}/versions/2`);
    expect(body).toMatchObject({ origin: 'assistant', blocks: [{ text: 'ONE' }, { text: 'TWO' }] });
  });

  test('returns the words that changed', async () => {
    const { user, pageId } = await createFixture();
    endpoint.setReply('{"0":"one more","1":"two"}');

    const { refinement } = await refinePage(user, { pageId });

    expect(refinement.changes).toMatchObject([
      {
        id: 'a',
        parts: [
          { text: 'one', status: 'unchanged' },
          { text: ' more', status: 'added' },
        ],
      },
    ]);
  });

  test('leaves tables, boards, graphs and audio untouched', async () => {
    const { user, pageId, readBlocks } = await createFixture([
      ...TEXT_BLOCKS,
      ...STRUCTURED_BLOCKS,
    ]);

    await refinePage(user, { pageId });

    expect(await readBlocks()).toEqual([
      ...createTextBlocks({ a: 'ONE', b: 'TWO' }),
      ...STRUCTURED_BLOCKS,
    ]);
  });

  test('rewrites only the chosen block', async () => {
    const { user, pageId, readTexts } = await createFixture();
    endpoint.setReply('{"0":"ONE"}');

    await refinePage(user, { pageId, blockId: 'a' });

    expect(await readTexts()).toEqual(['ONE', 'two']);
  });

  test('rewrites the section of a chosen heading', async () => {
    const blocks = TEXT_BLOCKS.flatMap((block) => [
      { id: `h${block.id}`, type: 'heading', text: 'Verse' },
      block,
    ]);
    const { user, pageId, readTexts } = await createFixture(blocks);
    endpoint.setReply('{"0":"ONE"}');

    await refinePage(user, { pageId, blockId: 'ha' });

    expect(await readTexts()).toEqual(['Verse', 'ONE', 'Verse', 'two']);
  });

  test('moves a mark to the word that replaces its word', async () => {
    const marks = [{ type: 'bold', startIndex: 11, endIndex: 15 }];
    const { user, pageId, readBlocks } = await createFixture([
      { id: 'a', type: 'text', text: 'so the old boat sails', marks },
    ]);
    endpoint.setReply('{"0":"the old ferry sails"}');

    await refinePage(user, { pageId });

    expect((await readBlocks())[0].marks).toEqual([{ type: 'bold', startIndex: 8, endIndex: 13 }]);
  });

  test('keeps what was typed while the model ran', async () => {
    const { user, pageId, readTexts } = await createFixture();
    endpoint.handleRequest = async (response) => {
      const blocks = createTextBlocks({ a: 'one, edited', b: 'two', c: 'new' });
      await savePage(user, pageId, { blocks, baseVersion: 1 }).expect(200);
      await finishReply(response, UPPERCASE_REPLY);
    };

    await refinePage(user, { pageId });

    expect(await readTexts()).toEqual(['one, edited', 'TWO', 'new']);
  });

  test('reads a reply that has reasoning and a code fence around it', async () => {
    const { user, pageId, readTexts } = await createFixture();
    endpoint.setReply(`<think>Louder.</think>\n\`\`\`json\n${UPPERCASE_REPLY}\n\`\`\``);

    await refinePage(user, { pageId });

    expect(await readTexts()).toEqual(['ONE', 'TWO']);
  });

  test.each([
    ['hits the token limit', UPPERCASE_REPLY, 'length'],
    ['ends inside its JSON', '{"0":"ONE","1":"TW', 'stop'],
    ['is prose', 'Here you go!', 'stop'],
    ['is null', 'null', 'stop'],
    ['lacks a passage', '{"0":"ONE"}', 'stop'],
    ['has an extra passage', '{"0":"ONE","1":"TWO","2":"THREE"}', 'stop'],
    ['has a blank passage', '{"0":"ONE","1":" "}', 'stop'],
  ])('changes and charges nothing when the reply %s', async (_description, text, finishReason) => {
    const { user, pageId } = await createFixture();
    endpoint.setReply(text, finishReason);

    const error = await refinePage(user, { pageId });

    expect(error.code).toBe('assistant_reply_malformed');
    expect(await readPage(user, pageId)).toMatchObject({ version: 1, blocks: TEXT_BLOCKS });
    expect(await getCreditCount(user)).toBe(20);
  });

  test('charges nothing for a reply that repeats the text', async () => {
    const { user, pageId } = await createFixture();
    endpoint.setReply('{"0":"one","1":"two"}');

    const error = await refinePage(user, { pageId });

    expect(error.code).toBe('refinement_unchanged');
    expect(await getCreditCount(user)).toBe(20);
  });

  test.each([
    ['nothing_to_refine', STRUCTURED_BLOCKS],
    ['refinement_too_long', createTextBlocks({ a: 'la '.repeat(6000) })],
  ])('refuses with %s before asking the model', async (expectedCode, blocks) => {
    const { user, pageId } = await createFixture(blocks);

    const response = await user.post('/assistant/refinements', { pageId, style: 'warm' });

    expect(response.body.code).toBe(expectedCode);
    expect(endpoint.requests).toEqual([]);
  });
});

describe('undo', () => {
  test('restores the earlier page exactly', async () => {
    const marks = [{ type: 'italic', startIndex: 1, endIndex: 2 }];
    const blocks = [{ ...TEXT_BLOCKS[0], marks, children: [TEXT_BLOCKS[1]] }, ...STRUCTURED_BLOCKS];
    const { user, pageId, readBlocks } = await createFixture(blocks);

    await undoRefinement(user, await refinePage(user, { pageId }));

    expect(await readBlocks()).toEqual(blocks);
  });

  test('keeps a block that was added after the refinement', async () => {
    const { user, pageId, readTexts } = await createFixture();
    const message = await refinePage(user, { pageId });
    const blocks = createTextBlocks({ a: 'ONE', b: 'TWO', c: 'new' });
    await savePage(user, pageId, { blocks, baseVersion: 2 }).expect(200);

    await undoRefinement(user, message);

    expect(await readTexts()).toEqual(['one', 'two', 'new']);
  });

  test('writes one version when it is sent twice', async () => {
    const { user, pageId } = await createFixture();
    const message = await refinePage(user, { pageId });

    await Promise.all([undoRefinement(user, message), undoRefinement(user, message)]);

    expect((await readPage(user, pageId)).version).toBe(3);
  });
});

test.each([
  ['lyrics', '# Slipway\n\n## Verse\n\nTar and rope', ['heading', 'text']],
  ['screenplay', 'Title: Slipway\n\nEXT. DOCK - DAY\n\nGulls circle.', ['sceneHeading', 'action']],
])('drafts a new page of kind=%s', async (kind, reply, expectedTypes) => {
  const user = await server.createUser();
  endpoint.setReply(reply);

  const events = await postForEvents(user, '/assistant/drafts', { text: 'A boatyard', kind });

  expect(await readPage(user, events.at(-1).data.pageId)).toMatchObject({
    title: 'Slipway',
    kind,
    blocks: expectedTypes.map((type) => ({ type })),
  });
});
