import { createMemoryKeyValueStore } from '../../../test/support/memoryKeyValueStore';
import { CACHE_PREFIX, createAccountStorage } from './accountStorage';

test('keeps the values of two accounts apart', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await createAccountStorage(keyValueStore, 'ada').write('page:1', 'verse');

  const values = await createAccountStorage(keyValueStore, 'ben').readAll('page:');

  expect(values).toEqual([]);
});

test('evicts the cache to make room for a draft', async () => {
  const storage = createAccountStorage(createMemoryKeyValueStore({ capacity: 100 }), 'ada');
  await storage.write(`${CACHE_PREFIX}sessions`, 'c'.repeat(60));

  await storage.write('page:1', 'd'.repeat(60));

  expect(await storage.readAll('')).toEqual(['d'.repeat(60)]);
});
