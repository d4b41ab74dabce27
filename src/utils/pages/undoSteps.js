import { hashKey } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { buildTree, flattenBlocks } from './blockTree';

/**
 * One of the user's edits, as the page's title and blocks on either side of it.
 *
 * @typedef {{ before: object, after: object }} UndoStep
 */

// Block ids are never empty.
const TITLE_ID = '';

const changedIdsByStep = new WeakMap();

/** Returns a Map, in document order, of the title fields and of each block's Entry. */
function mapPartsById({ title, titleMarks, blocks }) {
  return new Map([
    [TITLE_ID, { title, titleMarks }],
    ...flattenBlocks(blocks).map((entry) => [entry.block.id, entry]),
  ]);
}

/** A block that has been through the server has another identity and key order. */
function isSamePart(first, second) {
  return shallow(first, second) || hashKey([first]) === hashKey([second]);
}

function listChangedIds(step) {
  if (!changedIdsByStep.has(step)) {
    const [before, after] = [step.before, step.after].map(mapPartsById);
    const ids = [...new Set([...before.keys(), ...after.keys()])];
    changedIdsByStep.set(
      step,
      ids.filter((id) => !isSamePart(before.get(id), after.get(id)))
    );
  }
  return changedIdsByStep.get(step);
}

/**
 * Returns the steps that can still be reverted after `remoteEdit`, an UndoStep of someone else's.
 * A step goes whole, because half of a split or a join would lose text. The blocks that it changed
 * then stay as they are, so the earlier steps in those blocks go too.
 */
export function removeConflictingSteps(steps, remoteEdit) {
  if (steps.length === 0) {
    return steps;
  }
  const lockedIds = new Set(listChangedIds(remoteEdit));
  const remainingSteps = [];
  for (const step of [...steps].reverse()) {
    const changedIds = listChangedIds(step);
    if (changedIds.some((id) => lockedIds.has(id))) {
      changedIds.forEach((id) => lockedIds.add(id));
    } else {
      remainingSteps.unshift(step);
    }
  }
  return remainingSteps;
}

const listCommonIds = (parts, otherParts) => [...parts.keys()].filter((id) => otherParts.has(id));

/** Returns the ids of `parts`, with each id that only `otherParts` has after its predecessor. */
function combineIds(parts, otherParts) {
  const groupsById = new Map([...parts.keys()].map((id) => [id, [id]]));
  let group;
  for (const id of otherParts.keys()) {
    if (groupsById.has(id)) {
      group = groupsById.get(id);
    } else {
      group.push(id);
    }
  }
  return [...groupsById.values()].flat();
}

/** Returns `content` without the step's edit. Blocks that the step did not change stay as they are. */
export function revertStep(content, step) {
  if (content === step.after) {
    return step.before;
  }
  const [before, after, current] = [step.before, step.after, content].map(mapPartsById);
  const changedIds = new Set(listChangedIds(step));
  const isMove = !shallow(listCommonIds(before, after), listCommonIds(after, before));
  const [titleFields, ...entries] = (
    isMove ? combineIds(before, current) : combineIds(current, before)
  )
    .map((id) => (changedIds.has(id) ? before : current).get(id))
    .filter(Boolean);
  return { ...titleFields, blocks: buildTree(entries) };
}
