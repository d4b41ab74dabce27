import { diffWordsWithSpace } from 'diff';
import { flattenBlocks, getBlockText } from './blocks.js';
import { isEquivalent } from './merge/mergeItems.js';

// Bounds the diff's running time. Past it, the whole text shows as replaced.
const MAX_EDIT_LENGTH = 200;

function listEntries({ title, titleMarks, blocks }) {
  // Block ids are never empty, so the title's id is unique.
  return flattenBlocks([{ id: '', type: 'title', text: title, marks: titleMarks }, ...blocks]);
}

function compareText(oldText, newText) {
  const changes = diffWordsWithSpace(oldText, newText, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { value: oldText, removed: true },
    { value: newText, added: true },
  ];
  return changes.map(({ value, added, removed }) => ({
    text: value,
    status: (added && 'added') || (removed && 'removed') || 'unchanged',
  }));
}

function describeEntry({ block, depth }, status, parts = [{ text: getBlockText(block), status }]) {
  return { id: block.id, type: block.type, checked: block.checked, depth, status, parts };
}

function compareEntry(oldEntry, entry) {
  if (!oldEntry) {
    return describeEntry(entry, 'added');
  }
  if (isEquivalent(oldEntry.block, entry.block)) {
    return describeEntry(entry, 'unchanged');
  }
  const parts = compareText(getBlockText(oldEntry.block), getBlockText(entry.block));
  return describeEntry(entry, 'changed', parts);
}

/** Lists the title and blocks of `newContent`, and those removed, with what changed in each. */
export function compareContent(oldContent, newContent) {
  const oldEntriesById = new Map(listEntries(oldContent).map((entry) => [entry.block.id, entry]));
  const changesById = new Map(
    listEntries(newContent).map((entry) => [
      entry.block.id,
      [compareEntry(oldEntriesById.get(entry.block.id), entry)],
    ])
  );
  let predecessorId;
  for (const [id, entry] of oldEntriesById) {
    if (changesById.has(id)) {
      predecessorId = id;
    } else {
      changesById.get(predecessorId).push(describeEntry(entry, 'removed'));
    }
  }
  return [...changesById.values()].flat();
}
