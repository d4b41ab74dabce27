import { randomInt, randomUUID } from 'node:crypto';
import path from 'node:path';
import { maskIban, parseIban } from '../../src/formats/sepa/identifiers.js';
import { NotFoundError } from '../../src/http/errors.js';
import { createRecordStore } from './recordStore.js';

/**
 * A card provider that moves no money and keeps its own records. The methods after the interface's
 * do what a buyer or a bank would do at a real provider.
 *
 * @returns {import('../../src/adapters/paymentProvider.js').PaymentProvider}
 */
export function createFakePaymentProvider({ storageDirectory, publicUrl }) {
  const { readRecord, writeRecord } = createRecordStore(
    path.join(storageDirectory, 'test-payments')
  );
  const readList = (key) => readRecord(key) ?? [];
  const prependRecord = (key, record) => writeRecord(key, [record, ...readList(key)]);

  async function createTransfer(request) {
    const key = `transfer:${request.transferId}`;
    return readRecord(key) ?? writeRecord(key, { ...request, status: 'settled' });
  }

  function getCheckout(orderId) {
    const checkout = readRecord(`checkout:${orderId}`);
    if (!checkout) {
      throw new NotFoundError('The test provider has no checkout for this orderId');
    }
    return checkout;
  }

  return {
    paymentMethod: 'card',
    currencies: ['EUR', 'GBP', 'USD', 'CHF', 'SEK', 'JPY'],
    reservationMinutes: 15,

    async createCheckout(request) {
      writeRecord(`checkout:${request.orderId}`, request);
      return { url: `/dev/checkout/${request.orderId}` };
    },
    getPayment: async (paymentRef) => readRecord(`payment:${paymentRef}`),
    listPayments: async (orderId) => readList(`payments:${orderId}`),
    createRefund: createTransfer,
    createPayout: createTransfer,

    validatePayoutAccount({ accountNumber }) {
      parseIban(accountNumber);
    },
    async createPayoutAccount({ accountRef, holderName, accountNumber }) {
      const code = String(randomInt(100_000, 1_000_000));
      prependRecord('verifications', { accountRef, holderName, code });
      return {
        maskedNumber: maskIban(parseIban(accountNumber)),
        verificationInstructions: `This is a test bank. Your code is at ${publicUrl}/dev/bank`,
      };
    },
    verifyPayoutAccount: async ({ accountRef, code }) =>
      readList('verifications').some(
        (item) => item.accountRef === accountRef && item.code === code
      ),

    getCheckout,
    listVerifications: () => readList('verifications'),
    /** @param {object} [overrides] Such as `status`, or an `amountMinor` that is not the order's. */
    recordPayment(orderId, overrides) {
      const { amountMinor, currency } = getCheckout(orderId);
      const paymentRef = `test_${randomUUID()}`;
      const payment = { paymentRef, orderId, amountMinor, currency, status: 'paid', ...overrides };
      prependRecord(`payments:${orderId}`, payment);
      return writeRecord(`payment:${paymentRef}`, payment);
    },
  };
}
