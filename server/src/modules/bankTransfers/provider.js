import { randomInt } from 'node:crypto';
import { formatDecimalAmount } from '../../formats/money.js';
import { buildEpcQrCodeText } from '../../formats/sepa/epcQrCode.js';
import {
  buildCreditorReference,
  maskIban,
  parseIban,
  REFERENCE_DIGIT_COUNT,
  SEPA_CURRENCY,
} from '../../formats/sepa/identifiers.js';
import { isUuid } from '../../formats/uuids.js';
import { UnprocessableError } from '../../http/errors.js';
import { areSecretsEqual } from '../../http/secrets.js';
import { selectPaymentEntry } from './entryQueries.js';
import { deriveVerificationCode, queueBankTransfer, queueRepayment } from './outgoingTransfers.js';
import * as queries from './queries.js';
import { deleteUnsentVerifications } from './transferQueries.js';

const RESERVATION_MINUTES = 3 * 24 * 60;
const VERIFICATION_INSTRUCTIONS =
  'We’re sending €0.01 to this account, which can take a few working days. ' +
  'Look for it on your bank statement: its description holds your six-digit code.';

async function reserveReference(database, orderId) {
  const digits = String(randomInt(10 ** (REFERENCE_DIGIT_COUNT - 1), 10 ** REFERENCE_DIGIT_COUNT));
  await queries.insertReference(database, { orderId, reference: buildCreditorReference(digits) });
  // The order has no reference yet if another order has the same digits.
  return (await queries.selectReference(database, orderId)) ?? reserveReference(database, orderId);
}

async function createCheckout({ database, settings }, { orderId, amountMinor }) {
  const details = {
    ...settings.bankAccount,
    amount: formatDecimalAmount(amountMinor, SEPA_CURRENCY),
    reference: await reserveReference(database, orderId),
  };
  return { bankTransfer: { ...details, qrCodeText: buildEpcQrCodeText(details) } };
}

async function createRefund({ database }, { transferId, paymentRef, amountMinor }) {
  const entry = isUuid(paymentRef) && (await selectPaymentEntry(database, paymentRef));
  if (!entry) {
    return { status: 'failed' };
  }
  const refund = { id: transferId, walletTransferId: transferId, type: 'refund', amountMinor };
  await queueRepayment(database, entry, refund);
  return { status: 'pending' };
}

async function createPayout({ database }, { transferId, accountRef, amountMinor, currency }) {
  const recipient = await queries.selectRecipient(database, accountRef);
  if (!recipient || currency !== SEPA_CURRENCY) {
    return { status: 'failed' };
  }
  const payout = { id: transferId, walletTransferId: transferId, type: 'payout', amountMinor };
  await queueBankTransfer(database, { ...payout, ...recipient });
  return { status: 'pending' };
}

function validatePayoutAccount({ holderName, accountNumber }) {
  parseIban(accountNumber);
  const letters = holderName.match(/\p{Letter}/gu);
  if (!letters?.every((letter) => /\p{Script=Latin}/u.test(letter))) {
    throw new UnprocessableError('invalid_holder_name', 'holderName is not in Latin script');
  }
}

async function createPayoutAccount(
  { database },
  { accountRef, userId, holderName, accountNumber }
) {
  const recipient = { userId, recipientName: holderName, recipientIban: parseIban(accountNumber) };
  await database.runTransaction(async (transaction) => {
    await deleteUnsentVerifications(transaction, userId);
    await queries.insertAccount(transaction, { ...recipient, accountRef });
    const verification = { id: accountRef, type: 'verification', amountMinor: 1 };
    await queueBankTransfer(transaction, { ...verification, ...recipient });
  });
  return {
    maskedNumber: maskIban(recipient.recipientIban),
    verificationInstructions: VERIFICATION_INSTRUCTIONS,
  };
}

/**
 * SEPA transfers to and from the operator's account. Its records are the bank_* tables. Refunds
 * and payouts stay pending until a statement import calls recordTransferOutcome.
 *
 * @returns {import('../../adapters/paymentProvider.js').PaymentProvider}
 */
export function createBankTransferProvider(context) {
  const { database, settings } = context;
  return {
    paymentMethod: 'bank_transfer',
    currencies: [SEPA_CURRENCY],
    reservationMinutes: RESERVATION_MINUTES,
    createCheckout: (request) => createCheckout(context, request),
    getPayment: async (paymentRef) =>
      isUuid(paymentRef) ? queries.selectPayment(database, paymentRef) : undefined,
    listPayments: (orderId) => queries.selectOrderPayments(database, orderId),
    createRefund: (request) => createRefund(context, request),
    createPayout: (request) => createPayout(context, request),
    validatePayoutAccount,
    createPayoutAccount: (request) => createPayoutAccount(context, request),
    verifyPayoutAccount: async ({ accountRef, code }) =>
      areSecretsEqual(code, deriveVerificationCode(settings, accountRef)),
  };
}
