import { flattenBlocks, groupItems } from '../blocks.js';
import { createContent, MAX_BLOCK_DEPTH } from '../pageContent.js';
import { mergeBlock } from './mergeBlock.js';
import { mapSides, mergeFields, mergeLists, mergeValue } from './mergeItems.js';

/** Returns the ids on a cycle that is reachable from `startId`, or an empty array. */
function findCycle(parentIdsById, startId, acyclicIds) {
  const visitedIds = new Set();
  let id = startId;
  while (id !== null && !acyclicIds.has(id)) {
    if (visitedIds.has(id)) {
      const path = [...visitedIds];
      return path.slice(path.indexOf(id));
    }
    visitedIds.add(id);
    id = parentIdsById.get(id);
  }
  visitedIds.forEach((visitedId) => acyclicIds.add(visitedId));
  return [];
}

/** Returns a parent for each merged entry, such that the parents exist and form no cycle. */
function resolveParentIds(entries, entrySides) {
  const mapParentIds = (items) => new Map(items.map(({ id, parentId }) => [id, parentId]));
  const { current, submitted } = mapSides(entrySides, mapParentIds);
  const parentIdsById = mapParentIds(entries);

  function findSurvivingAncestor(id) {
    if (id === null || parentIdsById.has(id)) {
      return id;
    }
    return findSurvivingAncestor((submitted.has(id) ? submitted : current).get(id));
  }

  entries.forEach(({ id, parentId }) => parentIdsById.set(id, findSurvivingAncestor(parentId)));
  const acyclicIds = new Set();
  for (const entry of entries) {
    while (!acyclicIds.has(entry.id)) {
      findCycle(parentIdsById, entry.id, acyclicIds)
        .filter((id) => submitted.has(id))
        .forEach((id) => parentIdsById.set(id, findSurvivingAncestor(submitted.get(id))));
    }
  }
  return parentIdsById;
}

function buildTree(entriesByParentId, parentId, level) {
  return (entriesByParentId.get(parentId) ?? []).flatMap(({ block }) => {
    const children = buildTree(entriesByParentId, block.id, level + 1);
    const canNest = children.length > 0 && level < MAX_BLOCK_DEPTH;
    return canNest ? [{ ...block, children }] : [block, ...children];
  });
}

const ENTRY_MERGERS = new Map([
  ['block', mergeBlock],
  ['parentId', (sides) => mergeValue(sides)],
]);

function mergeBlockTrees(sides, onConflict) {
  const entrySides = mapSides(sides, (blocks) =>
    flattenBlocks(blocks).map(({ block, parentId }) => ({ id: block.id, block, parentId }))
  );
  const entries = mergeLists(entrySides, onConflict, {
    mergeItem: (itemSides) => mergeFields(itemSides, onConflict, ENTRY_MERGERS),
    getContent: (entry) => entry.block,
  });
  const parentIdsById = resolveParentIds(entries, entrySides);
  const entriesByParentId = groupItems(entries, (entry) => parentIdsById.get(entry.id));
  return buildTree(entriesByParentId, null, 1);
}

/**
 * Merges two descendants of one version. The submitted side wins every conflict.
 *
 * @param {{ base: object, current: object, submitted: object }} sides Each is a PageContent.
 */
export function mergeContent(sides) {
  let hasConflict = false;
  const { heading, ...fields } = mergeFields(
    mapSides(sides, ({ title, titleMarks, ...rest }) => ({
      ...rest,
      heading: { title, titleMarks },
    })),
    () => {
      hasConflict = true;
    },
    new Map([['blocks', mergeBlockTrees]])
  );
  return { content: createContent({ ...fields, ...heading }), hasConflict };
}
