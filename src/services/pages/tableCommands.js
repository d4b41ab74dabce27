import { removeItem, spliceItems } from '../../utils/arrays';
import { createColumn, createRow } from '../../utils/pages/blocks';
import { findBlock } from '../../utils/pages/blockTree';
import { readField } from '../../utils/pages/fields';
import { updateBlock } from './blockCommands';
import { createCursor } from './pageEditor';

// Each command takes the Field of a cell. The header row has no `rowId`.

const findIndexById = (items, itemId) => items.findIndex(({ id }) => id === itemId);

function focusCell(editor, field) {
  const { text } = readField(editor.getState().content, field);
  editor.requestFocus(createCursor(field, text.length));
}

export function addRowBelow(editor, field) {
  const row = createRow();
  updateBlock(editor, field.blockId, ({ rows }) => ({
    rows: spliceItems(rows, findIndexById(rows, field.rowId) + 1, 0, [row]),
  }));
  focusCell(editor, { ...field, rowId: row.id });
}

export function addColumnAfter(editor, { blockId, columnId }) {
  const column = createColumn();
  updateBlock(editor, blockId, ({ columns }) => ({
    columns: spliceItems(columns, findIndexById(columns, columnId) + 1, 0, [column]),
  }));
  focusCell(editor, { blockId, columnId: column.id });
}

export function deleteRow(editor, { blockId, rowId }) {
  updateBlock(editor, blockId, ({ rows }) => ({ rows: removeItem(rows, rowId) }));
}

export function deleteColumn(editor, { blockId, columnId }) {
  updateBlock(editor, blockId, ({ columns, rows }) => ({
    columns: removeItem(columns, columnId),
    rows: rows.map(({ id, cells: { [columnId]: _removed, ...cells } }) => ({ id, cells })),
  }));
}

/** Moves on in reading order. After the last cell it adds a row. */
export function focusNextCell(editor, field) {
  const { columns, rows } = findBlock(editor.getState().content.blocks, field.blockId);
  const nextColumn = columns[findIndexById(columns, field.columnId) + 1];
  const nextRow = rows[findIndexById(rows, field.rowId) + 1];
  if (nextColumn) {
    focusCell(editor, { ...field, columnId: nextColumn.id });
  } else if (nextRow) {
    focusCell(editor, { ...field, rowId: nextRow.id, columnId: columns[0].id });
  } else {
    addRowBelow(editor, { ...field, columnId: columns[0].id });
  }
}
