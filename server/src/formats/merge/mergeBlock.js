import { mapSides, mergeFields, mergeLists, mergeValue } from './mergeItems.js';

// A card's column is its position, which never conflicts.
const CARD_MERGERS = new Map([['column', (sides) => mergeValue(sides)]]);
const ROW_MERGERS = new Map([['cells', mergeFields]]);

function mergeCards(sides, onConflict) {
  return mergeLists(sides, onConflict, {
    mergeItem: (cardSides) => mergeFields(cardSides, onConflict, CARD_MERGERS),
    getContent: ({ column: _column, ...content }) => content,
  });
}

function mergeRows(sides, onConflict) {
  return mergeLists(sides, onConflict, {
    mergeItem: (rowSides) => mergeFields(rowSides, onConflict, ROW_MERGERS),
  });
}

const BLOCK_MERGERS = new Map([
  ['columns', mergeLists],
  ['points', mergeLists],
  ['cards', mergeCards],
  ['rows', mergeRows],
]);

/** Returns the columns that one side deleted while the other put a card or a cell in them. */
function findRequiredColumns({ columns, cards = [], rows = [] }, { current, submitted }) {
  const missingIds = new Set([
    ...cards.map((card) => card.column),
    ...rows.flatMap(({ cells }) => Object.keys(cells).filter((id) => cells[id]?.text)),
  ]);
  columns.forEach((column) => missingIds.delete(column.id));
  return [submitted, current]
    .flatMap((side) => side.columns ?? [])
    .filter((column) => missingIds.has(column.id));
}

/** Merges the content of one block, without its children. */
export function mergeBlock(sides, onConflict) {
  const blocks = Object.values(sides);
  const hasSameShape =
    blocks.every((block) => block.type === sides.base.type) ||
    blocks.every((block) => block.text !== undefined);
  if (!hasSameShape) {
    return mergeValue(sides, onConflict);
  }

  // Marks index into the text, so the two merge as one value.
  const { richText, ...fields } = mergeFields(
    mapSides(sides, ({ text, marks, ...block }) => ({ ...block, richText: { text, marks } })),
    onConflict,
    BLOCK_MERGERS
  );
  const block = { ...fields, ...richText };
  const requiredColumns = block.columns ? findRequiredColumns(block, sides) : [];
  if (requiredColumns.length > 0) {
    onConflict();
    block.columns.push(...requiredColumns);
  }
  return block;
}
