import { randomUUID } from 'node:crypto';
import { convertToUuid, isSepaIban, parseIban } from '../../formats/sepa/identifiers.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { signValue } from '../../http/secrets.js';
import { notifyUsers } from '../notifications/service.js';
import { recordTransferOutcome } from '../transfers/service.js';
import { runWithLedgerLock } from './service.js';
import * as queries from './transferQueries.js';

/** The code is a keyed hash of the account, so that it can be sent without being stored. */
export function deriveVerificationCode(settings, accountRef) {
  const digest = Buffer.from(signValue(settings, 'payout-account', accountRef), 'base64url');
  return String(digest.readUInt32BE() % 1_000_000).padStart(6, '0');
}

/** Adds a transfer to the next file. Without a usable IBAN it is recorded as owed instead. */
export function queueBankTransfer(executor, transfer) {
  const isOwed = !isSepaIban(transfer.recipientIban ?? '');
  const status = isOwed ? 'rejected' : 'pending';
  return queries.insertTransfer(executor, { ...transfer, status, isOwed });
}

/** Queues `transfer` to the account that the credit `entry` came from. */
export function queueRepayment(executor, entry, transfer) {
  return queueBankTransfer(executor, {
    sourceEntryId: entry.id,
    userId: entry.userId,
    recipientName: entry.payerName,
    recipientIban: entry.payerIban,
    ...transfer,
  });
}

function recordWalletOutcome(transaction, { transfer, status, clock }) {
  const outcome = { transferId: transfer.walletTransferId, status };
  return recordTransferOutcome({ database: transaction, clock }, outcome);
}

export async function settleTransfer(transaction, { transfer, clock }) {
  await queries.updateTransfer(transaction, transfer.id, { status: 'settled' });
  if (transfer.walletTransferId) {
    await recordWalletOutcome(transaction, { transfer, status: 'settled', clock });
  }
}

/**
 * A payout goes back to the wallet. Money that no wallet can take stays owed to its recipient.
 *
 * @param {'returned' | 'rejected'} failure.status
 */
export async function failTransfer(transaction, { transfer, status, clock }) {
  const isVerification = transfer.type === 'verification';
  const canCreditWallet = transfer.type === 'payout' && !transfer.isUserDeleted;
  const isOwed = !isVerification && !canCreditWallet;
  await queries.updateTransfer(transaction, transfer.id, { status, isOwed });
  if (canCreditWallet) {
    await recordWalletOutcome(transaction, { transfer, status: 'failed', clock });
  }
  if (isVerification && !transfer.isUserDeleted) {
    await notifyUsers(transaction, {
      userIds: [transfer.userId],
      text: 'Your bank didn’t accept the transfer with your code. Check your payout account.',
      linkPath: '/wallet/payout',
    });
  }
}

async function getTransfer(executor, transferId) {
  const uuid = convertToUuid(transferId);
  const transfer = uuid && (await queries.selectTransfer(executor, uuid));
  if (!transfer) {
    throw new NotFoundError(`transferId=${transferId} does not exist`);
  }
  return transfer;
}

export function listOpenTransfers({ database }) {
  return queries.selectOpenTransfers(database);
}

/** Records that the bank refused a transfer, which no statement will therefore show. */
export function rejectTransfer(context, { transferId }) {
  return runWithLedgerLock(context, async (transaction) => {
    const transfer = await getTransfer(transaction, transferId);
    if (transfer.status !== 'pending') {
      const detail = `transferId=${transferId} has status=${transfer.status}, expected pending`;
      throw new ConflictError('transfer_not_pending', detail);
    }
    await failTransfer(transaction, { transfer, status: 'rejected', clock: context.clock });
  });
}

/** Queues a new transfer for an owed amount, and returns it. */
export function resendTransfer(context, { transferId, recipientName, iban }) {
  return runWithLedgerLock(context, async (transaction) => {
    const transfer = await getTransfer(transaction, transferId);
    if (!transfer.isOwed) {
      throw new ConflictError('transfer_not_owed', `Nothing is owed for transferId=${transferId}`);
    }
    await queries.updateTransfer(transaction, transfer.id, { isOwed: false });
    const recipient = { recipientName, recipientIban: parseIban(iban) };
    return queueBankTransfer(transaction, { ...transfer, ...recipient, id: randomUUID() });
  });
}
