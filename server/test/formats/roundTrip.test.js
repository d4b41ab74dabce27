import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createItemId,
  listColumnsWithCards,
  listRowCells,
  SCREENPLAY_TYPES,
} from '../../src/formats/blocks.js';
import { parseMarkdownPage, renderMarkdownPage } from '../../src/formats/markdown/pages.js';
import { normalizeRichText } from '../../src/formats/richText.js';

const SYNTAX =
  '* ** _ ` ``` ~~ # - --- + 1. > | \\ [ ] [x] ( ) ! <b> <br> <!-- &amp; &#35; = : #tag';
const FRAGMENTS = [
  ...['la', 'Harbour', 'ночь', '夜', '🎸', ' ', ' ', '    ', '\t', '\n', '\n\n', '@{2031-03-02}'],
  ...SYNTAX.split(' '),
];

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const createList = (item, minLength = 0) => fc.array(item, { minLength, maxLength: 3 });
const text = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 7 });
const trimmedText = text.map((value) => value.trim());

const mark = fc
  .tuple(
    fc.constantFrom('bold', 'italic', 'strikethrough', 'code', 'link'),
    fc.nat(10),
    fc.nat(10),
    fc.constantFrom('https://example.com/a_(b)?c=1&d', 'notes/a b|c.md')
  )
  .map(([type, start, length, href]) => ({ type, start, length, href }));
const richText = fc
  .tuple(text, fc.uniqueArray(mark, { selector: ({ type }) => type, maxLength: 3 }))
  .map(([value, marks]) => {
    const getIndex = (codePointCount) => [...value].slice(0, codePointCount).join('').length;
    return normalizeRichText({
      text: value,
      marks: marks.map(({ type, start, length, href }) => ({
        type,
        startIndex: getIndex(start),
        endIndex: getIndex(start + length),
        ...(type === 'link' && { href }),
      })),
    });
  });

const createTextBlock = (fields) =>
  fc.tuple(createRecord(fields), richText).map((parts) => Object.assign({}, ...parts));
const columns = createList(
  text.map((title) => ({
    id: createItemId(),
    title: normalizeRichText({ text: title }).text.trim(),
  })),
  1
);
const card = createRecord({
  title: trimmedText,
  dueDate: fc.constantFrom(null, '2031-12-31'),
  labels: createList(trimmedText),
  assigneeIds: createList(fc.uuid()),
  notes: trimmedText,
});

const leafBlock = fc.oneof(
  createTextBlock({ type: fc.constantFrom('text', 'quote') }),
  createTextBlock({ type: fc.constantFrom('bullet', 'numbered') }),
  createTextBlock({ type: fc.constantFrom('raw', ...SCREENPLAY_TYPES) }),
  createTextBlock({ type: fc.constant('heading'), level: fc.integer({ min: 1, max: 6 }) }),
  createTextBlock({ type: fc.constant('checklist'), checked: fc.boolean() }),
  createRecord({ type: fc.constant('code'), text }),
  createRecord({ type: fc.constant('divider') }),
  createRecord({ type: fc.constantFrom('audio', 'image'), fileId: fc.uuid() }),
  createRecord({
    type: fc.constant('graph'),
    chartType: fc.constantFrom('bar', 'line', 'pie'),
    points: createList(
      createRecord({
        label: richText.map((label) => label.text),
        value: fc.integer().map((value) => value / 100),
      })
    ),
  }),
  fc.tuple(columns, createList(createList(richText, 3))).map(([tableColumns, rows]) => ({
    type: 'table',
    columns: tableColumns,
    rows: rows.map((cells) => ({
      cells: Object.fromEntries(tableColumns.map(({ id }, index) => [id, cells[index]])),
    })),
  })),
  fc.tuple(columns, createList(card)).map(([boardColumns, cards]) => ({
    type: 'kanban',
    columns: boardColumns,
    cards: cards.map((fields, index) => ({
      ...fields,
      column: boardColumns[index % boardColumns.length].id,
    })),
  }))
);

function createBlockList(depth) {
  const children = depth > 1 ? fc.oneof(fc.constant([]), createBlockList(depth - 1)) : null;
  return createList(
    fc
      .tuple(leafBlock, children ?? fc.constant([]))
      .map(([block, childBlocks]) => ({ ...block, children: childBlocks }))
  );
}

/** Returns the block in a form that does not depend on its ids. */
function omitIds({ id: _id, children = [], ...block }) {
  const omitItemIds = ({ id: _itemId, column: _column, ...item }) => item;
  return {
    ...block,
    columns: block.columns?.map(omitItemIds),
    points: block.points?.map(omitItemIds),
    rows: block.rows?.map((row) => listRowCells(row, block.columns)),
    cards: block.cards && listColumnsWithCards(block).map(({ cards }) => cards.map(omitItemIds)),
    children: children.map(omitIds),
  };
}

test('imports an exported page of any block types as the same page', () => {
  const property = fc.property(richText, createBlockList(3), (title, randomBlocks) => {
    // Export drops empty paragraphs at the end of a page, so the page ends with text.
    const blocks = [...randomBlocks, { type: 'text', text: 'End' }];
    const titleMarks = title.marks ?? [];

    const page = parseMarkdownPage(renderMarkdownPage({ title: title.text, titleMarks, blocks }));

    expect([page.title, page.titleMarks]).toEqual([title.text, titleMarks]);
    expect(page.blocks.map(omitIds)).toEqual(blocks.map(omitIds));
  });

  fc.assert(property, { seed: 41, numRuns: 500 });
});
