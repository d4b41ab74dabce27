import { useState } from 'react';
import { useCheckInTicket } from '../api/tickets';
import { playHaptic } from '../services/device/haptics';
import { removeItem, updateItem } from '../utils/arrays';
import { isPermanentError } from '../utils/errors';

// The camera can read several codes at once, so the next scan does not replace a fresh refusal.
const MIN_REFUSAL_DISPLAY_MS = 2000;

/**
 * @typedef {object} Scan
 * @property {string} id The scanned code.
 * @property {'pending' | 'admitted' | 'refused' | 'failed'} status A failed scan got no decision.
 * @property {object} [ticket] The admitted ticket.
 * @property {Error} [error]
 * @property {number} [refusedAt]
 */

function isOutdated({ status, refusedAt }) {
  return (
    status === 'admitted' ||
    (status === 'refused' && Date.now() - refusedAt > MIN_REFUSAL_DISPLAY_MS)
  );
}

/** Checks tickets in. `scans`, newest first, keeps each one until its decision has been shown. */
export function useTicketScans(productId) {
  const checkInTicket = useCheckInTicket(productId);
  const [scans, setScans] = useState([]);

  async function requestDecision(code) {
    try {
      const ticket = await checkInTicket.mutateAsync(code);
      return { status: 'admitted', ticket };
    } catch (error) {
      return isPermanentError(error)
        ? { status: 'refused', error, refusedAt: Date.now() }
        : { status: 'failed', error };
    }
  }

  async function submitCode(code) {
    // A second request would be refused because of the first.
    if (scans.some(({ id, status }) => id === code && status === 'pending')) {
      return;
    }
    setScans((currentScans) => [
      { id: code, status: 'pending' },
      ...removeItem(currentScans, code).filter((scan) => !isOutdated(scan)),
    ]);
    const result = await requestDecision(code);
    playHaptic(result.status === 'admitted' ? 'success' : 'error');
    setScans((currentScans) => updateItem(currentScans, code, result));
  }

  const removeScan = (code) => setScans((currentScans) => removeItem(currentScans, code));

  return { scans, submitCode, removeScan };
}
