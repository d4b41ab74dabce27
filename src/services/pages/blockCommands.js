import { convertBlock, createBlock, createItemId, hasText } from '../../utils/pages/blocks';
import {
  buildTree,
  findBlock,
  flattenBlocks,
  insertBlocks,
  locateBlock,
  moveBlock,
  removeBlock,
  replaceBlock,
  shiftBlock,
} from '../../utils/pages/blockTree';
import { findDropPosition, findStepPosition } from '../../utils/pages/outline';
import { createCursor } from './pageEditor';

/** Applies `editTree(blocks, block)`, unless someone has deleted the block meanwhile. */
function editBlocks(editor, blockId, editTree, options) {
  const { blocks } = editor.getState().content;
  const block = findBlock(blocks, blockId);
  if (block) {
    editor.applyEdit({ blocks: editTree(blocks, block) }, options);
  }
}

/** @param {(block: object) => object} getChanges Receives the block as it is now. */
export function updateBlock(editor, blockId, getChanges, options) {
  const editTree = (blocks, block) => replaceBlock(blocks, { ...block, ...getChanges(block) });
  editBlocks(editor, blockId, editTree, options);
}

export function turnSelectionInto(editor, fields) {
  const { selection } = editor.getState();
  if (selection) {
    const editTree = (blocks, block) => replaceBlock(blocks, convertBlock(block, fields));
    editBlocks(editor, selection.field.blockId, editTree);
    editor.requestFocus(selection);
  }
}

export function indentBlock(editor, blockId, step) {
  editBlocks(editor, blockId, (blocks) => shiftBlock(blocks, blockId, step));
  editor.revealBlock(blockId);
}

export function deleteBlock(editor, blockId) {
  editBlocks(editor, blockId, (blocks) => removeBlock(blocks, blockId));
}

function copyBlock(block) {
  // Comments and the calendar refer to cards by id, so a copied board needs new ones.
  const cards = block.cards?.map((card) => ({ ...card, id: createItemId() }));
  return { ...block, id: createItemId(), ...(cards && { cards }) };
}

export function duplicateBlock(editor, blockId) {
  editBlocks(editor, blockId, (blocks) => {
    const { entries, index, endIndex } = locateBlock(blocks, blockId);
    const copies = entries
      .slice(index, endIndex)
      .map((entry) => ({ ...entry, block: copyBlock(entry.block) }));
    return insertBlocks(blocks, blockId, buildTree(copies));
  });
}

function moveToPosition(editor, blockId, position) {
  if (position) {
    editBlocks(editor, blockId, (blocks) => moveBlock(blocks, blockId, position));
    editor.revealBlock(blockId);
  }
}

export function dropBlock(editor, move) {
  const { rows } = editor.getState();
  const { id, depth } = rows[move.fromIndex];
  const position = findDropPosition(rows, move);
  if (move.toIndex !== move.fromIndex || position.depth !== depth) {
    moveToPosition(editor, id, position);
  }
}

export function stepBlock(editor, blockId, step) {
  moveToPosition(editor, blockId, findStepPosition(editor.getState().rows, blockId, step));
}

/**
 * Adds a block after `afterId`, the selected block or the last, and returns its id. It replaces an
 * empty paragraph.
 */
export function addBlock(editor, fields, afterId) {
  const { content, selection } = editor.getState();
  const selectedId = findBlock(content.blocks, afterId ?? selection?.field.blockId)?.id;
  const anchor = findBlock(content.blocks, selectedId ?? content.blocks.at(-1)?.id);
  const isReplacing = anchor?.type === 'text' && anchor.text === '';
  const block = createBlock({ ...fields, ...(isReplacing && { id: anchor.id }) });
  const blocks = isReplacing
    ? replaceBlock(content.blocks, block)
    : insertBlocks(content.blocks, selectedId, [block]);
  editor.applyEdit({ blocks });
  if (hasText(block) || block.type === 'table') {
    editor.requestFocus(createCursor({ blockId: block.id, columnId: block.columns?.[0].id }, 0));
  } else {
    editor.clearSelection();
    editor.revealBlock(block.id);
  }
  return block.id;
}

/** Puts the cursor in an empty block at the end of the page, adding one of `type` if needed. */
export function focusPageEnd(editor, type) {
  const lastBlock = flattenBlocks(editor.getState().content.blocks).at(-1)?.block;
  if (lastBlock?.text === '') {
    editor.requestFocus(createCursor({ blockId: lastBlock.id }, 0));
  } else {
    editor.clearSelection();
    addBlock(editor, { type });
  }
}
