const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay. The jitter keeps devices from retrying at the same moment. */
export function getBackoffDelayMs(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
