import { subHours } from 'date-fns/subHours';
import { requirePaymentProvider } from '../../adapters/paymentProvider.js';
import { addJob } from '../../database/jobs.js';
import { UnprocessableError } from '../../http/errors.js';
import { notifyUsers } from '../notifications/service.js';
import { canFulfilOrder } from './eligibility.js';
import { fulfilOrder } from './fulfilment.js';
import { getOrder, runWithOrderLock, saveOrderChanges } from './orderState.js';
import { selectPayableOrders } from './queries.js';
import { returnPayment } from './refunds.js';
import { getOwnOrder } from './service.js';

// How long after its reservation ends the provider is still asked about an order.
const POLLING_WINDOW_HOURS = 2;

function isPaymentForOrder(payment, order) {
  return (
    payment.orderId === order.id &&
    payment.amountMinor === order.amountMinor &&
    payment.currency === order.currency
  );
}

async function fetchPayment(context, paymentRef) {
  const payment = await requirePaymentProvider(context).getPayment(paymentRef);
  if (!payment || payment.status === 'failed') {
    const detail = 'The provider has no successful or pending payment with this paymentRef';
    throw new UnprocessableError('payment_not_confirmed', detail);
  }
  return payment;
}

/** A transfer arrives days after the checkout, when the buyer is no longer looking at the order. */
async function notifyOfArrival(transaction, { id, buyerId, title, paymentMethod }) {
  if (paymentMethod === 'bank_transfer') {
    const text = `Your payment arrived. “${title}” is yours.`;
    await notifyUsers(transaction, { userIds: [buyerId], text, linkPath: `/orders/${id}` });
  }
}

async function applyPayment(transaction, state) {
  const { order, paymentRef } = state;
  if (order.paymentRef === paymentRef) {
    return order;
  }
  if (order.paymentRef) {
    await returnPayment(transaction, { order, paymentRef, reason: 'You paid for it twice.' });
    return order;
  }
  if (await canFulfilOrder(transaction, state)) {
    await notifyOfArrival(transaction, order);
    return fulfilOrder(transaction, state);
  }
  const reason = 'It was no longer available when your payment arrived.';
  await returnPayment(transaction, { order, paymentRef, reason });
  return saveOrderChanges(transaction, order.id, { status: 'refunded', paymentRef });
}

/**
 * The one path by which money reaches an order. It trusts only the provider's record of
 * `paymentRef`, and repeating it changes nothing. Returns the order.
 */
export async function confirmPayment(context, { orderId, paymentRef }) {
  const order = await getOrder(context.database, orderId);
  const payment = await fetchPayment(context, paymentRef);
  if (!isPaymentForOrder(payment, order)) {
    const detail = `The payment differs from orderId=${orderId} in order, amount or currency`;
    throw new UnprocessableError('payment_mismatch', detail);
  }
  if (payment.status === 'pending') {
    return order;
  }
  return runWithOrderLock(context, orderId, (transaction, state) =>
    applyPayment(transaction, { ...state, paymentRef: payment.paymentRef })
  );
}

export async function confirmOwnOrder(context, { userId, orderId, paymentRef }) {
  await getOwnOrder(context, { userId, orderId });
  return confirmPayment(context, { orderId, paymentRef });
}

/** Confirms the order of a payment that `Billing.restore()` returned. */
export async function restorePurchase(context, { userId, paymentRef }) {
  const { orderId } = await fetchPayment(context, paymentRef);
  return confirmOwnOrder(context, { userId, orderId, paymentRef });
}

/** Confirms every payment that the provider has for an order, and returns the order. */
export async function syncOrderPayments(context, { orderId }) {
  let order = await getOrder(context.database, orderId);
  for (const payment of await requirePaymentProvider(context).listPayments(order.id)) {
    const { status, paymentRef } = payment;
    if (status === 'paid' && paymentRef !== order.paymentRef && isPaymentForOrder(payment, order)) {
      order = await confirmPayment(context, { orderId, paymentRef });
    }
  }
  return order;
}

export function queuePaymentSync(executor, orderId) {
  return addJob(executor, 'syncOrderPayments', { orderId }, { jobKey: `payments:${orderId}` });
}

/** Finds the payments that no app or browser reported. */
export async function pollRecentOrders({ database, clock }) {
  const cutoffTime = subHours(clock.getCurrentTime(), POLLING_WINDOW_HOURS);
  for (const { id } of await selectPayableOrders(database, cutoffTime)) {
    await queuePaymentSync(database, id);
  }
}
