import { MAX_NAME_LENGTH } from '../../constants/limits';
import { createBlock, hasText } from '../../utils/pages/blocks';
import { readField, TITLE_FIELD, writeField } from '../../utils/pages/fields';
import {
  applyTextEdit,
  findTextEdit,
  listActiveMarks,
  setMark,
  sliceRichText,
} from '../../utils/pages/richText';
import { applyBackspace, applyTyping, STANZA_BREAK_PATTERN } from '../../utils/pages/typing';
import { createCursor } from './pageEditor';
import { focusNextCell } from './tableCommands';

function applyChange(editor, { cursor, ...changes }, options) {
  editor.applyEdit(changes, cursor ? {} : options);
  if (cursor) {
    editor.requestFocus(createCursor({ blockId: cursor.blockId }, cursor.index));
  }
}

/** Goes to the first block, past a leading heading when an empty block follows it. */
function focusFirstBlock(editor) {
  const { blocks } = editor.getState().content;
  const target = blocks.slice(0, 2).find((block) => block.text === '') ?? blocks[0];
  const block = hasText(target) ? target : createBlock({ type: 'text' });
  const cursor = { blockId: block.id, index: 0 };
  applyChange(editor, { blocks: block === target ? blocks : [block, ...blocks], cursor });
}

/** Puts the cursor where writing starts: in the title, or below it when there is one. */
export function focusPageStart(editor) {
  if (editor.getState().content.title) {
    focusFirstBlock(editor);
  } else {
    editor.requestFocus(createCursor(TITLE_FIELD, 0));
  }
}

/** What does not fit in the title, such as the rest of a pasted song, starts the page. */
function buildTitleChange(content, field, richText) {
  const [firstLine] = richText.text.split('\n');
  const titleLength = [...firstLine].slice(0, MAX_NAME_LENGTH).join('').length;
  const change = writeField(content, field, sliceRichText(richText, 0, titleLength));
  const overflow = richText.text.slice(titleLength).replace(/^\n+/, '').trimEnd();
  if (overflow === '') {
    return change;
  }
  const blocks = overflow
    .split(STANZA_BREAK_PATTERN)
    .map((text) => createBlock({ type: 'text', text }));
  const cursor = { blockId: blocks.at(-1).id, index: blocks.at(-1).text.length };
  return { ...change, blocks: [...blocks, ...content.blocks], cursor };
}

function editText(editor, field, edit) {
  if (field.columnId && ['\t', '\n'].includes(edit.insertedText)) {
    focusNextCell(editor, field);
    return;
  }
  if (!field.blockId && edit.insertedText === '\n') {
    focusFirstBlock(editor);
    return;
  }
  const { content, typingMarks } = editor.getState();
  const source = readField(content, field);
  const richText = applyTextEdit(source, edit, typingMarks);
  const options = { undoKey: JSON.stringify(field), keepsRows: true };
  if (!field.blockId) {
    applyChange(editor, buildTitleChange(content, field, richText), options);
  } else if (field.columnId) {
    applyChange(editor, writeField(content, field, richText), options);
  } else {
    applyChange(editor, applyTyping(content.blocks, { ...source, ...richText }, edit), options);
  }
}

/** Applies the text that an input reports after typing, pasting or autocorrection. */
export function changeText(editor, field, inputText) {
  const richText = readField(editor.getState().content, field);
  if (richText && richText.text !== inputText) {
    editText(editor, field, findTextEdit(richText.text, inputText.replace(/\r\n?/g, '\n')));
  }
}

/** Handles Return in an input that does not insert the line break itself. */
export function pressReturn(editor, field, range) {
  const { length } = readField(editor.getState().content, field).text;
  const start = Math.min(range.start, length);
  editText(editor, field, { start, end: Math.min(range.end, length), insertedText: '\n' });
}

export function pressBackspaceAtStart(editor, field) {
  const { content } = editor.getState();
  if (field.blockId && !field.columnId && readField(content, field)) {
    applyChange(editor, applyBackspace(content.blocks, field.blockId));
  }
}

/** Returns the marks of the selected text, or those that typing would produce. */
export function selectActiveMarks({ content, selection, typingMarks }) {
  if (!selection) {
    return [];
  }
  return typingMarks ?? listActiveMarks(readField(content, selection.field), selection);
}

function markRange(editor, richText, selection, mark) {
  const { content } = editor.getState();
  editor.applyEdit(writeField(content, selection.field, setMark(richText, selection, mark)));
  editor.requestFocus(selection);
}

export function toggleMark(editor, type) {
  const { content, selection } = editor.getState();
  const activeMarks = selectActiveMarks(editor.getState());
  const otherMarks = activeMarks.filter((mark) => mark.type !== type);
  const isApplied = otherMarks.length === activeMarks.length;
  if (selection.start < selection.end) {
    markRange(editor, readField(content, selection.field), selection, { type, isApplied });
  } else {
    editor.setTypingMarks(isApplied ? [...otherMarks, { type }] : otherMarks);
    editor.requestFocus(selection);
  }
}

export function selectActiveLink(state) {
  return selectActiveMarks(state).find((mark) => mark.type === 'link');
}

/** Changes the link at the selection, links the selected text, or inserts `href`. Null unlinks. */
export function setLink(editor, href) {
  const { content, selection } = editor.getState();
  if (!selection) {
    return;
  }
  const link = selectActiveLink(editor.getState());
  const range = link ? { ...selection, start: link.startIndex, end: link.endIndex } : selection;
  const richText = readField(content, selection.field);
  const mark = { type: 'link', href, isApplied: href !== null };
  if (range.start < range.end) {
    markRange(editor, richText, range, mark);
  } else if (href) {
    const extendedText = applyTextEdit(richText, { ...range, insertedText: href });
    markRange(editor, extendedText, { ...range, end: range.start + href.length }, mark);
  }
}
