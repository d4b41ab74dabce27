import { isFrontMatter } from './blocks';
import { flattenBlocks } from './blockTree';

// An import keeps these parts of a Fountain file as raw blocks.
const TITLE_PAGE_KEY_PATTERN = /^\w[\w ]*:/;
const NOTE_OR_SYNOPSIS_PATTERN = /^(\[\[[^\]]*\]\]|=.*)$/;
const CENTERED_PATTERN = /^>(.*)<$/;

const matchSource = (block, pattern) => block?.type === 'raw' && block.text.match(pattern);

function convertCenteredLine({ block, depth }) {
  const match = matchSource(block, CENTERED_PATTERN);
  return { block: match ? { type: 'centered', text: match[1].trim() } : block, depth };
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
    entries: entries
      .slice(hasTitlePage ? 1 : 0)
      .filter(({ block }) => !matchSource(block, NOTE_OR_SYNOPSIS_PATTERN))
      .map(convertCenteredLine),
  };
}
