import { getBackoffDelayMs } from '../../utils/backoff';
import { readEventStream } from '../http/readEventStream';

// The server sends a heartbeat every 25 s, so this much silence means a dead connection.
const STALL_TIMEOUT_MS = 60_000;
// Only a connection that lasted this long resets the back-off.
const STABLE_DURATION_MS = 15_000;

/**
 * @typedef {object} ChangeListener
 * @property {(change: { resource: string, id?: string }) => void} [onChange]
 * @property {(event: { isReconnect: boolean }) => void} [onOpen] Changes may have been missed.
 */

/** Keeps `GET /events` open, reconnecting with back-off. */
export function createChangeStream(api) {
  const listeners = new Set();
  let activeController = null;
  let reconnectTimer;
  let attemptCount = 0;
  let failureCount = 0;

  async function readChanges(abortController) {
    const isReconnect = attemptCount > 0;
    attemptCount += 1;
    let stallTimer;
    const restartStallTimer = () => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
    };
    try {
      const body = await api.get('/events', {
        headers: { Accept: 'text/event-stream' },
        parseAs: 'stream',
        signal: abortController.signal,
      });
      restartStallTimer();
      listeners.forEach((listener) => listener.onOpen?.({ isReconnect }));
      await readEventStream(body, {
        onChunk: restartStallTimer,
        onEvent: (_name, change) => listeners.forEach((listener) => listener.onChange?.(change)),
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  function closeConnection() {
    clearTimeout(reconnectTimer);
    activeController?.abort();
    activeController = null;
  }

  function startAttempt() {
    const startTime = Date.now();
    const abortController = new AbortController();
    activeController = abortController;
    const scheduleReconnect = () => {
      if (activeController === abortController) {
        failureCount = Date.now() - startTime > STABLE_DURATION_MS ? 1 : failureCount + 1;
        reconnectTimer = setTimeout(startAttempt, getBackoffDelayMs(failureCount));
      }
    };
    readChanges(abortController).then(scheduleReconnect, scheduleReconnect);
  }

  return {
    /** Opens a connection at once, replacing any current one. */
    openConnection() {
      closeConnection();
      failureCount = 0;
      startAttempt();
    },
    /** Drops a connection that may be dead. The next one follows the back-off. */
    dropConnection: () => activeController?.abort(),
    closeConnection,
    /** @param {ChangeListener} listener */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
