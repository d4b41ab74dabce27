import { useState } from 'react';
import { useCheckInTicket } from '../api/tickets';
import { playHaptic } from '../services/device/haptics';
import { removeItem, updateItem } from '../utils/arrays';
import { isPermanentError } from '../utils/errors';

// The camera can read several codes at once, so the next scan does not replace a fresh result.
const MIN_RESULT_DISPLAY_MS = 2000;

/**
 * @typedef {object} Scan
 * @property {string} id The scanned code.
 * @property {'pending' | 'admitted' | 'refused' | 'failed'} status A failed scan got no decision.
 * @property {object} [ticket] The admitted ticket.
 * @property {Error} [error]
 * @property {number} [decidedAt]
 */

function isOutdated({ decidedAt }) {
  return decidedAt !== undefined && Date.now() - decidedAt > MIN_RESULT_DISPLAY_MS;
}

/** Checks tickets in. `scans`, newest first, keeps each one until its decision has been shown. */
export function useTicketScans(productId) {
  const checkInTicket = useCheckInTicket(productId);
  const [scans, setScans] = useState([]);

  async function requestDecision(code) {
    try {
      const ticket = await checkInTicket.mutateAsync(code);
      return { status: 'admitted', ticket, decidedAt: Date.now() };
    } catch (error) {
      return isPermanentError(error)
        ? { status: 'refused', error, decidedAt: Date.now() }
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
