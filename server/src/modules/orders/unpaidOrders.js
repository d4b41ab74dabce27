import { queueMail } from '../mail/service.js';
import { runWithProductLock } from '../products/availability.js';
import { publishOrderChange } from './orderState.js';
import { queuePaymentSync } from './payments.js';
import { markExpiredOrdersFailed, markPendingOrdersFailed } from './queries.js';

/** A buyer who was mailed transfer instructions could otherwise still follow them. */
async function announceFailure(transaction, order, text) {
  publishOrderChange(transaction, order);
  if (order.checkout?.bankTransfer) {
    const subject = `Your order for “${order.title}” has ended`;
    await queueMail(transaction, { userId: order.buyerId, subject, text });
  }
}

/** Each expired order gets one more check, which is retried until the provider answers. */
export function expireOrders({ database, clock }) {
  const text =
    'No payment arrived in time, so your order is no longer held. If your transfer is already ' +
    'on its way, you’ll get your order while it’s still available, or else your money back.';
  return database.runTransaction(async (transaction) => {
    for (const order of await markExpiredOrdersFailed(transaction, clock.getCurrentTime())) {
      await announceFailure(transaction, order, text);
      await queuePaymentSync(transaction, order.id);
    }
  });
}

/** Ends the unpaid orders of a product that was cancelled or deleted, or only that of `buyerId`. */
export function failPendingOrders(context, { productId, buyerId }) {
  const text =
    'It’s no longer available, so don’t send the transfer. If you already have, you’ll get your money back.';
  return runWithProductLock(context, productId, async (transaction) => {
    for (const order of await markPendingOrdersFailed(transaction, { productId, buyerId })) {
      await announceFailure(transaction, order, text);
    }
  });
}
