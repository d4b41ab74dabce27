import {
  createBlock,
  FIELD,
  getBlocks,
  listLines,
  openEditor,
  pressReturnAt,
} from '../../../test/support/pageEditors';
import { dropBlock, indentBlock, stepBlock } from './blockCommands';
import { deleteColumn } from './tableCommands';
import { changeText, pressBackspaceAtStart, setLink, toggleMark } from './textCommands';

const createParent = (id, childId) => createBlock(id, { children: [createBlock(childId)] });

describe('typing', () => {
  test.each([
    ['adds a line on one Return', 'one', 'one\n', ['one\n']],
    ['starts a stanza on the second Return', 'one\n', 'one\n\n', ['one', '']],
    ['opens a line inside a stanza', 'one\ntwo', 'one\n\ntwo', ['one\n\ntwo']],
    ['splits a stanza on the second Return', 'one\n\ntwo', 'one\n\n\ntwo', ['one', 'two']],
    ['pastes each stanza as a block', '', 'a\r\nb\r\n\r\nc\r\n \r\nd', ['a\nb', 'c', 'd']],
  ])('%s', (_name, text, inputText, expectedLines) => {
    const editor = openEditor(createBlock('a', { text }));

    changeText(editor, FIELD, inputText);

    expect(listLines(editor)).toEqual(expectedLines);
  });

  test('splits a checked item into a checked and an unchecked one', () => {
    const editor = openEditor(createBlock('a', { type: 'checklist', text: 'ab', checked: true }));

    pressReturnAt(editor, 1);

    expect(getBlocks(editor)).toMatchObject([
      { text: 'a', checked: true },
      { text: 'b', checked: false },
    ]);
  });

  test('ends a list on Return in an empty item', () => {
    const editor = openEditor(createBlock('a', { type: 'bullet', text: '' }));

    pressReturnAt(editor, 0);

    expect(getBlocks(editor)).toMatchObject([{ type: 'text' }]);
  });

  test('keeps the id with the text on Return at the start', () => {
    const editor = openEditor(createBlock('a', { type: 'heading' }));

    pressReturnAt(editor, 0);

    expect(getBlocks(editor)).toMatchObject([{ text: '' }, { id: 'a', type: 'heading' }]);
  });

  test.each([
    ['sceneHeading', 'action'],
    ['character', 'dialogue'],
    ['dialogue', 'character'],
  ])('moves from %s to %s on Return', (type, expectedType) => {
    const editor = openEditor(createBlock('a', { type }));

    pressReturnAt(editor, 1);

    expect(getBlocks(editor)[1].type).toBe(expectedType);
  });

  test.each([
    ['character', 'elsa', 'ELSA'],
    ['parenthetical', '(quietly', '(quietly)'],
  ])('completes a %s on Return', (type, text, expectedText) => {
    const editor = openEditor(createBlock('a', { type, text }));

    pressReturnAt(editor, text.length);

    expect(getBlocks(editor)[0].text).toBe(expectedText);
  });

  test('moves the rest of a song pasted into the title onto the page', () => {
    const editor = openEditor();

    changeText(editor, {}, 'Ferry\n\nSalt\n\nRope');

    expect([editor.getState().content.title, ...listLines(editor)]).toEqual([
      'Ferry',
      'Salt',
      'Rope',
    ]);
  });

  test('joins two stanzas on Backspace and keeps the second one’s children', () => {
    const editor = openEditor(createBlock('a'), createParent('b', 'c'));

    pressBackspaceAtStart(editor, { blockId: 'b' });

    expect(listLines(editor)).toEqual(['a\nb', '>c']);
  });

  test('puts the cursor at the join of two stanzas', () => {
    const editor = openEditor(createBlock('a'), createBlock('b'));

    pressBackspaceAtStart(editor, { blockId: 'b' });

    expect(editor.getState().focusRequest).toEqual({ field: FIELD, start: 2, end: 2 });
  });
});

describe('marks', () => {
  test('keeps a mark on its word when text is typed before it', () => {
    const editor = openEditor(createBlock('a', { text: 'low tide' }));
    editor.setSelection({ field: FIELD, start: 4, end: 8 });
    toggleMark(editor, 'bold');

    changeText(editor, FIELD, 'a low tide');

    expect(getBlocks(editor)[0].marks).toEqual([{ type: 'bold', startIndex: 6, endIndex: 10 }]);
  });

  test('applies a mark that was toggled at the cursor to what is typed next', () => {
    const editor = openEditor();
    editor.setSelection({ field: {}, start: 0, end: 0 });
    toggleMark(editor, 'italic');

    changeText(editor, {}, 'Fe');

    const { titleMarks } = editor.getState().content;
    expect(titleMarks).toEqual([{ type: 'italic', startIndex: 0, endIndex: 2 }]);
  });

  test('does not extend a link with the text typed after it', () => {
    const editor = openEditor(createBlock('a'));
    editor.setSelection({ field: FIELD, start: 0, end: 1 });
    setLink(editor, 'https://example.com');

    changeText(editor, FIELD, 'a!');

    expect(getBlocks(editor)[0].marks).toMatchObject([{ type: 'link', endIndex: 1 }]);
  });
});

describe('structure', () => {
  test('indents a block with its children', () => {
    const editor = openEditor(createBlock('a'), createParent('b', 'c'));

    indentBlock(editor, 'b', 1);

    expect(listLines(editor)).toEqual(['a', '>b', '>>c']);
  });

  test.each([
    [0, ['c', 'a', '>b']],
    [30, ['c', '>a', '>>b']],
  ])('drops a block with its children at offsetX=%i', (offsetX, expectedLines) => {
    const editor = openEditor(createParent('a', 'b'), createBlock('c'));

    dropBlock(editor, { fromIndex: 0, toIndex: 1, offsetX });

    expect(listLines(editor)).toEqual(expectedLines);
  });

  function openFoldedSong() {
    const createHeading = (id) => createBlock(id, { type: 'heading', level: 2 });
    const editor = openEditor(createHeading('a'), createBlock('b'), createHeading('c'));
    editor.setFolded('a', true);
    return editor;
  }

  test('folds a heading up to the next heading of its level', () => {
    expect(openFoldedSong().getState().rows).toMatchObject([
      { id: 'a', hiddenLineCount: 1 },
      { id: 'c' },
    ]);
  });

  test('moves a folded heading with its section', () => {
    const editor = openFoldedSong();

    stepBlock(editor, 'a', 1);

    expect(listLines(editor)).toEqual(['c', 'a', 'b']);
  });

  test('unfolds a section when the cursor moves into it', () => {
    const editor = openFoldedSong();

    pressReturnAt(editor, 1);

    expect(editor.getState().rows).toHaveLength(4);
  });
});

describe('tables', () => {
  const LAST_CELL = { blockId: 'a', rowId: 'r', columnId: 'y' };
  const openTable = () =>
    openEditor({
      id: 'a',
      type: 'table',
      columns: ['x', 'y'].map((id) => ({ id, title: id })),
      rows: [{ id: 'r', cells: { y: { text: 'G' } } }],
    });

  test('moves to the next cell on Tab', () => {
    const editor = openTable();

    changeText(editor, { ...LAST_CELL, columnId: 'x' }, '\t');

    expect(editor.getState().focusRequest.field).toEqual(LAST_CELL);
  });

  test('adds a row on Next in the last cell', () => {
    const editor = openTable();

    pressReturnAt(editor, 1, LAST_CELL);

    const { rows } = getBlocks(editor)[0];
    expect(editor.getState().focusRequest.field).toMatchObject({
      rowId: rows[1].id,
      columnId: 'x',
    });
  });

  test('deletes a column with its cells', () => {
    const editor = openTable();

    deleteColumn(editor, LAST_CELL);

    expect(getBlocks(editor)[0].rows).toEqual([{ id: 'r', cells: {} }]);
  });
});

test('keeps the cursor on its word when a collaborator types before it', () => {
  const editor = openEditor(createBlock('a', { text: 'tide' }));
  editor.setSelection({ field: FIELD, start: 2, end: 2 });

  editor.receiveBlocks([createBlock('a', { text: 'low tide' })]);

  expect(editor.getState().selection).toMatchObject({ start: 6, end: 6 });
});
