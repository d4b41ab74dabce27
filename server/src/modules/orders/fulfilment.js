import { addJob } from '../../database/jobs.js';
import { formatMoney } from '../../formats/money.js';
import { markApplicationPaid } from '../applications/service.js';
import { grantOwnership } from '../library/service.js';
import { openApprovedConversation } from '../messages/service.js';
import { notifyUsers } from '../notifications/service.js';
import { grantPack } from '../packs/service.js';
import { addToSoldCount } from '../products/availability.js';
import { retainProductFiles } from '../products/preorders.js';
import { issueTickets } from '../tickets/service.js';
import { getAccount } from '../users/service.js';
import { addWalletEntry } from '../wallet/service.js';
import { saveOrderChanges } from './orderState.js';

async function deliverProduct(transaction, { order, product, currentTime }) {
  const ownership = { userId: order.buyerId, productId: product.id, currentTime };
  await addToSoldCount(transaction, order);
  await grantOwnership(transaction, ownership);
  if (product.isEvent) {
    await issueTickets(transaction, order);
  }
  if (product.type === 'camp') {
    await markApplicationPaid(transaction, ownership);
  }
  if (product.type === 'service') {
    await openApprovedConversation(transaction, {
      userId: order.buyerId,
      otherUserId: product.ownerId,
    });
  }
  if (product.type === 'preorder') {
    await retainProductFiles(transaction, { productId: product.id });
  }
}

async function creditSeller(transaction, { order, currentTime }) {
  const { id: orderId, sellerId, buyerId, title, amountMinor, currency } = order;
  const entry = { userId: sellerId, type: 'sale', amountMinor, orderId, currentTime };
  await addWalletEntry(transaction, entry);
  const buyer = await getAccount(transaction, buyerId);
  await notifyUsers(transaction, {
    userIds: [sellerId],
    actorId: buyerId,
    text: `${buyer.displayName} paid ${formatMoney(amountMinor, currency)} for “${title}”`,
    linkPath: `/launches/${order.productId}`,
  });
}

/** Marks a locked order paid, delivers what it is for and credits the seller in full. */
export async function fulfilOrder(transaction, { order, product, paymentRef, currentTime }) {
  if (order.packId) {
    await grantPack(transaction, { userId: order.buyerId, packId: order.packId });
  } else {
    await deliverProduct(transaction, { order, product, currentTime });
  }
  if (order.sellerId && order.amountMinor > 0) {
    await creditSeller(transaction, { order, currentTime });
  }
  await addJob(transaction, 'sendReceipt', { orderId: order.id });
  const changes = { status: 'paid', paymentRef, paidAt: currentTime };
  return saveOrderChanges(transaction, order.id, changes);
}
