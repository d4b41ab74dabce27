import { createMemoryKeyValueStore } from '../../../test/support/memoryKeyValueStore';
import { AppError } from '../../utils/errors';
import { createAccountStorage } from '../storage/accountStorage';
import { createPersistentQueue } from './persistentQueue';

const NETWORK_ERROR = new AppError({ code: 'network_unreachable' });
const FORBIDDEN_ERROR = new AppError({ code: 'forbidden', status: 403 });

beforeEach(() => jest.useFakeTimers());

function createQueue(keyValueStore = createMemoryKeyValueStore()) {
  return createPersistentQueue({
    name: 'queue',
    storage: createAccountStorage(keyValueStore, 'ada'),
  });
}

async function addNotes(queue, ...entries) {
  for (const entry of entries) {
    await queue.addEntry({ type: 'note', ...entry });
  }
}

async function drainQueue(queue, handler = jest.fn()) {
  queue.registerHandler('note', handler);
  await jest.runAllTimersAsync();
  return handler.mock.calls.map(([payload]) => payload);
}

test('sends the entries of an earlier launch in order', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await addNotes(await createQueue(keyValueStore), { payload: 'first' }, { payload: 'second' });

  const payloads = await drainQueue(await createQueue(keyValueStore));

  expect(payloads).toEqual(['first', 'second']);
});

test('retries a temporary failure before sending the next entry', async () => {
  const queue = await createQueue();
  await addNotes(queue, { payload: 'first' }, { payload: 'second' });

  const payloads = await drainQueue(queue, jest.fn().mockRejectedValueOnce(NETWORK_ERROR));

  expect(payloads).toEqual(['first', 'first', 'second']);
});

test('keeps a rejected entry and sends the rest', async () => {
  const queue = await createQueue();
  await addNotes(queue, { payload: 'first' }, { payload: 'second' });

  await drainQueue(queue, jest.fn().mockRejectedValueOnce(FORBIDDEN_ERROR));

  expect(queue.store.getState().entries).toMatchObject([
    { payload: 'first', problem: { code: 'forbidden' } },
  ]);
});

test('replaces a waiting entry that has the same key, at its position', async () => {
  const queue = await createQueue();
  await addNotes(
    queue,
    { key: 'verse', payload: 'old' },
    { payload: 'comment' },
    { key: 'verse', payload: 'new' }
  );

  expect(await drainQueue(queue)).toEqual(['new', 'comment']);
});

test('does not replace an entry that is being sent', async () => {
  const queue = await createQueue();
  await addNotes(queue, { key: 'verse', payload: 'old' });
  const handler = jest
    .fn()
    .mockImplementationOnce(() => addNotes(queue, { key: 'verse', payload: 'new' }));

  expect(await drainQueue(queue, handler)).toEqual(['old', 'new']);
});

test('rejects an entry that the device could not store', async () => {
  const keyValueStore = createMemoryKeyValueStore({ capacity: 0 });
  const queue = await createQueue(keyValueStore);

  await expect(addNotes(queue, { payload: 'first' })).rejects.toMatchObject({
    code: 'device_storage_failed',
  });
});
