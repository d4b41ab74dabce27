import { AppError, isPermanentError } from '../utils/errors';

/**
 * The store or card vendor on this device. `services.billing` is null when there is none.
 *
 * @typedef {object} Billing
 * @property {(productId: string) => Promise<BillingResult>} purchase Pays the user's pending order
 *   for a product or a pack.
 * @property {() => Promise<BillingResult>} restore Returns the user's latest payment, or the status
 *   `cancelled` when there is none.
 *
 * @typedef {{ status: 'paid' | 'failed' | 'cancelled', paymentRef?: string }} BillingResult
 */

function assertBillingExists(billing) {
  if (!billing) {
    throw new AppError({ code: 'payments_unavailable', detail: 'services.billing is null' });
  }
}

async function reportPayment(api, { orderId, paymentRef }) {
  try {
    const params = { path: { id: orderId } };
    return await api.post('/orders/{id}/confirm', { params, body: { paymentRef } });
  } catch (cause) {
    const problem = { code: 'payment_unreported', detail: `Confirming orderId=${orderId} failed` };
    throw isPermanentError(cause) ? cause : new AppError(problem, { cause });
  }
}

/**
 * Orders, pays and confirms. Resolves to the order, which is `failed` when the user cancels, and
 * `pending` when they are to pay it at their bank.
 */
export async function purchaseProduct({ api, billing }, orderFields) {
  const order = await api.post('/orders', { body: orderFields });
  if (order.paymentMethod === 'bank_transfer') {
    return order;
  }
  assertBillingExists(billing);
  const { id: orderId, productId } = order;
  const { status, paymentRef } = await billing.purchase(productId);
  if (status === 'paid') {
    return reportPayment(api, { orderId, paymentRef });
  }
  if (status === 'failed') {
    // The order stays open, so the seats are still there for another attempt.
    throw new AppError({ code: 'payment_failed', detail: `Billing failed for orderId=${orderId}` });
  }
  return api.post('/orders/{id}/cancel', { params: { path: { id: orderId } } });
}

/** Resolves to the order of the latest payment on this device, or to null when there is none. */
export async function restoreLatestPurchase({ api, billing }) {
  assertBillingExists(billing);
  const { status, paymentRef } = await billing.restore();
  return status === 'paid' ? api.post('/orders/restore', { body: { paymentRef } }) : null;
}
