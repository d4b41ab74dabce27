import { createStore } from 'zustand';
import { createPageEditor } from '../../src/services/pages/pageEditor';
import { pressReturn } from '../../src/services/pages/textCommands';
import { flattenBlocks } from '../../src/utils/pages/blockTree';

export const FIELD = { blockId: 'a' };
export const createBlock = (id, fields) => ({ id, type: 'text', text: id, ...fields });

/** Returns an editor on a page in memory. `receiveBlocks` delivers someone else's edit. */
export function openEditor(...blocks) {
  const store = createStore(() => ({ content: { title: '', blocks }, foldState: {} }));
  const editPage = (_pageId, changes) =>
    store.setState(({ content }) => ({ content: { ...content, ...changes } }));
  const setFolded = (_pageId, blockId, isFolded) =>
    store.setState(({ foldState }) => ({ foldState: { ...foldState, [blockId]: isFolded } }));
  const editor = createPageEditor({ store, getRecord: store.getState, editPage, setFolded });
  editor.connect();
  return { ...editor, receiveBlocks: (newBlocks) => editPage(null, { blocks: newBlocks }) };
}

export const getBlocks = (editor) => editor.getState().content.blocks;

/** Returns each block's text after one `>` for each level of nesting. */
export function listLines(editor) {
  return flattenBlocks(getBlocks(editor)).map(({ block, depth }) => '>'.repeat(depth) + block.text);
}

export function pressReturnAt(editor, index, field = FIELD) {
  pressReturn(editor, field, { start: index, end: index });
}
