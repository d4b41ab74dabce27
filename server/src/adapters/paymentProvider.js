import { UnavailableError } from '../http/errors.js';

/**
 * Moves real money. Every `create` method is idempotent: a second call with the same id creates
 * nothing and returns the current state. A method rejects when the provider cannot be reached.
 *
 * @typedef {object} PaymentProvider
 * @property {'card' | 'bank_transfer'} paymentMethod The app pays `card` through Billing.
 * @property {string[]} currencies The ISO 4217 codes that a seller can choose from.
 * @property {number} reservationMinutes How long a pending order reserves its seats.
 * @property {(request: CheckoutRequest) => Promise<Checkout>} createCheckout The result is
 *   stored as the order's `checkout`. A web buyer is redirected to `url`, if there is one.
 * @property {(paymentRef: string) => Promise<Payment | undefined>} getPayment
 * @property {(orderId: string) => Promise<Payment[]>} listPayments
 * @property {(request: TransferRequest & { paymentRef: string }) => Promise<TransferState>} createRefund
 * @property {(request: TransferRequest & { accountRef: string }) => Promise<TransferState>} createPayout
 * @property {(account: AccountDetails) => void} validatePayoutAccount Throws
 *   `invalid_account_number` or `invalid_holder_name` for an account that it cannot pay to.
 * @property {(request: PayoutAccountRequest) => Promise<PayoutAccountState>} createPayoutAccount
 *   Starts the verification.
 * @property {(request: { accountRef: string, code: string }) => Promise<boolean>} verifyPayoutAccount
 *
 * @typedef {{ amountMinor: number, currency: string }} Money
 * @typedef {Money & { orderId: string, title: string, returnUrl: string }} CheckoutRequest
 * @typedef {{ url?: string, bankTransfer?: object }} Checkout
 * @typedef {Money & { paymentRef: string, orderId: string, status: 'pending' | 'paid' | 'failed' }} Payment
 * @typedef {Money & { transferId: string }} TransferRequest
 * @typedef {{ status: 'pending' | 'settled' | 'failed' }} TransferState
 * @typedef {{ holderName: string, accountNumber: string }} AccountDetails
 * @typedef {AccountDetails & { accountRef: string, userId: string }} PayoutAccountRequest
 * @typedef {{ maskedNumber: string, verificationInstructions: string }} PayoutAccountState
 */

/** @returns {PaymentProvider} */
export function requirePaymentProvider({ paymentProvider }) {
  if (!paymentProvider) {
    throw new UnavailableError('payments_unavailable', 'No payment provider is configured');
  }
  return paymentProvider;
}
