import { diffWordsWithSpace } from 'diff';
import { flattenBlocks, getBlockText } from './blocks.js';
import { isEquivalent } from './merge/mergeItems.js';

// Bounds the diff's running time. Past it, the whole text shows as replaced.
const MAX_EDIT_LENGTH = 200;

function listEntries({ title, titleMarks, blocks }) {
  // Block ids are never empty, so the title's id is unique.
  return flattenBlocks([{ id: '', type: 'title', text: title, marks: titleMarks }, ...blocks]);
}

const isChange = (part) => Boolean(part) && part.status !== 'unchanged';

/** Joins changes that only spaces separate, so that a phrase shows as one removal and one addition. */
function joinAdjacentChanges(parts) {
  const runs = [];
  parts.forEach((part, index) => {
    const isGap =
      /^ +$/.test(part.text) && isChange(parts[index - 1]) && isChange(parts[index + 1]);
    if ((isChange(part) || isGap) && isChange(runs.at(-1)?.[0])) {
      runs.at(-1).push(part);
    } else {
      runs.push([part]);
    }
  });
  const joinSide = (run, status) => ({
    text: run.map((part) => (part.status === status || !isChange(part) ? part.text : '')).join(''),
    status,
  });
  return runs.flatMap((run) =>
    run.length === 1 ? run : [joinSide(run, 'removed'), joinSide(run, 'added')]
  );
}

function compareText(oldText, newText) {
  const changes = diffWordsWithSpace(oldText, newText, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { value: oldText, removed: true },
    { value: newText, added: true },
  ];
  const parts = changes.map(({ value, added, removed }) => ({
    text: value,
    status: (added && 'added') || (removed && 'removed') || 'unchanged',
  }));
  return joinAdjacentChanges(parts);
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
