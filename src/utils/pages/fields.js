import { updateItem } from '../arrays';
import { hasText } from './blocks';
import { findBlock, replaceBlock } from './blockTree';

/**
 * Names one editable text of a page: the title (no ids), a block's text, a table's column title
 * (no `rowId`) or a cell.
 *
 * @typedef {{ blockId?: string, rowId?: string, columnId?: string }} Field
 */

export const TITLE_FIELD = {};
export const EMPTY_CELL = { text: '' };

export function isSameField(first, second) {
  return (
    Boolean(first && second) &&
    ['blockId', 'rowId', 'columnId'].every((key) => first[key] === second[key])
  );
}

/** Returns the field's RichText, or undefined when the page no longer has the field. */
export function readField(content, { blockId, rowId, columnId }) {
  if (!blockId) {
    return { text: content.title, marks: content.titleMarks };
  }
  const block = findBlock(content.blocks, blockId);
  if (!columnId) {
    return hasText(block) ? block : undefined;
  }
  const column = block?.columns?.find(({ id }) => id === columnId);
  if (!rowId) {
    return column && { text: column.title };
  }
  const row = column && block.rows?.find(({ id }) => id === rowId);
  return row && (row.cells[columnId] ?? EMPTY_CELL);
}

function buildBlockChanges(block, { rowId, columnId }, richText) {
  if (!columnId) {
    return richText;
  }
  if (!rowId) {
    return { columns: updateItem(block.columns, columnId, { title: richText.text }) };
  }
  const { cells } = block.rows.find(({ id }) => id === rowId);
  return { rows: updateItem(block.rows, rowId, { cells: { ...cells, [columnId]: richText } }) };
}

/** Returns the members of `content` that change when the field gets this text. */
export function writeField(content, field, { text, marks }) {
  if (!field.blockId) {
    return { title: text, titleMarks: marks };
  }
  const block = findBlock(content.blocks, field.blockId);
  const changes = buildBlockChanges(block, field, { text, marks });
  return { blocks: replaceBlock(content.blocks, { ...block, ...changes }) };
}
