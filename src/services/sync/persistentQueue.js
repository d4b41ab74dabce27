import { createStore } from 'zustand';
import { getBackoffDelayMs } from '../../utils/backoff';
import { isPermanentError } from '../../utils/errors';

/**
 * @typedef {object} QueueEntry
 * @property {number} id Ascending, so it is also the order of sending.
 * @property {string} type Selects the handler.
 * @property {object} payload
 * @property {string} [key] A newer entry with the same key replaces one that is not being sent.
 * @property {string} label Names the entry in the user's words, should the server reject it.
 * @property {string} [userText] What the user typed, offered for copying after a rejection.
 * @property {object} [problem] The server's rejection. The entry then waits for the user.
 */

/**
 * A queue that survives relaunches and sends its entries one at a time, in order. An entry leaves
 * only when its handler resolves. A temporary failure is retried with back-off; a permanent one
 * marks the entry and lets the rest go on.
 *
 * @param {string} options.name The prefix of its storage keys.
 */
export async function createPersistentQueue({ name, storage }) {
  const storedEntries = await storage.readAll(`${name}:`);
  const store = createStore(() => ({
    entries: storedEntries.sort((first, second) => first.id - second.id),
  }));
  const handlersByType = new Map();
  let lastId = storedEntries.at(-1)?.id ?? 0;
  let activeEntry = null;
  let failureCount = 0;
  let retryTimer = null;
  let isStopped = false;
  let lastAddition = Promise.resolve();
  let pendingAdditionCount = 0;

  const getEntries = () => store.getState().entries;
  const getStorageKey = (id) => `${name}:${id}`;

  async function saveEntry(entry) {
    await storage.write(getStorageKey(entry.id), entry);
    const otherEntries = getEntries().filter(({ id }) => id !== entry.id);
    store.setState({
      entries: [...otherEntries, entry].sort((first, second) => first.id - second.id),
    });
  }

  async function removeEntry(entryId) {
    store.setState({ entries: getEntries().filter(({ id }) => id !== entryId) });
    await storage.remove(getStorageKey(entryId));
  }

  async function sendEntry(entry) {
    try {
      await handlersByType.get(entry.type)(entry.payload, entry);
      await removeEntry(entry.id);
    } catch (error) {
      // An entry that was removed while it was being sent has been cancelled.
      if (!getEntries().includes(entry)) {
        return;
      }
      if (!isPermanentError(error)) {
        throw error;
      }
      await saveEntry({ ...entry, problem: error.problem });
    }
  }

  async function sendNextEntry() {
    const entry = getEntries().find(({ problem }) => !problem);
    const isBusy = activeEntry || retryTimer || pendingAdditionCount > 0;
    if (isStopped || isBusy || !handlersByType.has(entry?.type)) {
      return;
    }
    activeEntry = entry;
    try {
      await sendEntry(entry);
      failureCount = 0;
    } catch {
      failureCount += 1;
      retryTimer = isStopped ? null : setTimeout(resumeSending, getBackoffDelayMs(failureCount));
    }
    activeEntry = null;
    sendNextEntry();
  }

  /** Skips the rest of a back-off delay. */
  function resumeSending() {
    clearTimeout(retryTimer);
    retryTimer = null;
    sendNextEntry();
  }

  /** Runs additions one at a time, and starts no send meanwhile, so none replaces a sent entry. */
  function runExclusively(addition) {
    pendingAdditionCount += 1;
    lastAddition = lastAddition.then(addition, addition).finally(() => {
      pendingAdditionCount -= 1;
      sendNextEntry();
    });
    return lastAddition;
  }

  return {
    /** A zustand store of `{ entries: QueueEntry[] }`. */
    store,
    resumeSending,
    removeEntry,

    /** @param {(payload: object, entry: QueueEntry) => Promise<void>} handler Must be idempotent. */
    registerHandler(type, handler) {
      handlersByType.set(type, handler);
      sendNextEntry();
    },

    /** Resolves once the entry is on the device, and rejects when it could not be stored. */
    addEntry(fields) {
      return runExclusively(async () => {
        const replacedEntry = getEntries().findLast(({ key }) => key && key === fields.key);
        // A replacement keeps the earlier position, because later entries may depend on it.
        const id = replacedEntry && replacedEntry !== activeEntry ? replacedEntry.id : ++lastId;
        await saveEntry({ ...fields, id });
      });
    },

    /** Sends a rejected entry again, optionally with a changed payload. */
    async retryEntry(entry, payload = entry.payload) {
      await saveEntry({ ...entry, payload, problem: undefined });
      resumeSending();
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
