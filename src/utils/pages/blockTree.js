import { MAX_BLOCK_DEPTH } from '../../constants/blockTypes';
import { spliceItems } from '../arrays';

/** @typedef {{ block: object, depth: number }} Entry A block without its children. */

const indexesByBlocks = new WeakMap();

function omitChildren(block) {
  if (!block.children) {
    return block;
  }
  const { children: _children, ...fields } = block;
  return fields;
}

/** Block trees are immutable, so each is flattened once. */
function getTreeIndex(blocks) {
  if (!indexesByBlocks.has(blocks)) {
    const entries = [];
    const indexesById = new Map();
    const visitBlocks = (siblings, depth) =>
      siblings?.forEach((block) => {
        indexesById.set(block.id, entries.length);
        entries.push({ block: omitChildren(block), depth });
        visitBlocks(block.children, depth + 1);
      });
    visitBlocks(blocks, 0);
    indexesByBlocks.set(blocks, { entries, indexesById });
  }
  return indexesByBlocks.get(blocks);
}

/** @returns {Entry[]} In document order. */
export function flattenBlocks(blocks) {
  return getTreeIndex(blocks).entries;
}

export function findBlock(blocks, blockId) {
  const { entries, indexesById } = getTreeIndex(blocks);
  return entries[indexesById.get(blockId)]?.block;
}

/** Returns the index after the last descendant of `items[index]`. Items need only a `depth`. */
export function findSubtreeEnd(items, index) {
  let endIndex = index + 1;
  while (items[endIndex]?.depth > items[index].depth) {
    endIndex += 1;
  }
  return endIndex;
}

/** Returns a block with its `depth`, and the range of `entries` that its subtree takes. */
export function locateBlock(blocks, blockId) {
  const { entries, indexesById } = getTreeIndex(blocks);
  const index = indexesById.get(blockId);
  return { ...entries[index], entries, index, endIndex: findSubtreeEnd(entries, index) };
}

/** The inverse of flattenBlocks. An entry nests under the nearest shallower one before it. */
export function buildTree(entries) {
  let index = 0;
  function buildSiblings(parentDepth, level) {
    const siblings = [];
    while (entries[index]?.depth > parentDepth) {
      const { block, depth } = entries[index];
      index += 1;
      const children = level < MAX_BLOCK_DEPTH ? buildSiblings(depth, level + 1) : [];
      siblings.push(children.length > 0 ? { ...block, children } : block);
    }
    return siblings;
  }
  return buildSiblings(-1, 1);
}

/** Replaces the block that has `block.id`, keeping its children. */
export function replaceBlock(blocks, block) {
  const { entries, index, depth } = locateBlock(blocks, block.id);
  return buildTree(spliceItems(entries, index, 1, [{ block, depth }]));
}

/** Inserts blocks as the next siblings of `afterId`, or at the end of the page without one. */
export function insertBlocks(blocks, afterId, insertedBlocks) {
  if (!afterId) {
    return [...blocks, ...insertedBlocks];
  }
  const { entries, endIndex, depth } = locateBlock(blocks, afterId);
  const insertedEntries = shiftDepths(flattenBlocks(insertedBlocks), depth);
  return buildTree(spliceItems(entries, endIndex, 0, insertedEntries));
}

export function removeBlock(blocks, blockId) {
  const { entries, index, endIndex } = locateBlock(blocks, blockId);
  return buildTree(spliceItems(entries, index, endIndex - index));
}

function shiftDepths(entries, step) {
  return entries.map(({ block, depth }) => ({ block, depth: depth + step }));
}

/** True when the page has the block, and it can be indented (`step` 1) or outdented (-1). */
export function canShiftBlock(blocks, blockId, step) {
  if (!findBlock(blocks, blockId)) {
    return false;
  }
  const { entries, index, endIndex, depth } = locateBlock(blocks, blockId);
  const hasParent = step < 0 ? depth > 0 : entries[index - 1]?.depth >= depth;
  const subtree = entries.slice(index, endIndex);
  return hasParent && subtree.every((entry) => entry.depth + step < MAX_BLOCK_DEPTH);
}

/** Indents or outdents a block with its children, where that is possible. */
export function shiftBlock(blocks, blockId, step) {
  if (!canShiftBlock(blocks, blockId, step)) {
    return blocks;
  }
  const { entries, index, endIndex } = locateBlock(blocks, blockId);
  const subtree = shiftDepths(entries.slice(index, endIndex), step);
  return buildTree(spliceItems(entries, index, subtree.length, subtree));
}

/** Moves `entryCount` entries, starting at a block, in front of `beforeId` or to the end. */
export function moveBlock(blocks, blockId, { entryCount, beforeId, depth }) {
  const { entries, index, depth: oldDepth } = locateBlock(blocks, blockId);
  const movedEntries = shiftDepths(entries.slice(index, index + entryCount), depth - oldDepth);
  const otherEntries = spliceItems(entries, index, entryCount);
  const targetIndex = beforeId
    ? otherEntries.findIndex((entry) => entry.block.id === beforeId)
    : otherEntries.length;
  return buildTree(spliceItems(otherEntries, targetIndex, 0, movedEntries));
}
