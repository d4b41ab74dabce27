import { SCREENPLAY_ELEMENTS } from '../../constants/blockTypes';
import { spliceItems } from '../arrays';
import { convertBlock, createBlock, hasText } from './blocks';
import { buildTree, insertBlocks, locateBlock, replaceBlock, shiftBlock } from './blockTree';
import { concatRichText, sliceRichText } from './richText';

/**
 * What typing does to the structure of a page. Each function returns a Change.
 *
 * @typedef {{ blocks: object[], cursor?: { blockId: string, index: number } }} Change
 */

export const STANZA_BREAK_PATTERN = /\n(?:[ \t]*\n)+/g;
const LIST_TYPES = ['checklist', 'bullet', 'numbered'];
const STANZA_TYPES = ['text', 'quote'];
const VERBATIM_TYPES = ['code', 'raw'];
const FIELDS_BY_SHORTCUT = new Map([
  ['# ', { type: 'heading', level: 1 }],
  ['## ', { type: 'heading', level: 2 }],
  ['### ', { type: 'heading', level: 3 }],
  ['- ', { type: 'bullet' }],
  ['* ', { type: 'bullet' }],
  ['1. ', { type: 'numbered' }],
  ['[] ', { type: 'checklist' }],
  ['> ', { type: 'quote' }],
  ['```', { type: 'code' }],
]);

export const isVerbatim = ({ type }) => VERBATIM_TYPES.includes(type);

/** True when Return adds a line to the block, instead of starting the next block. */
export const isMultiline = (block) => STANZA_TYPES.includes(block.type) || isVerbatim(block);

function createChange(blocks, block, index = 0) {
  return { blocks, cursor: { blockId: block.id, index } };
}

function getNextType({ type }, hasMovedText) {
  if (SCREENPLAY_ELEMENTS[type]) {
    return hasMovedText ? type : SCREENPLAY_ELEMENTS[type].nextType;
  }
  return LIST_TYPES.includes(type) ? type : 'text';
}

/** Return on an empty line, or at the very start, ends a stanza. */
function findTypedStanzaBreak(block, index) {
  const start = block.text.slice(0, index).replace(/\n+$/, '').length;
  const end = index + block.text.slice(index).match(/^\n*/)[0].length;
  const isAtEnd = end === block.text.length;
  const isBreak = isVerbatim(block)
    ? isAtEnd && end - start >= 3
    : start === 0 || end - start >= (isAtEnd ? 2 : 3);
  return isBreak ? [{ start, end }] : [];
}

/** Returns the ranges of the edited block's text at which it splits. */
function findBreaks(block, { start, insertedText }) {
  if (isMultiline(block) && insertedText === '\n') {
    return findTypedStanzaBreak(block, start);
  }
  if (isVerbatim(block)) {
    return [];
  }
  const pattern = isMultiline(block) ? STANZA_BREAK_PATTERN : /\n+/g;
  return [...insertedText.matchAll(pattern)].map((match) => ({
    start: start + match.index,
    end: start + match.index + match[0].length,
  }));
}

/** Takes a block one step towards a plain paragraph at the top level. */
function demoteBlock(blocks, block) {
  const { depth } = locateBlock(blocks, block.id);
  if (depth > 0) {
    return createChange(shiftBlock(replaceBlock(blocks, block), block.id, -1), block);
  }
  const type = SCREENPLAY_ELEMENTS[block.type]?.emptyType ?? 'text';
  return createChange(replaceBlock(blocks, convertBlock(block, { type })), block);
}

/** Gives a finished screenplay element its upper case, or its closing parenthesis. */
function completeElement(block) {
  const { type, text } = block;
  if (type === 'parenthetical' && /^\([^)]*$/.test(text)) {
    return { ...block, text: `${text})` };
  }
  return SCREENPLAY_ELEMENTS[type] ? convertBlock(block, { type }) : block;
}

function splitBlock(blocks, block, { breaks, cursorIndex }) {
  const [firstPart, ...otherParts] = [{ end: 0 }, ...breaks].map(({ end }, index) =>
    sliceRichText(block, end, breaks[index]?.start)
  );
  const lastIndex = Math.max(cursorIndex - breaks.at(-1).end, 0);
  if (firstPart.text === '' && otherParts.length === 1) {
    const remainder = { ...block, ...otherParts[0] };
    const { entries, index, depth } = locateBlock(blocks, block.id);
    if (remainder.text !== '') {
      // The text keeps its id, and with it its comments and fold.
      const pair = [createBlock({ type: getNextType(block, true) }), remainder];
      const pairEntries = pair.map((item) => ({ block: item, depth }));
      return createChange(buildTree(spliceItems(entries, index, 1, pairEntries)), block, lastIndex);
    }
    if (block.type !== 'text' || depth > 0) {
      return demoteBlock(blocks, remainder);
    }
  }
  const newBlocks = otherParts.map((part) =>
    createBlock({ type: getNextType(block, part.text !== ''), ...part })
  );
  const shortenedBlocks = replaceBlock(blocks, completeElement({ ...block, ...firstPart }));
  const allBlocks = insertBlocks(shortenedBlocks, block.id, newBlocks);
  return createChange(allBlocks, newBlocks.at(-1), lastIndex);
}

function findScreenplayType({ type }, typedText) {
  if (type === 'dialogue' && typedText === '(') {
    return 'parenthetical';
  }
  const startsScene = ['action', 'character'].includes(type) && /^(int|ext)\. $/i.test(typedText);
  return startsScene ? 'sceneHeading' : null;
}

/**
 * @param {object} block The block with `edit` already applied to its text.
 * @param {import('./richText').TextEdit} edit
 * @returns {Change}
 */
export function applyTyping(blocks, block, edit) {
  const cursorIndex = edit.start + edit.insertedText.length;
  const breaks = findBreaks(block, edit);
  if (breaks.length > 0) {
    return splitBlock(blocks, block, { breaks, cursorIndex });
  }
  const typedText = edit.insertedText ? block.text.slice(0, cursorIndex) : '';
  if (block.type === 'text' && FIELDS_BY_SHORTCUT.has(typedText)) {
    const fields = { ...FIELDS_BY_SHORTCUT.get(typedText), ...sliceRichText(block, cursorIndex) };
    return createChange(replaceBlock(blocks, convertBlock(block, fields)), block);
  }
  const type = findScreenplayType(block, typedText);
  return { blocks: replaceBlock(blocks, type ? convertBlock(block, { type }) : block) };
}

/** @returns {Change} The result of Backspace at the start of a block. */
export function applyBackspace(blocks, blockId) {
  const { entries, index, block, depth } = locateBlock(blocks, blockId);
  if (block.type !== 'text' && !SCREENPLAY_ELEMENTS[block.type]) {
    return createChange(replaceBlock(blocks, convertBlock(block, { type: 'text' })), block);
  }
  if (depth > 0 && !(entries[index + 1]?.depth >= depth)) {
    return demoteBlock(blocks, block);
  }
  const previous = entries[index - 1];
  const isPreviousEmpty = previous?.block.text === '' && block.text !== '';
  if (isPreviousEmpty || previous?.block.type === 'divider') {
    return createChange(buildTree(spliceItems(entries, index - 1, 1)), block);
  }
  if (hasText(previous?.block)) {
    // Two stanzas first lose the gap between them, and keep their own lines.
    const areStanzas = isMultiline(previous.block) && block.text !== '';
    const richText = concatRichText(previous.block, { text: areStanzas ? '\n' : '' }, block);
    const joinedBlock = { ...previous.block, ...richText };
    const joinedEntries = spliceItems(entries, index - 1, 2, [{ ...previous, block: joinedBlock }]);
    return createChange(
      buildTree(joinedEntries),
      joinedBlock,
      richText.text.length - block.text.length
    );
  }
  const isRemovable = block.text === '' && entries.length > 1;
  return { blocks: isRemovable ? buildTree(spliceItems(entries, index, 1)) : blocks };
}
