import {
  createBlock,
  FIELD,
  getBlocks,
  listLines,
  openEditor,
  pressReturnAt,
} from '../../../test/support/pageEditors';
import { updateItem } from '../../utils/arrays';
import { deleteBlock, indentBlock, stepBlock } from './blockCommands';
import { changeText } from './textCommands';

describe('undo', () => {
  function openEditedPage() {
    const editor = openEditor(createBlock('a'));
    ['ab', 'abc'].forEach((text) => changeText(editor, FIELD, text));
    return editor;
  }

  test('takes back a run of typing at once', () => {
    const editor = openEditedPage();

    editor.undo();

    expect(listLines(editor)).toEqual(['a']);
  });

  test('is reversed by redo', () => {
    const editor = openEditedPage();
    editor.undo();

    editor.redo();

    expect(listLines(editor)).toEqual(['abc']);
  });
});

describe('undo after a collaborator’s edit', () => {
  const openSong = () => openEditor(...['a', 'b', 'c'].map((id) => createBlock(id)));

  function receiveText(editor, blockId, text) {
    const blocks = updateItem(getBlocks(editor), blockId, { text });
    editor.receiveBlocks(JSON.parse(JSON.stringify(blocks)));
  }

  test.each([
    ['typing', (editor) => changeText(editor, FIELD, 'mine')],
    ['a new stanza', (editor) => changeText(editor, FIELD, 'a\n\nmine')],
    ['a deletion', (editor) => deleteBlock(editor, 'b')],
    ['a move', (editor) => stepBlock(editor, 'c', -1)],
    ['an indent', (editor) => indentBlock(editor, 'b', 1)],
  ])('takes back %s and keeps their text', (_name, editPage) => {
    const editor = openSong();
    editPage(editor);
    receiveText(editor, 'c', 'theirs');

    editor.undo();

    expect(listLines(editor)).toEqual(['a', 'b', 'theirs']);
  });

  test('keeps the blocks that they added, moved and deleted', () => {
    const editor = openSong();
    changeText(editor, FIELD, 'mine');
    editor.receiveBlocks([createBlock('c'), createBlock('theirs'), getBlocks(editor)[0]]);

    editor.undo();

    expect(listLines(editor)).toEqual(['c', 'theirs', 'a']);
  });

  test('skips the edits of a block that they have changed since', () => {
    const editor = openSong();
    changeText(editor, { blockId: 'c' }, 'first');
    changeText(editor, FIELD, 'second');
    receiveText(editor, 'a', 'theirs');

    editor.undo();

    expect(listLines(editor)).toEqual(['theirs', 'b', 'c']);
  });

  test('leaves both halves of a split alone when they have changed one', () => {
    const editor = openEditor(createBlock('a', { type: 'bullet' }));
    changeText(editor, FIELD, 'xy');
    pressReturnAt(editor, 1);
    receiveText(editor, getBlocks(editor)[1].id, 'y!');

    editor.undo();

    expect(listLines(editor)).toEqual(['x', 'y!']);
  });

  test('is reversed by a redo that keeps their later text', () => {
    const editor = openSong();
    changeText(editor, FIELD, 'mine');
    editor.undo();
    receiveText(editor, 'c', 'theirs');

    editor.redo();

    expect(listLines(editor)).toEqual(['mine', 'b', 'theirs']);
  });
});
