import { isFrontMatter } from './blocks';
import { flattenBlocks } from './blockTree';
import { concatRichText, sliceRichText } from './richText';

// An import keeps these parts of a Fountain file as raw blocks.
const TITLE_PAGE_KEY_PATTERN = /^\w[\w ]*:/;
const SYNOPSIS_PATTERN = /^=.*$/;
const CENTERED_PATTERN = /^>(.*)<$/;
// Fountain's [[notes]] and /* boneyard */, which may span blocks.
const HIDDEN_TEXT_PATTERN = /(\[\[[^\]]*\]\]|\/\*[\s\S]*?\*\/) ?/g;

const matchSource = (block, pattern) => block?.type === 'raw' && block.text.match(pattern);

function convertCenteredLine({ block, depth }) {
  const match = matchSource(block, CENTERED_PATTERN);
  return { block: match ? { type: 'centered', text: match[1].trim() } : block, depth };
}

/** A block that holds nothing but hidden text is left out. */
function removeHiddenText(entries) {
  const pageText = entries.map(({ block }) => block.text).join('');
  const matches = [...pageText.matchAll(HIDDEN_TEXT_PATTERN)];
  let nextOffset = 0;
  return entries.flatMap(({ block, depth }) => {
    const { text = '', marks } = block;
    const offset = nextOffset;
    nextOffset += text.length;
    const hiddenRanges = matches
      .map((match) => ({
        start: Math.max(match.index - offset, 0),
        end: Math.min(match.index + match[0].length - offset, text.length),
      }))
      .filter(({ start, end }) => start < end);
    let richText = { text, marks };
    for (const { start, end } of hiddenRanges.reverse()) {
      richText = concatRichText(sliceRichText(richText, 0, start), sliceRichText(richText, end));
    }
    return text !== '' && richText.text === '' ? [] : [{ block: { ...block, ...richText }, depth }];
  });
}

/** Returns the `entries` that belong on paper, and the `credits` for a screenplay's title page. */
export function selectPrintedContent({ kind, blocks }) {
  const entries = flattenBlocks(blocks).filter(({ block }) => !isFrontMatter(block));
  if (kind !== 'screenplay') {
    return { credits: [], entries };
  }
  const hasTitlePage = matchSource(blocks[0], TITLE_PAGE_KEY_PATTERN);
  const titlePageLines = hasTitlePage ? blocks[0].text.split('\n') : [];
  return {
    credits: titlePageLines.map((line) => line.replace(TITLE_PAGE_KEY_PATTERN, '').trim()),
    entries: removeHiddenText(entries.slice(hasTitlePage ? 1 : 0))
      .filter(({ block }) => !matchSource(block, SYNOPSIS_PATTERN))
      .map(convertCenteredLine),
  };
}
