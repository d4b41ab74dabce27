import { diffArrays } from 'diff';

/**
 * Three-way merging of values and of lists with ids. Each function takes `sides`, which is
 * `{ base, current, submitted }`, and calls `onConflict` when submitted overrides another edit.
 */

// Bounds the diff's running time. Past it, every item counts as moved.
const MAX_EDIT_LENGTH = 1000;

const isEmptyValue = (value) => [undefined, null, false].includes(value) || value.length === 0;
const isObject = (value) => typeof value === 'object' && value !== null;

/** Deep equality in which an omitted field equals an empty one, as clients may send either. */
export function isEquivalent(first, second) {
  if (isObject(first) && isObject(second)) {
    return Object.keys({ ...first, ...second }).every((key) =>
      isEquivalent(first[key], second[key])
    );
  }
  return first === second || (isEmptyValue(first) && isEmptyValue(second));
}

export function mapSides({ base, current, submitted }, convertSide) {
  return {
    base: convertSide(base),
    current: convertSide(current),
    submitted: convertSide(submitted),
  };
}

export function mergeValue({ base, current, submitted }, onConflict) {
  if (isEquivalent(submitted, base)) {
    return current;
  }
  if (!isEquivalent(current, base) && !isEquivalent(current, submitted)) {
    onConflict?.();
  }
  return submitted;
}

/** Merges objects field by field. `mergersByField` replaces mergeValue for the fields it names. */
export function mergeFields(sides, onConflict, mergersByField = new Map()) {
  return Object.fromEntries(
    Object.keys({ ...sides.current, ...sides.submitted }).map((field) => {
      const mergeField = mergersByField.get(field) ?? mergeValue;
      const fieldSides = mapSides(sides, (side) => side[field]);
      return [field, mergeField(fieldSides, onConflict)];
    })
  );
}

/** Returns the ids that `side` has in the same relative order as `base`. Both are Maps by id. */
function findUnmovedIds(base, side) {
  const changes = diffArrays(
    [...base.keys()].filter((id) => side.has(id)),
    [...side.keys()].filter((id) => base.has(id)),
    { maxEditLength: MAX_EDIT_LENGTH }
  );
  return new Set(changes?.flatMap(({ added, removed, value }) => (added || removed ? [] : value)));
}

/** Keeps current's order, and puts what submitted moved or inserted after its predecessor. */
function mergeOrder({ base, current, submitted }) {
  const unmovedInCurrent = findUnmovedIds(base, current);
  const unmovedInSubmitted = findUnmovedIds(base, submitted);
  const isPositionedBySubmitted = (id) =>
    submitted.has(id) && !(unmovedInSubmitted.has(id) && current.has(id));

  const leadingIds = [];
  const successorIdsById = new Map();
  let successorIds = leadingIds;
  for (const id of submitted.keys()) {
    if (isPositionedBySubmitted(id)) {
      successorIds.push(id);
    } else if (unmovedInCurrent.has(id)) {
      successorIds = [];
      successorIdsById.set(id, successorIds);
    }
  }
  return leadingIds.concat(
    [...current.keys()]
      .filter((id) => !isPositionedBySubmitted(id))
      .flatMap((id) => [id, ...(successorIdsById.get(id) ?? [])])
  );
}

/**
 * Merges arrays of items that have an `id`.
 *
 * @param {Function} [options.mergeItem] Merges an item that all three sides have.
 * @param {(item: object) => unknown} [options.getContent] The item without its position fields.
 */
export function mergeLists(sides, onConflict, options = {}) {
  const { mergeItem = mergeFields, getContent = (item) => item } = options;
  const itemMaps = mapSides(sides, (items = []) => new Map(items.map((item) => [item.id, item])));

  function resolveItem({ base, current, submitted }) {
    if (base && current && submitted) {
      return mergeItem({ base, current, submitted }, onConflict);
    }
    if (!base) {
      if (current && submitted && !isEquivalent(getContent(current), getContent(submitted))) {
        onConflict();
      }
      return submitted ?? current;
    }
    // One side deleted the item. It survives only an edit by the submitted side.
    if (isEquivalent(getContent(submitted ?? current), getContent(base))) {
      return undefined;
    }
    onConflict();
    return submitted;
  }

  return mergeOrder(itemMaps)
    .map((id) => resolveItem(mapSides(itemMaps, (itemMap) => itemMap.get(id))))
    .filter(Boolean);
}
