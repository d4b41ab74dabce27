import { groupItems } from './blocks.js';

/** @typedef {{ text: string, marks?: object[] }} RichText */

// Of marks that start together, an earlier type encloses a later one.
const MARK_TYPES = ['link', 'strikethrough', 'italic', 'bold', 'code'];

function compareMarks(first, second) {
  return (
    first.startIndex - second.startIndex ||
    second.endIndex - first.endIndex ||
    MARK_TYPES.indexOf(first.type) - MARK_TYPES.indexOf(second.type)
  );
}

export function trimLineEnds(text) {
  return text
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .trimEnd();
}

/** Returns, for each index of `text`, the same position in its subsequence `trimmedText`. */
function mapIndexes(text, trimmedText) {
  const indexes = [0];
  for (let index = 0; index < text.length; index += 1) {
    const trimmedIndex = indexes[index];
    indexes.push(text[index] === trimmedText[trimmedIndex] ? trimmedIndex + 1 : trimmedIndex);
  }
  return indexes;
}

function joinAdjacentMarks(marks) {
  const joinedMarks = [];
  for (const mark of marks.toSorted(compareMarks)) {
    const previousMark = joinedMarks.at(-1);
    if (previousMark?.endIndex >= mark.startIndex) {
      previousMark.endIndex = Math.max(previousMark.endIndex, mark.endIndex);
    } else {
      joinedMarks.push({ ...mark });
    }
  }
  return joinedMarks;
}

function trimMark(mark, text) {
  const markedText = text.slice(mark.startIndex, mark.endIndex);
  return {
    ...mark,
    startIndex: mark.endIndex - markedText.trimStart().length,
    endIndex: mark.startIndex + markedText.trimEnd().length,
  };
}

/**
 * Returns the form that a text file can hold: no whitespace at the end of a line or at the edge of
 * a mark, and equal marks joined and sorted.
 */
export function normalizeRichText({ text: sourceText, marks: sourceMarks = [] }) {
  const text = trimLineEnds(sourceText);
  if (sourceMarks.length === 0) {
    return { text };
  }
  const indexes = mapIndexes(sourceText, text);
  const shiftedMarks = sourceMarks.map((mark) => ({
    ...mark,
    startIndex: indexes[mark.startIndex] ?? text.length,
    endIndex: indexes[mark.endIndex] ?? text.length,
  }));
  const marks = [...groupItems(shiftedMarks, ({ type, href }) => `${type}:${href}`).values()]
    .flatMap(joinAdjacentMarks)
    .map((mark) => trimMark(mark, text))
    .filter((mark) => mark.startIndex < mark.endIndex)
    .sort(compareMarks);
  return marks.length > 0 ? { text, marks } : { text };
}

/**
 * Writes rich text with properly nested delimiters, closing and reopening marks that overlap.
 *
 * @param {(mark: object) => [string, string]} syntax.getDelimiters
 * @param {(text: string, marks: object[]) => string} [syntax.escapeText]
 */
export function renderRichText(richText, { getDelimiters, escapeText = (text) => text }) {
  const { text, marks = [] } = normalizeRichText(richText);
  const marksByStartIndex = groupItems(marks, (mark) => mark.startIndex);
  const boundaries = [
    ...new Set([0, text.length, ...marks.flatMap((mark) => [mark.startIndex, mark.endIndex])]),
  ].sort((first, second) => first - second);

  const openMarks = [];
  let output = '';
  boundaries.forEach((boundary, index) => {
    const endedIndex = openMarks.findIndex((mark) => mark.endIndex === boundary);
    const closedMarks = endedIndex < 0 ? [] : openMarks.splice(endedIndex);
    for (const mark of closedMarks.toReversed()) {
      output += getDelimiters(mark)[1];
    }
    for (const mark of [...closedMarks, ...(marksByStartIndex.get(boundary) ?? [])]) {
      // Links cannot nest, so of two that overlap the first one wins.
      if (mark.endIndex > boundary && !openMarks.some(({ type }) => type === mark.type)) {
        openMarks.push(mark);
        output += getDelimiters(mark)[0];
      }
    }
    output += escapeText(text.slice(boundary, boundaries[index + 1]), openMarks);
  });
  return output;
}
