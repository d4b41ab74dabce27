import { randomUUID } from 'node:crypto';
import { requirePaymentProvider } from '../../adapters/paymentProvider.js';
import { addJob } from '../../database/jobs.js';
import { formatMoney } from '../../formats/money.js';
import { publishChange } from '../events/service.js';
import { notifyUsers } from '../notifications/service.js';
import { addWalletEntry } from '../wallet/service.js';
import * as queries from './queries.js';

export { selectTransfer as findTransfer } from './queries.js';

function queueSubmission(executor, transferId) {
  return addJob(executor, 'submitTransfer', { transferId }, { jobKey: `transfer:${transferId}` });
}

/** Records a refund or a payout, which a job sends. Returns undefined for a duplicate. */
export async function queueTransfer(executor, { id = randomUUID(), ...fields }) {
  const transfer = await queries.insertTransfer(executor, { ...fields, id });
  if (transfer) {
    await queueSubmission(executor, id);
  }
  return transfer;
}

async function returnFailedPayout(transaction, { transfer, currentTime }) {
  const { id: transferId, recipientId: userId, amountMinor, currency } = transfer;
  await addWalletEntry(transaction, {
    userId,
    type: 'payout',
    amountMinor,
    transferId,
    currentTime,
  });
  await notifyUsers(transaction, {
    userIds: [userId],
    text: `Your payout of ${formatMoney(amountMinor, currency)} failed. The money is back in your wallet.`,
    linkPath: '/wallet',
  });
}

/** @param {'settled' | 'failed'} outcome.status */
export function recordTransferOutcome({ database, clock }, outcome) {
  return database.runTransaction(async (transaction) => {
    const transfer = await queries.updateTransferStatus(transaction, outcome);
    if (transfer?.type !== 'payout') {
      return;
    }
    if (transfer.status === 'failed') {
      await returnFailedPayout(transaction, { transfer, currentTime: clock.getCurrentTime() });
    }
    publishChange(transaction, { userIds: [transfer.recipientId], resource: 'wallet' });
  });
}

export async function submitTransfer(context, { transferId }) {
  const provider = requirePaymentProvider(context);
  const transfer = await queries.selectTransfer(context.database, transferId);
  if (transfer.status !== 'pending') {
    return;
  }
  const request = { transferId, amountMinor: transfer.amountMinor, currency: transfer.currency };
  const { status } =
    transfer.type === 'refund'
      ? await provider.createRefund({ ...request, paymentRef: transfer.targetRef })
      : await provider.createPayout({ ...request, accountRef: transfer.targetRef });
  if (status !== 'pending') {
    await recordTransferOutcome(context, { transferId, status });
  }
}

/** Submits now what the queued jobs would submit later. */
export async function submitPendingTransfers(context) {
  for (const { id } of await queries.selectPendingTransfers(context.database)) {
    await submitTransfer(context, { transferId: id });
  }
}

/** The provider's calls are idempotent, so submitting again only reads the current status. */
export async function pollPendingTransfers({ database }) {
  for (const { id } of await queries.selectPendingTransfers(database)) {
    await queueSubmission(database, id);
  }
}
