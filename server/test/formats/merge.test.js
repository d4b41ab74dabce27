import fc from 'fast-check';
import { expect, test } from 'vitest';
import { flattenBlocks } from '../../src/formats/blocks.js';
import { mergeContent } from '../../src/formats/merge/mergeContent.js';
import { assertValidBlocks, createContent } from '../../src/formats/pageContent.js';

const createText = (id, fields) => ({ id, type: 'text', text: id, ...fields });
const createTexts = (ids) => [...ids].map((id) => createText(id));
const joinIds = (blocks) => blocks.map((block) => block.id).join('');

function mergeBlocks(...blockLists) {
  const [base, current, submitted] = blockLists.map((blocks) => createContent({ blocks }));
  const { content, hasConflict } = mergeContent({ base, current, submitted });
  return { blocks: content.blocks, hasConflict };
}

test.each([
  ['insertions on both sides', 'ab', 'axb', 'aby', 'axby'],
  ['a move and an insertion', 'abcd', 'bcda', 'abxcd', 'bxcda'],
  ['an insertion after a deleted block', 'abc', 'ac', 'abxc', 'axc'],
  ['deletions on both sides', 'abc', 'bc', 'ab', 'b'],
])('merges %s without a conflict', (_name, base, current, submitted, expectedIds) => {
  const { blocks, hasConflict } = mergeBlocks(...[base, current, submitted].map(createTexts));

  expect([joinIds(blocks), hasConflict]).toEqual([expectedIds, false]);
});

test('keeps a block that was deleted while the submitted side edited it', () => {
  const edited = [createText('a', { text: 'edited' })];

  expect(mergeBlocks(createTexts('a'), [], edited)).toEqual({ blocks: edited, hasConflict: true });
});

test('reports a submitted deletion of a block that the other side edited', () => {
  const edited = [createText('a', { text: 'edited' })];

  expect(mergeBlocks(createTexts('a'), edited, [])).toEqual({ blocks: [], hasConflict: true });
});

test('does not take an omitted empty field for an edit', () => {
  const result = mergeBlocks(createTexts('a'), [], [createText('a', { marks: [], children: [] })]);

  expect(result).toEqual({ blocks: [], hasConflict: false });
});

test('keeps a new child whose parent was deleted', () => {
  const submitted = [createText('a', { children: createTexts('x') }), createText('b')];

  expect(joinIds(mergeBlocks(createTexts('ab'), createTexts('b'), submitted).blocks)).toBe('xb');
});

test('breaks a cycle with the submitted nesting', () => {
  const current = [createText('a', { children: createTexts('b') })];
  const submitted = [createText('b', { children: createTexts('a') })];

  expect(mergeBlocks(createTexts('ab'), current, submitted).blocks).toEqual(submitted);
});

const createColumns = (ids) => [...ids].map((id) => ({ id, title: id }));
const createBoard = (columnIds, card) => [
  {
    id: 'board',
    type: 'kanban',
    columns: createColumns(columnIds),
    cards: [{ id: 'k', column: 'x', title: 'Mix', ...card }],
  },
];

test('merges a moved card with an edit of its title', () => {
  const boards = [{}, { column: 'y' }, { title: 'Master' }].map((card) => createBoard('xy', card));

  expect(mergeBlocks(...boards)).toEqual({
    blocks: createBoard('xy', { column: 'y', title: 'Master' }),
    hasConflict: false,
  });
});

test('keeps a deleted column into which a card was moved', () => {
  const submitted = createBoard('xy', { column: 'y' });

  expect(mergeBlocks(createBoard('xy'), createBoard('x'), submitted).blocks).toEqual(submitted);
});

test('merges edits of two cells in one row', () => {
  const createTable = (cells) => [
    { id: 'table', type: 'table', columns: createColumns('xy'), rows: [{ id: 'r', cells }] },
  ];
  const [x, y] = [{ text: 'Ferry' }, { text: 'A minor' }];

  const result = mergeBlocks(createTable({}), createTable({ x }), createTable({ y }));

  expect(result).toEqual({ blocks: createTable({ x, y }), hasConflict: false });
});

const IDS = [...'abcdefghijklmnopqrst'];
const treeArbitrary = fc
  .tuple(fc.shuffledSubarray(IDS), fc.infiniteStream(fc.nat(11)))
  .map(([ids, numbers]) => {
    const path = [{ children: [] }];
    for (const id of ids) {
      const block = createText(id, { text: `take ${numbers.next().value % 2}` });
      path.splice(numbers.next().value + 1);
      path.at(-1).children = [...(path.at(-1).children ?? []), block];
      path.push(block);
    }
    return path[0].children;
  });

test('returns the changed side when the other is unchanged', () => {
  const property = fc.property(treeArbitrary, treeArbitrary, (base, changed) => {
    expect(mergeBlocks(base, base, changed)).toEqual({ blocks: changed, hasConflict: false });
    expect(mergeBlocks(base, changed, base)).toEqual({ blocks: changed, hasConflict: false });
  });

  fc.assert(property, { seed: 31 });
});

test('returns a valid tree that holds every inserted block', () => {
  const listIds = (blocks) => flattenBlocks(blocks).map((entry) => entry.block.id);
  const property = fc.property(treeArbitrary, treeArbitrary, treeArbitrary, (base, ...sides) => {
    const insertedIds = sides.flatMap(listIds).filter((id) => !listIds(base).includes(id));

    const { blocks } = mergeBlocks(base, ...sides);

    assertValidBlocks(blocks);
    expect(listIds(blocks)).toEqual(expect.arrayContaining(insertedIds));
  });

  fc.assert(property, { seed: 32, numRuns: 500 });
});
