import { randomUUID } from 'node:crypto';

export const SCREENPLAY_TYPES = [
  'sceneHeading',
  'action',
  'character',
  'parenthetical',
  'dialogue',
  'transition',
];

/** Returns an id for a block, column, card, row or point. */
export function createItemId() {
  return randomUUID().slice(-12);
}

export function createBlock(type, fields) {
  return { id: createItemId(), type, ...fields };
}

/** Returns `{ block, parentId, depth }` for each block in document order, without `children`. */
export function flattenBlocks(blocks) {
  const entries = [];
  function visitBlocks(siblings, parentId, depth) {
    for (const { children = [], ...block } of siblings) {
      entries.push({ block, parentId, depth });
      visitBlocks(children, block.id, depth + 1);
    }
  }
  visitBlocks(blocks, null, 0);
  return entries;
}

/** Returns a Map from each key to the items that have it, in their order. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns the columns of a Kanban block, each with its `cards`. */
export function listColumnsWithCards({ columns, cards }) {
  const cardsByColumnId = groupItems(cards, (card) => card.column);
  return columns.map((column) => ({ ...column, cards: cardsByColumnId.get(column.id) ?? [] }));
}

export function listRowCells(row, columns) {
  return columns.map(({ id }) => (Object.hasOwn(row.cells, id) ? row.cells[id] : { text: '' }));
}

function getCardText({ title, dueDate, labels = [], notes }) {
  return [title, dueDate, ...labels, notes].filter(Boolean).join(' · ');
}

export function getRowText(row, columns) {
  return listRowCells(row, columns)
    .map((cell) => cell.text)
    .join(' · ');
}

/** Returns the words of one block, without those of its children. */
export function getBlockText(block) {
  switch (block.type) {
    case 'kanban':
      return listColumnsWithCards(block)
        .flatMap((column) => [column.title, ...column.cards.map(getCardText)])
        .join('\n');
    case 'table':
      return [
        block.columns.map((column) => column.title).join(' · '),
        ...block.rows.map((row) => getRowText(row, block.columns)),
      ].join('\n');
    case 'graph':
      return block.points.map(({ label, value }) => `${label} · ${value}`).join('\n');
    default:
      return block.text ?? '';
  }
}
