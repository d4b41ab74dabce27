import { flattenBlocks, getBlockText, getRowText, groupItems } from './blocks.js';

const getSameKey = () => '';

/**
 * Pairs new items with old ones of an equal key, in order, for each of `keyFunctions` in turn.
 * Returns a function from a new item's id to the id that it should have.
 */
function matchIds(oldItems, newItems, keyFunctions) {
  const oldIdsByNewId = new Map();
  const unmatchedOldItems = new Set(oldItems);
  for (const getKey of keyFunctions) {
    const candidatesByKey = groupItems([...unmatchedOldItems].reverse(), getKey);
    for (const item of newItems.filter(({ id }) => !oldIdsByNewId.has(id))) {
      const oldItem = candidatesByKey.get(getKey(item))?.pop();
      if (oldItem) {
        oldIdsByNewId.set(item.id, oldItem.id);
        unmatchedOldItems.delete(oldItem);
      }
    }
  }
  return (id) => oldIdsByNewId.get(id) ?? id;
}

function reuseItemIds(oldItems, newItems, getText) {
  const getId = matchIds(oldItems, newItems, [getText, getSameKey]);
  return newItems.map((item) => ({ ...item, id: getId(item.id) }));
}

/** Returns the columns, cards, rows and points of `block`, with the ids of those in `oldBlock`. */
function reuseNestedIds(oldBlock, block) {
  if (block.type === 'graph') {
    return { points: reuseItemIds(oldBlock.points, block.points, (point) => point.label) };
  }
  if (!block.columns) {
    return {};
  }
  const getTitle = (item) => item.title;
  const getColumnId = matchIds(oldBlock.columns, block.columns, [getTitle, getSameKey]);
  const columns = block.columns.map((column) => ({ ...column, id: getColumnId(column.id) }));
  if (block.type === 'kanban') {
    const cards = block.cards.map((card) => ({ ...card, column: getColumnId(card.column) }));
    return { columns, cards: reuseItemIds(oldBlock.cards, cards, getTitle) };
  }
  const rows = block.rows.map(({ id, cells }) => ({
    id,
    cells: Object.fromEntries(
      Object.entries(cells).map(([columnId, cell]) => [getColumnId(columnId), cell])
    ),
  }));
  return { columns, rows: reuseItemIds(oldBlock.rows, rows, (row) => getRowText(row, columns)) };
}

/** Gives imported blocks the ids of those they replace, so that folds and comments stay attached. */
export function reuseBlockIds(oldBlocks, newBlocks) {
  const listBlocks = (blocks) => flattenBlocks(blocks).map((entry) => entry.block);
  const oldBlocksById = new Map(listBlocks(oldBlocks).map((block) => [block.id, block]));
  const getId = matchIds(oldBlocksById.values(), listBlocks(newBlocks), [
    (block) => `${block.type}:${getBlockText(block).trim()}`,
    (block) => block.type,
  ]);

  function convertBlock(block) {
    const oldBlock = oldBlocksById.get(getId(block.id));
    return {
      ...block,
      ...(oldBlock && { id: oldBlock.id, ...reuseNestedIds(oldBlock, block) }),
      ...(block.children && { children: block.children.map(convertBlock) }),
    };
  }
  return newBlocks.map(convertBlock);
}
