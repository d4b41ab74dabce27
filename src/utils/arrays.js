/** Returns a copy of `items` in which `insertedItems` replace `deleteCount` items at `index`. */
export function spliceItems(items, index, deleteCount, insertedItems = []) {
  return [...items.slice(0, index), ...insertedItems, ...items.slice(index + deleteCount)];
}

/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem(items, { fromIndex, toIndex }) {
  return spliceItems(spliceItems(items, fromIndex, 1), toIndex, 0, [items[fromIndex]]);
}

export function updateItem(items, itemId, changes) {
  return items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
}

export function removeItem(items, itemId) {
  return items.filter((item) => item.id !== itemId);
}

/** Returns `items` after those of `newItems` whose id it does not have. */
export function prependMissingItems(items, newItems) {
  return [...newItems.filter(({ id }) => !items.some((item) => item.id === id)), ...items];
}
