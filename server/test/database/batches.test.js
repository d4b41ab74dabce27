import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batchCalls } from '../../src/database/batches.js';

const database = {};
const getBatchItems = batchCalls(async (_database, items) => items);

test('processes the calls of one event loop turn together', async () => {
  const [items] = await Promise.all([getBatchItems(database, 1), getBatchItems(database, 2)]);

  expect(items).toEqual([1, 2]);
});

test('keeps the calls for different databases apart', async () => {
  const batches = await Promise.all([getBatchItems(database, 1), getBatchItems({}, 2)]);

  expect(batches).toEqual([[1], [2]]);
});

test('adds nothing to a batch that is already running', async () => {
  const batches = [];
  const addItem = batchCalls((_database, items) => new Promise(() => batches.push(items)));

  for (const item of [1, 2]) {
    addItem(database, item);
    await setImmediate();
  }

  expect(batches).toEqual([[1], [2]]);
});

test('rejects every call of a failed batch', async () => {
  const addItem = batchCalls(() => Promise.reject(new Error('The connection closed')));

  const results = await Promise.allSettled([addItem(database, 1), addItem(database, 2)]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected']);
});
