import { diffWordsWithSpace } from 'diff';
import { flattenBlocks } from './blocks.js';
import { normalizeRichText } from './richText.js';

// Headings, character names and transitions are labels, so they keep their wording.
const PROSE_TYPES = ['text', 'quote', 'bullet', 'numbered', 'checklist', 'action', 'dialogue'];
const SCENE_HEADING_LEVEL = 7;
// Bounds the diff's running time. Past it, the whole text counts as replaced.
const MAX_EDIT_LENGTH = 1000;

function getSectionLevel({ type, level = 2 }) {
  return { heading: level, sceneHeading: SCENE_HEADING_LEVEL }[type] ?? Infinity;
}

/** Returns a block's entry with those of its children and, for a heading, of its section. */
function sliceSection(entries, blockId) {
  const startIndex = entries.findIndex(({ block }) => block.id === blockId);
  if (startIndex < 0) {
    return [];
  }
  const first = entries[startIndex];
  const isOutside = ({ block, depth }) =>
    depth < first.depth ||
    (depth === first.depth && getSectionLevel(block) <= getSectionLevel(first.block));
  const endIndex = entries.findIndex((entry, index) => index > startIndex && isOutside(entry));
  return entries.slice(startIndex, endIndex < 0 ? undefined : endIndex);
}

/** Returns the blocks with prose in the page, or in the section that `blockId` starts. */
export function listProseBlocks(blocks, blockId) {
  const entries = flattenBlocks(blocks);
  return (blockId ? sliceSection(entries, blockId) : entries)
    .map((entry) => entry.block)
    .filter(({ type, text }) => PROSE_TYPES.includes(type) && text.trim() !== '');
}

/** Returns, for each index of `oldText`, the range of `newText` that has taken its position. */
function mapCharacterRanges(oldText, newText) {
  const changes = diffWordsWithSpace(oldText, newText, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) {
    return Array(oldText.length).fill({ startIndex: 0, endIndex: newText.length });
  }
  let newIndex = 0;
  return changes.flatMap(({ value: { length }, added, removed }, changeIndex) => {
    const startIndex = newIndex;
    if (removed) {
      const nextChange = changes[changeIndex + 1];
      const endIndex = startIndex + (nextChange?.added ? nextChange.value.length : 0);
      return Array(length).fill({ startIndex, endIndex });
    }
    newIndex += length;
    return Array.from({ length: added ? 0 : length }, (_, offset) => ({
      startIndex: startIndex + offset,
      endIndex: startIndex + offset + 1,
    }));
  });
}

/** Each mark moves with its words, or to the words that replace them. */
function replaceText({ marks: oldMarks = [], ...block }, text) {
  const ranges = oldMarks.length > 0 ? mapCharacterRanges(block.text, text) : [];
  const marks = oldMarks.map((mark) => ({
    ...mark,
    startIndex: ranges[mark.startIndex]?.startIndex ?? text.length,
    endIndex: ranges[Math.min(mark.endIndex, ranges.length) - 1]?.endIndex ?? 0,
  }));
  return { ...block, ...normalizeRichText({ text, marks }) };
}

/**
 * Rewrites each block that still has its `oldText`. One that was edited since is left alone.
 *
 * @param {Map<string, { oldText: string, newText: string }>} rewritesByBlockId
 */
export function applyRewrites(blocks, rewritesByBlockId) {
  return blocks.map((block) => {
    const rewrite = rewritesByBlockId.get(block.id);
    const isApplicable =
      rewrite && block.text === rewrite.oldText && block.text.trim() !== rewrite.newText.trim();
    return {
      ...(isApplicable ? replaceText(block, rewrite.newText) : block),
      ...(block.children && { children: applyRewrites(block.children, rewritesByBlockId) }),
    };
  });
}
