import { INDENT_WIDTH } from '../../constants/blockTypes';
import { getBlockText } from './blocks';
import { findSubtreeEnd, flattenBlocks } from './blockTree';

const FULL_INDENT_DEPTH = 4;
const NARROW_INDENT_WIDTH = 6;

/**
 * A block that no fold hides. It holds no text, so typing changes no row.
 *
 * @typedef {object} Row
 * @property {string} id
 * @property {number} depth
 * @property {number} number Its position in a numbered list.
 * @property {boolean} isFoldable
 * @property {number} hiddenLineCount Above 0 when it is folded.
 * @property {number} entryCount How many blocks move with it, itself and hidden ones included.
 * @property {number} groupSize How many rows move with it, itself included.
 */

export const getHeadingLevel = ({ type, level = 2 }) => (type === 'heading' ? level : Infinity);

/** A heading folds everything up to the next heading of its level; any other block, its children. */
function findSectionEnd(entries, index) {
  const { block, depth } = entries[index];
  let endIndex = findSubtreeEnd(entries, index);
  while (
    entries[endIndex]?.depth === depth &&
    getHeadingLevel(entries[endIndex].block) > getHeadingLevel(block)
  ) {
    endIndex = findSubtreeEnd(entries, endIndex);
  }
  return endIndex;
}

function countLines(entries) {
  return entries.reduce((count, { block }) => count + getBlockText(block).split('\n').length, 0);
}

/** Returns each entry's position in its numbered list, or 0. */
export function listItemNumbers(entries) {
  const numbersByDepth = [];
  return entries.map(({ block, depth }) => {
    const number = block.startNumber ?? (numbersByDepth[depth] ?? 0) + 1;
    numbersByDepth.splice(depth, Infinity, block.type === 'numbered' ? number : 0);
    return numbersByDepth[depth];
  });
}

/** @returns {Row[]} */
export function buildRows(blocks, foldState) {
  const entries = flattenBlocks(blocks);
  const numbers = listItemNumbers(entries);
  const rows = [];
  let index = 0;
  while (index < entries.length) {
    const { block, depth } = entries[index];
    const sectionEnd = findSectionEnd(entries, index);
    const nextIndex = foldState[block.id] === true ? sectionEnd : index + 1;
    rows.push({
      id: block.id,
      depth,
      number: numbers[index],
      isFoldable: sectionEnd > index + 1,
      hiddenLineCount: countLines(entries.slice(index + 1, nextIndex)),
      entryCount: Math.max(nextIndex, findSubtreeEnd(entries, index)) - index,
    });
    index = nextIndex;
  }
  return rows.map((row, rowIndex) => ({
    ...row,
    groupSize: findSubtreeEnd(rows, rowIndex) - rowIndex,
  }));
}

/** Deep levels indent less, so that text stays readable on a narrow phone. */
export function getIndentWidth(depth) {
  const fullLevelCount = Math.min(depth, FULL_INDENT_DEPTH);
  return fullLevelCount * INDENT_WIDTH + (depth - fullLevelCount) * NARROW_INDENT_WIDTH;
}

/** Converts a ReorderableList move to the position that moveBlock takes. */
export function findDropPosition(rows, { fromIndex, toIndex, offsetX }) {
  const { depth, groupSize, entryCount } = rows[fromIndex];
  const getRemainingRow = (index) => rows[index < fromIndex ? index : index + groupSize];
  const previousRow = getRemainingRow(toIndex - 1);
  const nextRow = getRemainingRow(toIndex);
  const maxDepth = previousRow ? previousRow.depth + (previousRow.hiddenLineCount ? 0 : 1) : 0;
  const requestedDepth = depth + Math.trunc(offsetX / INDENT_WIDTH);
  return {
    entryCount,
    beforeId: nextRow?.id,
    depth: Math.max(nextRow?.depth ?? 0, Math.min(requestedDepth, maxDepth)),
  };
}

/** Returns the position one sibling up (`step` -1) or down (1), or null when there is none. */
export function findStepPosition(rows, blockId, step) {
  const index = rows.findIndex((row) => row.id === blockId);
  if (index < 0) {
    return null;
  }
  const { depth, groupSize, entryCount } = rows[index];
  const neighbor =
    step < 0 ? rows.slice(0, index).findLast((row) => row.depth <= depth) : rows[index + groupSize];
  if (!neighbor) {
    return null;
  }
  const passesNeighbor = step > 0 && neighbor.depth === depth;
  const beforeId = passesNeighbor ? rows[index + groupSize + neighbor.groupSize]?.id : neighbor.id;
  return { entryCount, beforeId, depth: neighbor.depth };
}
