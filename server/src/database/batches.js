import { setImmediate } from 'node:timers/promises';

/**
 * Returns `(database, item) => Promise`. The calls made in one turn of the event loop share one call
 * of `processBatch` and its result, which saves round trips under load. Nothing is cached.
 *
 * @param {(database: object, items: unknown[]) => Promise<unknown>} processBatch
 */
export function batchCalls(processBatch) {
  const openBatches = new Map();

  async function closeBatch(database, items) {
    await setImmediate();
    openBatches.delete(database);
    return processBatch(database, items);
  }

  return (database, item) => {
    if (!openBatches.has(database)) {
      const items = [];
      openBatches.set(database, { items, resultPromise: closeBatch(database, items) });
    }
    const { items, resultPromise } = openBatches.get(database);
    items.push(item);
    return resultPromise;
  };
}
