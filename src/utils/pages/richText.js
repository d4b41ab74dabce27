/**
 * @typedef {{ type: string, startIndex: number, endIndex: number, href?: string }} Mark
 * @typedef {{ text: string, marks?: Mark[] }} RichText
 * @typedef {{ start: number, end: number }} Range In UTF-16 units, like a TextInput's selection.
 * @typedef {Range & { insertedText: string }} TextEdit Replaces the range.
 */

/** Drops empty marks and joins equal ones that touch. */
function normalizeMarks(marks) {
  const joinedMarks = [];
  const lastMarksByType = {};
  const sortedMarks = marks
    .filter((mark) => mark.startIndex < mark.endIndex)
    .sort((first, second) => first.startIndex - second.startIndex);
  for (const mark of sortedMarks) {
    const lastMark = lastMarksByType[mark.type];
    if (lastMark?.endIndex >= mark.startIndex && lastMark.href === mark.href) {
      lastMark.endIndex = Math.max(lastMark.endIndex, mark.endIndex);
    } else {
      lastMarksByType[mark.type] = { ...mark };
      joinedMarks.push(lastMarksByType[mark.type]);
    }
  }
  return joinedMarks;
}

export function sliceRichText({ text, marks = [] }, start, end = text.length) {
  const clipIndex = (index) => Math.min(Math.max(index, start), end) - start;
  const clippedMarks = marks.map((mark) => ({
    ...mark,
    startIndex: clipIndex(mark.startIndex),
    endIndex: clipIndex(mark.endIndex),
  }));
  return { text: text.slice(start, end), marks: normalizeMarks(clippedMarks) };
}

export function concatRichText(...parts) {
  let text = '';
  const marks = parts.flatMap((part) => {
    const offset = text.length;
    text += part.text;
    return (part.marks ?? []).map((mark) => ({
      ...mark,
      startIndex: mark.startIndex + offset,
      endIndex: mark.endIndex + offset,
    }));
  });
  return { text, marks: normalizeMarks(marks) };
}

function replaceRange(richText, { start, end }, replacement) {
  return concatRichText(
    sliceRichText(richText, 0, start),
    replacement,
    sliceRichText(richText, end)
  );
}

/** @returns {TextEdit} The smallest replacement that turns `oldText` into `newText`. */
export function findTextEdit(oldText, newText) {
  const maxLength = Math.min(oldText.length, newText.length);
  let start = 0;
  while (start < maxLength && oldText[start] === newText[start]) {
    start += 1;
  }
  let suffixLength = 0;
  while (
    start + suffixLength < maxLength &&
    oldText[oldText.length - suffixLength - 1] === newText[newText.length - suffixLength - 1]
  ) {
    suffixLength += 1;
  }
  const insertedText = newText.slice(start, newText.length - suffixLength);
  return { start, end: oldText.length - suffixLength, insertedText };
}

/** Returns the marks that cover a range, or that text typed at a cursor would continue. */
export function listActiveMarks({ marks = [] }, { start, end }) {
  return marks.filter(({ type, startIndex, endIndex }) =>
    start < end
      ? startIndex <= start && end <= endIndex
      : startIndex < start && (type === 'link' ? end < endIndex : end <= endIndex)
  );
}

/** @param {{ type: string, href?: string }[]} [insertedMarks] The marks of the inserted text. */
export function applyTextEdit(richText, edit, insertedMarks = listActiveMarks(richText, edit)) {
  const text = edit.insertedText;
  const marks = insertedMarks.map((mark) => ({ ...mark, startIndex: 0, endIndex: text.length }));
  return replaceRange(richText, edit, { text, marks });
}

/** Adds a mark to the range, or removes that type of mark from it. */
export function setMark(richText, range, { isApplied, ...mark }) {
  const { text, marks } = sliceRichText(richText, range.start, range.end);
  const otherMarks = marks.filter(({ type }) => type !== mark.type);
  const addedMarks = isApplied ? [{ ...mark, startIndex: 0, endIndex: text.length }] : [];
  return replaceRange(richText, range, { text, marks: [...otherMarks, ...addedMarks] });
}

/** Splits text wherever its marks change. Each run has `text` and its marks in `marksByType`. */
export function splitIntoRuns({ text, marks = [] }) {
  const boundaries = [...new Set([0, ...marks.flatMap((mark) => [mark.startIndex, mark.endIndex])])]
    .filter((index) => index < text.length)
    .sort((first, second) => first - second);
  const runIndexes = new Map(boundaries.map((boundary, index) => [boundary, index]));
  const runs = boundaries.map((boundary, index) => ({
    text: text.slice(boundary, boundaries[index + 1]),
    marksByType: {},
  }));
  for (const mark of marks) {
    let index = runIndexes.get(mark.startIndex);
    for (; boundaries[index] < mark.endIndex; index += 1) {
      runs[index].marksByType[mark.type] = mark;
    }
  }
  return runs;
}

export function isSafeLink(href = '') {
  return /^(https?:\/\/|mailto:)\S+$/i.test(href);
}

/** Returns a typed address as a link, adding its scheme, or null when it is not one. */
export function parseLink(text) {
  const address = text.trim();
  if (/^[^\s@/:]+@[^\s@/]+$/.test(address)) {
    return `mailto:${address}`;
  }
  if (/^[^\s/:.]+\.\S+$/.test(address)) {
    return `https://${address}`;
  }
  return isSafeLink(address) ? address : null;
}
