import { NotFoundError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { runWithProductLock } from '../products/availability.js';
import { lockUser } from '../users/service.js';
import * as queries from './queries.js';

export async function getOrder(executor, orderId) {
  const order = await queries.selectOrder(executor, orderId);
  if (!order) {
    throw new NotFoundError(`orderId=${orderId} does not exist`);
  }
  return order;
}

/**
 * Runs `callback(transaction, { order, product, currentTime })`. `product` is undefined for a pack.
 * Every transaction locks the product, or for a pack the buyer, before the order, so none deadlocks.
 */
export async function runWithOrderLock(context, orderId, callback) {
  const { database, clock } = context;
  const { packId, productId, buyerId } = await getOrder(database, orderId);
  const runCallback = async (transaction, state) =>
    callback(transaction, { ...state, order: await queries.lockOrder(transaction, orderId) });
  if (!packId) {
    return runWithProductLock(context, productId, runCallback);
  }
  return database.runTransaction(async (transaction) => {
    await lockUser(transaction, buyerId);
    return runCallback(transaction, { currentTime: clock.getCurrentTime() });
  });
}

export function publishOrderChange(executor, { buyerId, sellerId, productId }) {
  publishChange(executor, { userIds: [buyerId], resource: 'library' });
  if (sellerId) {
    publishChange(executor, { userIds: [sellerId], resource: 'products', id: productId });
  }
}

export async function saveOrderChanges(executor, orderId, changes) {
  const order = await queries.updateOrder(executor, orderId, changes);
  publishOrderChange(executor, order);
  return order;
}

export function hasActiveReservation(order, currentTime) {
  return order?.status === 'pending' && order.expiresAt > currentTime;
}
