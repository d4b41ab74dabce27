import { randomUUID } from 'expo-crypto';
import { listFileIds } from '../../utils/mixing/mixContent';
import { hasUnsentChange, loadMixRecords } from './mixRecords';
import { createMixSync } from './mixSync';

const WRITE_DELAY_MS = 500;

/** Holds the mixes on the device, saves their edits and queues them for the server. */
export async function openMixStore({ account, showToast }) {
  const { storage, mutationQueue, changeStream } = account;
  const records = await loadMixRecords(storage);
  const { getRecord, listRecords, updateRecord } = records;
  const writeTimersById = new Map();
  const getName = (mixId) => getRecord(mixId).content.name;

  const sync = createMixSync({
    account,
    records,
    onConflict: (mixId) =>
      showToast(`“${getName(mixId)}” was also edited elsewhere. That version is kept in Mixes.`),
    async onAccessLost(mixId) {
      showToast(`You can’t edit “${getName(mixId)}” any more. Your changes are in a private copy.`);
      await createMix({ content: getRecord(mixId).content });
      await records.removeRecord(mixId);
    },
  });

  async function queueMix(mixId) {
    const label = `changes to “${getName(mixId)}”`;
    await records.writeRecord(mixId);
    await mutationQueue
      .addEntry({ type: 'mix', key: `mix:${mixId}`, label, payload: { mixId } })
      // The device is full, which the workstation shows. The server may still take the mix.
      .catch(() => Promise.allSettled([sync.sendMix(mixId)]));
  }

  /** Writes and queues an edit that is waiting for its timer. */
  async function flushMix(mixId) {
    clearTimeout(writeTimersById.get(mixId));
    if (writeTimersById.delete(mixId) && getRecord(mixId)) {
      await queueMix(mixId);
    }
  }

  function editMix(mixId, changes) {
    updateRecord(mixId, { ...changes, hasUnsentEdit: true, updatedAt: new Date().toISOString() });
    if (!writeTimersById.has(mixId)) {
      writeTimersById.set(mixId, setTimeout(flushMix, WRITE_DELAY_MS, mixId));
    }
  }

  /** Resolves to the id of the new mix. */
  async function createMix({ content, sessionId }) {
    const mixId = randomUUID();
    editMix(mixId, { content, sessionId, version: 0, permission: 'owner' });
    await flushMix(mixId);
    return mixId;
  }

  /** Keeps the copies for offline use current, and drops those that the user has lost access to. */
  async function refreshMixes() {
    for (const { id } of listRecords().filter((record) => !hasUnsentChange(record))) {
      await Promise.allSettled([sync.fetchMix(id)]);
    }
  }

  mutationQueue.registerHandler('mix', ({ mixId }) => sync.sendMix(mixId));
  await Promise.all(
    listRecords()
      .filter(hasUnsentChange)
      .map(({ id }) => queueMix(id))
  );
  refreshMixes();

  const unsubscribeFromChanges = changeStream.subscribe({
    onOpen: ({ isReconnect }) => isReconnect && refreshMixes(),
  });

  return {
    /** A zustand store of `{ records, hasWriteFailed }`. `records` holds MixRecords by id. */
    store: records.store,
    getRecord,
    createMix,
    flushMix,
    fetchMix: sync.fetchMix,
    setContent: (mixId, content) => editMix(mixId, { content }),
    listUsedFileIds: () => listRecords().flatMap(({ content }) => listFileIds(content)),

    /** Takes a MixSummary, because the device may have no record of the mix. */
    deleteMix({ id, name }) {
      updateRecord(id, { isDeleted: true, hasUnsentEdit: false, content: { name, tracks: [] } });
      return queueMix(id);
    },

    close() {
      unsubscribeFromChanges();
      Promise.allSettled([...writeTimersById.keys()].map(flushMix));
    },
  };
}
