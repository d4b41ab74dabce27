import { randomUUID } from 'node:crypto';
import { requirePaymentProvider } from '../../adapters/paymentProvider.js';
import { ConflictError } from '../../http/errors.js';
import { findTransfer, queueTransfer } from '../transfers/service.js';
import { lockUser } from '../users/service.js';
import { addWalletEntry, getBalance, sumWalletEntries } from '../wallet/service.js';
import { selectPayoutAccount } from './queries.js';

async function createPayout(transaction, { id, userId, amountMinor, currentTime }) {
  const account = await selectPayoutAccount(transaction, userId);
  if (!account?.isVerified) {
    const detail = `userId=${userId} has no verified payout account`;
    throw new ConflictError('payout_account_unverified', detail);
  }
  const { currency } = await getBalance(transaction, userId);
  const balanceMinor = await sumWalletEntries(transaction, userId);
  if (amountMinor > balanceMinor) {
    const detail = `amountMinor=${amountMinor} exceeds balanceMinor=${balanceMinor}`;
    throw new ConflictError('insufficient_balance', detail);
  }
  const payout = await queueTransfer(transaction, {
    id,
    type: 'payout',
    recipientId: userId,
    targetRef: account.accountRef,
    amountMinor,
    currency,
  });
  const entry = { userId, type: 'payout', amountMinor: -amountMinor, currentTime };
  await addWalletEntry(transaction, { ...entry, transferId: payout.id });
  return payout;
}

/** Debits the wallet at once. Repeating a request with the same `id` returns the first payout. */
export function requestPayout(context, { id = randomUUID(), userId, amountMinor }) {
  requirePaymentProvider(context);
  return context.database.runTransaction(async (transaction) => {
    // The row lock serializes payouts, so the balance cannot be spent twice.
    await lockUser(transaction, userId);
    const earlierPayout = await findTransfer(transaction, id);
    if (!earlierPayout) {
      const currentTime = context.clock.getCurrentTime();
      return createPayout(transaction, { id, userId, amountMinor, currentTime });
    }
    if (earlierPayout.recipientId !== userId || earlierPayout.amountMinor !== amountMinor) {
      throw new ConflictError('payout_already_requested', `id=${id} belongs to another transfer`);
    }
    return earlierPayout;
  });
}
