import { sumAmounts } from '../../formats/money.js';
import { convertToUuid, SEPA_CURRENCY } from '../../formats/sepa/identifiers.js';
import { queuePaymentSync } from '../orders/payments.js';
import { updateEntry } from './entryQueries.js';
import { failTransfer, settleTransfer } from './outgoingTransfers.js';
import { insertPayment, selectReferencedOrders } from './queries.js';
import { selectFileTransfers, selectTransfer, updateTransfer } from './transferQueries.js';

/** Records that `entries` pay `order`. Returns the argument for confirmPayment. */
export async function recordPayment(transaction, { order, entries }) {
  const payment = await insertPayment(transaction, order.id);
  for (const entry of entries) {
    await updateEntry(transaction, entry.id, {
      status: 'matched',
      userId: order.buyerId,
      orderId: order.id,
      paymentId: payment.paymentRef,
    });
  }
  // The job confirms the order if the command stops between its commit and confirmPayment.
  await queuePaymentSync(transaction, order.id);
  return payment;
}

/** Returns the exported transfer with the id `messageId`, or the transfers of the file with it. */
export async function findExportedTransfers(executor, messageId) {
  if (!messageId) {
    return [];
  }
  const transfer = await selectTransfer(executor, messageId);
  return transfer?.fileId ? [transfer] : selectFileTransfers(executor, messageId);
}

/** A transfer is debited at most once and returned at most once, and never after its rejection. */
export function canBookTransfer(entry, { status, debitEntryId }) {
  return status !== 'rejected' && (entry.amountMinor < 0 ? !debitEntryId : status !== 'returned');
}

function findSoleUserId(transfers) {
  return transfers.length === 1 ? transfers[0].userId : null;
}

/** Applies `entry` as the debit or the return of `transfers`. */
export async function bookTransfers(transaction, { entry, transfers, clock }) {
  for (const transfer of transfers) {
    if (entry.amountMinor > 0) {
      await failTransfer(transaction, { transfer, status: 'returned', clock });
    } else {
      await updateTransfer(transaction, transfer.id, { debitEntryId: entry.id });
      // The statement with the return may have been imported first.
      if (transfer.status === 'pending') {
        await settleTransfer(transaction, { transfer, clock });
      }
    }
  }
  await updateEntry(transaction, entry.id, {
    status: 'matched',
    userId: findSoleUserId(transfers),
  });
}

async function leaveEntryOpen(transaction, entry, changes) {
  await updateEntry(transaction, entry.id, changes);
  return { outcome: 'open' };
}

async function matchTransfers(transaction, { entry, messageId, candidates, clock }) {
  const transfers = candidates.filter((transfer) => canBookTransfer(entry, transfer));
  if (entry.currency !== SEPA_CURRENCY || sumAmounts(transfers) !== Math.abs(entry.amountMinor)) {
    return leaveEntryOpen(transaction, entry, {
      reason: 'transfer_mismatch',
      messageId,
      userId: findSoleUserId(candidates),
    });
  }
  await bookTransfers(transaction, { entry, transfers, clock });
  return { outcome: entry.amountMinor < 0 ? 'settled' : 'returned' };
}

function findMismatch(entry, order) {
  if (order.hasPayment) {
    return 'repeated';
  }
  if (entry.currency !== order.currency) {
    return 'wrong_currency';
  }
  if (entry.amountMinor !== order.amountMinor) {
    return entry.amountMinor < order.amountMinor ? 'short' : 'excess';
  }
  return undefined;
}

async function matchOrder(transaction, entry) {
  const [order, otherOrder] = await selectReferencedOrders(transaction, entry.references);
  if (!order || otherOrder) {
    return leaveEntryOpen(transaction, entry, { reason: order ? 'ambiguous' : 'unknown' });
  }
  const reason = entry.isReturn || entry.amountMinor < 0 ? 'reversal' : findMismatch(entry, order);
  if (reason) {
    return leaveEntryOpen(transaction, entry, { reason, orderId: order.id, userId: order.buyerId });
  }
  return { payment: await recordPayment(transaction, { order, entries: [entry] }) };
}

/**
 * Links a new entry to the transfers or the order that it names.
 *
 * @returns {Promise<{ outcome: 'settled' | 'returned' | 'open' } | { payment: object }>}
 */
export async function matchEntry(transaction, { entry, clock }) {
  const messageId = convertToUuid(entry.endToEndId) ?? convertToUuid(entry.batchId);
  const candidates = await findExportedTransfers(transaction, messageId);
  return candidates.length > 0
    ? matchTransfers(transaction, { entry, messageId, candidates, clock })
    : matchOrder(transaction, entry);
}
