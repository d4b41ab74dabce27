import { createStore } from 'zustand';

const STORAGE_PREFIX = 'mix:';

/**
 * @typedef {object} MixRecord
 * @property {string} id
 * @property {string | null} [sessionId]
 * @property {object} content What the user sees.
 * @property {object} [baseContent] What `content` was edited from. Missing before the first save.
 * @property {number} version The newest version from the server that `content` includes.
 * @property {boolean} hasUnsentEdit
 * @property {{ mutationId: string, content: object } | null} [sentRequest] Retried unchanged.
 * @property {boolean} [isDeleted]
 */

export const hasUnsentChange = (record) =>
  Boolean(record.hasUnsentEdit || record.sentRequest || record.isDeleted);

/** The mixes that were opened on this device, in memory and under one storage key each. */
export async function loadMixRecords(storage) {
  const storedRecords = await storage.readAll(STORAGE_PREFIX);
  const store = createStore(() => ({
    records: Object.fromEntries(storedRecords.map((record) => [record.id, record])),
    hasWriteFailed: false,
  }));
  const getRecord = (id) => store.getState().records[id];

  return {
    store,
    getRecord,
    listRecords: () => Object.values(store.getState().records),

    updateRecord(id, changes) {
      const { records } = store.getState();
      store.setState({ records: { ...records, [id]: { ...records[id], ...changes, id } } });
    },

    /** A failure sets `hasWriteFailed` and does not reject, so the server still gets the mix. */
    async writeRecord(id) {
      const [{ status }] = await Promise.allSettled([
        storage.write(STORAGE_PREFIX + id, getRecord(id)),
      ]);
      store.setState({ hasWriteFailed: status === 'rejected' });
    },

    removeRecord(id) {
      const { [id]: _removedRecord, ...records } = store.getState().records;
      store.setState({ records });
      return storage.remove(STORAGE_PREFIX + id);
    },
  };
}
