import { randomUUID } from 'node:crypto';
import { convertToUuid } from '../../formats/sepa/identifiers.js';
import { buildTransferFile } from '../../formats/sepa/pain001.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { submitPendingTransfers } from '../transfers/service.js';
import { deriveVerificationCode } from './outgoingTransfers.js';
import { runWithLedgerLock } from './service.js';
import * as queries from './transferQueries.js';

const REMITTANCE_TEXTS = {
  payout: 'Roomtone payout',
  refund: 'Roomtone refund',
  return: 'Roomtone: this amount did not match an open order',
};

function addRemittanceText(settings, transfer) {
  const remittanceText =
    transfer.type === 'verification'
      ? `Roomtone code ${deriveVerificationCode(settings, transfer.id)}`
      : REMITTANCE_TEXTS[transfer.type];
  return { ...transfer, remittanceText };
}

async function renderFile(executor, { settings, file }) {
  const allTransfers = await queries.selectFileTransfers(executor, file.id);
  if (allTransfers.some(({ status }) => ['settled', 'returned'].includes(status))) {
    throw new ConflictError('file_executed', `The bank has already executed fileId=${file.id}`);
  }
  const transfers = allTransfers
    .filter(({ status }) => status === 'pending')
    .map((transfer) => addRemittanceText(settings, transfer));
  if (transfers.length === 0) {
    return undefined;
  }
  const xml = buildTransferFile({ ...file, transfers }, settings.bankAccount);
  return { id: file.id, transfers, xml };
}

/** Claims every unsent transfer. Returns `{ id, transfers, xml }`, or undefined if there is none. */
export async function createTransferFile(context) {
  const { settings, clock } = context;
  await submitPendingTransfers(context);
  return runWithLedgerLock(context, async (transaction) => {
    const fields = { id: randomUUID(), createdAt: clock.getCurrentTime() };
    const file = await queries.insertFile(transaction, fields);
    return file && renderFile(transaction, { settings, file });
  });
}

/** Returns an earlier file without its rejected transfers. The MsgId stays, as a duplicate check. */
export function getTransferFile(context, { fileId }) {
  return runWithLedgerLock(context, async (transaction) => {
    const uuid = convertToUuid(fileId);
    const file = uuid && (await queries.selectFile(transaction, uuid));
    if (!file) {
      throw new NotFoundError(`fileId=${fileId} does not exist`);
    }
    return renderFile(transaction, { settings: context.settings, file });
  });
}
