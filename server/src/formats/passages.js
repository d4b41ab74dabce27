import { flattenBlocks, getBlockText } from './blocks.js';

const MAX_KEYWORD_COUNT = 12;
const OMISSION_MARK = '[…]';
const PASSAGE_PATTERN = /.{1,400}(?:\n|$)|.{1,400}/gsu;
const wordSegmenter = new Intl.Segmenter('und', { granularity: 'word' });

function foldText(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the longest distinct words of `text`, in any script. */
export function listKeywords(text) {
  const words = [...wordSegmenter.segment(text.toLowerCase())]
    .filter((segment) => segment.isWordLike)
    .map(({ segment }) => segment);
  return [...new Set(words)]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_KEYWORD_COUNT);
}

function renderBlock({ block }) {
  const prefixes = { heading: '## ', bullet: '- ', checklist: block.checked ? '[x] ' : '[ ] ' };
  const text = getBlockText(block);
  return text && (prefixes[block.type] ?? '') + text;
}

/** Returns passage indexes, best match first. A keyword counts less the more passages have it. */
function rankPassages(passages, keywords) {
  const foldedPassages = passages.map(foldText);
  const indexes = [...passages.keys()];
  const scores = passages.map(() => 0);
  for (const keyword of keywords.map(foldText)) {
    const matchingIndexes = indexes.filter((index) => foldedPassages[index].includes(keyword));
    for (const index of matchingIndexes) {
      scores[index] += 1 / matchingIndexes.length;
    }
  }
  return indexes.sort((first, second) => scores[second] - scores[first]);
}

/** Returns the text of `blocks`, cut down to the passages nearest to `keywords` when too long. */
export function extractRelevantText(blocks, { keywords, maxLength }) {
  const text = flattenBlocks(blocks).map(renderBlock).filter(Boolean).join('\n');
  if (text.length <= maxLength) {
    return text;
  }
  const passages = text.match(PASSAGE_PATTERN);
  const selectedIndexes = new Set();
  let remainingLength = maxLength;
  for (const index of rankPassages(passages, keywords)) {
    const requiredLength = passages[index].length + OMISSION_MARK.length;
    if (requiredLength <= remainingLength) {
      selectedIndexes.add(index);
      remainingLength -= requiredLength;
    }
  }
  return [...selectedIndexes]
    .sort((first, second) => first - second)
    .map((index) => passages[index] + (selectedIndexes.has(index + 1) ? '' : OMISSION_MARK))
    .join('');
}
