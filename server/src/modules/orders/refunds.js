import { assertIsSeller } from '../../access/orders.js';
import { formatMoney } from '../../formats/money.js';
import { ConflictError } from '../../http/errors.js';
import { deleteApplication } from '../applications/service.js';
import { revokeOwnership } from '../library/service.js';
import { queueMail } from '../mail/service.js';
import { notifyUsers } from '../notifications/service.js';
import { addToSoldCount } from '../products/availability.js';
import { queueTransfer } from '../transfers/service.js';
import { addWalletEntry } from '../wallet/service.js';
import { runWithOrderLock, saveOrderChanges } from './orderState.js';
import { selectPaidOrders } from './queries.js';

async function notifyBuyer(transaction, { buyerId }, { subject, text }) {
  await queueMail(transaction, { userId: buyerId, subject, text: `${subject}.\n\n${text}` });
  const linkPath = '/make?segment=library';
  await notifyUsers(transaction, { userIds: [buyerId], text: subject, linkPath });
}

/**
 * Sends one payment back to the buyer, once. It touches no wallet.
 *
 * @param {string} refund.reason A sentence for the buyer.
 */
export async function returnPayment(transaction, { order, paymentRef, reason }) {
  const { buyerId, title, amountMinor, currency } = order;
  const transfer = await queueTransfer(transaction, {
    type: 'refund',
    recipientId: buyerId,
    targetRef: paymentRef,
    amountMinor,
    currency,
  });
  if (transfer) {
    await notifyBuyer(transaction, order, {
      subject: `You’re getting ${formatMoney(amountMinor, currency)} back for “${title}”`,
      text: `${reason} The money goes back the way you paid, which can take a few days.`,
    });
  }
  return transfer;
}

/** The reverse of fulfilOrder, for a locked, paid order of a product. */
async function reverseOrder(transaction, { order, reason, currentTime }) {
  const { id: orderId, productId, buyerId, sellerId, amountMinor, paymentRef } = order;
  const refundedOrder = await saveOrderChanges(transaction, orderId, { status: 'refunded' });
  await addToSoldCount(transaction, { productId, quantity: -order.quantity });
  await revokeOwnership(transaction, { userId: buyerId, productId });
  await deleteApplication(transaction, { userId: buyerId, productId });
  if (amountMinor === 0) {
    const subject = `Your guest ticket for “${order.title}” is no longer valid`;
    await notifyBuyer(transaction, order, { subject, text: reason });
    return refundedOrder;
  }
  const transfer = await returnPayment(transaction, { order, paymentRef, reason });
  const entry = { userId: sellerId, type: 'refund', amountMinor: -amountMinor, currentTime };
  await addWalletEntry(transaction, { ...entry, orderId, transferId: transfer.id });
  return refundedOrder;
}

export function refundOrder(context, { userId, orderId }) {
  return runWithOrderLock(context, orderId, (transaction, { order, product, currentTime }) => {
    assertIsSeller({ userId, order });
    if (order.status === 'refunded') {
      return order;
    }
    if (order.status !== 'paid') {
      throw new ConflictError('order_not_paid', `orderId=${orderId} has status=${order.status}`);
    }
    const reason = `${product.seller.displayName} cancelled your order.`;
    return reverseOrder(transaction, { order, reason, currentTime });
  });
}

/** Refunds a cancelled product's orders. Each commits alone, so a retry continues the work. */
export async function refundProductOrders(context, { productId }) {
  for (const { id } of await selectPaidOrders(context.database, productId)) {
    await runWithOrderLock(context, id, async (transaction, { order, product, currentTime }) => {
      if (order.status === 'paid') {
        const reason = `“${product.title}” is cancelled.`;
        await reverseOrder(transaction, { order, reason, currentTime });
      }
    });
  }
}
