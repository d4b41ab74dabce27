import { sumAmounts } from '../../formats/money.js';
import {
  convertToUuid,
  normalizeIdentifier,
  SEPA_CURRENCY,
} from '../../formats/sepa/identifiers.js';
import { isUuid } from '../../formats/uuids.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { confirmPayment } from '../orders/payments.js';
import * as queries from './entryQueries.js';
import {
  bookTransfers,
  canBookTransfer,
  findExportedTransfers,
  recordPayment,
} from './matching.js';
import { queueRepayment } from './outgoingTransfers.js';
import { selectReferencedOrders, selectUnpaidOrders } from './queries.js';
import { runWithLedgerLock } from './service.js';

const MAX_CANDIDATE_COUNT = 50;

/** A dismissal moves no money, so a dismissed entry can still be resolved. */
async function getUnresolvedEntry(executor, entryId) {
  const entry = isUuid(entryId) && (await queries.selectEntry(executor, entryId));
  if (!entry) {
    throw new NotFoundError(`entryId=${entryId} does not exist`);
  }
  if (!['open', 'dismissed'].includes(entry.status)) {
    throw new ConflictError('entry_resolved', `entryId=${entryId} is already ${entry.status}`);
  }
  return entry;
}

async function getUnresolvedCredit(executor, entryId) {
  const entry = await getUnresolvedEntry(executor, entryId);
  if (entry.amountMinor < 0 || entry.currency !== SEPA_CURRENCY) {
    const detail = `entryId=${entryId} is not a credit in ${SEPA_CURRENCY}`;
    throw new ConflictError('entry_not_credit', detail);
  }
  return entry;
}

async function getUnpaidOrder(executor, reference) {
  const [order] = await selectReferencedOrders(executor, [normalizeIdentifier(reference)]);
  if (!order) {
    throw new NotFoundError(`No order has reference=${reference}`);
  }
  if (order.hasPayment) {
    throw new ConflictError('order_paid', `The order with reference=${reference} is already paid`);
  }
  return order;
}

async function addCreditToOrder(transaction, { entry, order }) {
  const links = { orderId: order.id, userId: order.buyerId };
  const lookup = { orderId: order.id, excludedEntryId: entry.id };
  const entries = [...(await queries.selectPartialEntries(transaction, lookup)), entry];
  // A refund goes to one account.
  if (entries.some(({ payerIban }) => payerIban !== entry.payerIban)) {
    const detail = `reference=${order.reference} has a partial payment from another account`;
    throw new ConflictError('payer_mismatch', detail);
  }
  const surplusMinor = sumAmounts(entries) - order.amountMinor;
  if (surplusMinor < 0) {
    await queries.updateEntry(transaction, entry.id, {
      ...links,
      status: 'open',
      reason: 'partial',
    });
    return { surplusMinor };
  }
  if (surplusMinor > 0) {
    const surplus = { id: entry.id, type: 'return', amountMinor: surplusMinor };
    await queueRepayment(transaction, { ...entry, ...links }, surplus);
  }
  return { surplusMinor, payment: await recordPayment(transaction, { order, entries }) };
}

export function listOpenEntries({ database }) {
  return queries.selectOpenEntries(database);
}

/** Returns the newest unpaid orders that have the amount of a credit. */
export async function listCandidateOrders({ database }, { entryId }) {
  const { amountMinor } = await getUnresolvedCredit(database, entryId);
  return selectUnpaidOrders(database, { amountMinor, limit: MAX_CANDIDATE_COUNT });
}

/**
 * Counts a credit towards an order. Once the amount is covered, the order is confirmed and any
 * surplus is sent back. Until then `surplusMinor` is negative and `order` is undefined.
 */
export async function assignPayment(context, { entryId, reference }) {
  const { surplusMinor, payment } = await runWithLedgerLock(context, async (transaction) => {
    const entry = await getUnresolvedCredit(transaction, entryId);
    const order = await getUnpaidOrder(transaction, reference);
    return addCreditToOrder(transaction, { entry, order });
  });
  return { surplusMinor, order: payment && (await confirmPayment(context, payment)) };
}

/** Sends a credit back in full, and returns the new transfer. */
export function returnCredit(context, { entryId }) {
  return runWithLedgerLock(context, async (transaction) => {
    const entry = await getUnresolvedCredit(transaction, entryId);
    const { id, amountMinor } = entry;
    await queries.updateEntry(transaction, id, { status: 'returned' });
    return queueRepayment(transaction, entry, { id, type: 'return', amountMinor });
  });
}

/** Applies an entry as the debit or the return of a transfer or a file. Returns the bank's fee. */
export function assignTransfer(context, { entryId, transferId }) {
  return runWithLedgerLock(context, async (transaction) => {
    const entry = await getUnresolvedEntry(transaction, entryId);
    const candidates = await findExportedTransfers(transaction, convertToUuid(transferId));
    const transfers = candidates.filter((transfer) => canBookTransfer(entry, transfer));
    if (transfers.length === 0) {
      throw new NotFoundError(`transferId=${transferId} is not awaiting such a booking`);
    }
    // Fees make a debit larger and a return smaller, so the opposite is a mistaken id.
    const expectedAmountMinor = Math.sign(entry.amountMinor) * sumAmounts(transfers);
    const feeMinor = expectedAmountMinor - entry.amountMinor;
    if (feeMinor < 0 || entry.currency !== SEPA_CURRENCY) {
      const detail = `amountMinor=${entry.amountMinor} ${entry.currency} does not fit expectedAmountMinor=${expectedAmountMinor}`;
      throw new ConflictError('transfer_mismatch', detail);
    }
    await bookTransfers(transaction, { entry, transfers, clock: context.clock });
    return { feeMinor };
  });
}

export function dismissEntry(context, { entryId }) {
  return runWithLedgerLock(context, async (transaction) => {
    await getUnresolvedEntry(transaction, entryId);
    await queries.updateEntry(transaction, entryId, { status: 'dismissed' });
  });
}
