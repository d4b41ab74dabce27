import { addMinutes } from 'date-fns/addMinutes';
import { min as getEarliestDate } from 'date-fns/min';
import { assertIsBuyer } from '../../access/orders.js';
import { assertCanBuyProduct, assertCanManageProduct } from '../../access/products.js';
import { requirePaymentProvider } from '../../adapters/paymentProvider.js';
import { addJob } from '../../database/jobs.js';
import { isUuid } from '../../formats/uuids.js';
import { ConflictError, NotFoundError, UnprocessableError } from '../../http/errors.js';
import { findPack } from '../packs/service.js';
import { runWithProductLock } from '../products/availability.js';
import { lockUser } from '../users/service.js';
import { assertCanOrder } from './eligibility.js';
import {
  getOrder,
  hasActiveReservation,
  publishOrderChange,
  runWithOrderLock,
  saveOrderChanges,
} from './orderState.js';
import * as queries from './queries.js';

export { findTransferOrderId } from './queries.js';

/** @param {object} item A product or a pack. */
function buildOrder(item, { provider, userId, quantity, expectedAmountMinor, currentTime }) {
  if (!provider.currencies.includes(item.currency)) {
    const detail = `The payment provider does not support currency=${item.currency}`;
    throw new UnprocessableError('currency_unsupported', detail);
  }
  const amountMinor = item.priceMinor * quantity;
  if (expectedAmountMinor !== undefined && expectedAmountMinor !== amountMinor) {
    const detail = `expectedAmountMinor=${expectedAmountMinor} differs from amountMinor=${amountMinor}`;
    throw new ConflictError('price_changed', detail);
  }
  const reservationEnd = addMinutes(currentTime, provider.reservationMinutes);
  return {
    productId: item.id,
    buyerId: userId,
    sellerId: item.ownerId,
    title: item.title,
    quantity,
    amountMinor,
    currency: item.currency,
    paymentMethod: provider.paymentMethod,
    createdAt: currentTime,
    expiresAt: item.isEvent ? getEarliestDate([reservationEnd, item.date]) : reservationEnd,
  };
}

/** A buyer has one open order for an item. A request on other terms replaces it. */
async function openOrder(transaction, { order, pendingOrder }) {
  const isReusable =
    hasActiveReservation(pendingOrder, order.createdAt) &&
    pendingOrder.paymentMethod === order.paymentMethod &&
    pendingOrder.quantity === order.quantity &&
    pendingOrder.amountMinor === order.amountMinor;
  if (isReusable) {
    return pendingOrder;
  }
  if (pendingOrder) {
    await queries.updateOrder(transaction, pendingOrder.id, { status: 'failed' });
  }
  publishOrderChange(transaction, order);
  return queries.insertOrder(transaction, order);
}

function openPackOrder({ database, clock }, request) {
  const pack = findPack(request.productId);
  if (!pack || request.quantity !== 1) {
    throw new NotFoundError(`No pack has this productId with quantity=${request.quantity}`);
  }
  return database.runTransaction(async (transaction) => {
    await lockUser(transaction, request.userId);
    const order = buildOrder(pack, { ...request, currentTime: clock.getCurrentTime() });
    const pendingOrder = await queries.lockPendingOrder(transaction, order);
    return openOrder(transaction, { order: { ...order, packId: pack.id }, pendingOrder });
  });
}

function openProductOrder(context, request) {
  const { userId, productId } = request;
  return runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    assertCanBuyProduct({ userId, product });
    const order = buildOrder(product, { ...request, currentTime });
    const pendingOrder = await queries.lockPendingOrder(transaction, order);
    const ownReservedCount = hasActiveReservation(pendingOrder, currentTime)
      ? pendingOrder.quantity
      : 0;
    await assertCanOrder(transaction, { ...request, product, ownReservedCount, currentTime });
    return openOrder(transaction, { order, pendingOrder });
  });
}

function saveCheckout({ database }, { orderId, checkout }) {
  return database.runTransaction(async (transaction) => {
    const order = await queries.lockOrder(transaction, orderId);
    if (checkout.bankTransfer && !order.checkout) {
      await addJob(transaction, 'sendTransferInstructions', { orderId });
    }
    return saveOrderChanges(transaction, orderId, { checkout });
  });
}

/** Reserves the seats and fixes the amount. `productId` may be the id of a pack. */
export async function createOrder(context, { productId, quantity = 1, ...options }) {
  const provider = requirePaymentProvider(context);
  const request = { ...options, provider, productId, quantity };
  const order = isUuid(productId)
    ? await openProductOrder(context, request)
    : await openPackOrder(context, request);

  // Called after the commit, so that a slow provider holds no lock. A retry reuses the order.
  const checkout = await provider.createCheckout({
    orderId: order.id,
    title: order.title,
    amountMinor: order.amountMinor,
    currency: order.currency,
    returnUrl: `${context.settings.publicUrl}/web/orders/${order.id}`,
  });
  return saveCheckout(context, { orderId: order.id, checkout });
}

export async function getOwnOrder({ database }, { userId, orderId }) {
  const order = await getOrder(database, orderId);
  assertIsBuyer({ userId, order });
  return order;
}

export function listPendingOrders({ database, clock }, options) {
  return queries.selectPendingOrders(database, { ...options, currentTime: clock.getCurrentTime() });
}

export async function listSales({ database }, options) {
  await assertCanManageProduct(database, options);
  return queries.selectSales(database, options);
}

/** Frees the seats of a pending order. Any other order is returned unchanged. */
export function cancelOrder(context, { userId, orderId }) {
  return runWithOrderLock(context, orderId, (transaction, { order }) => {
    assertIsBuyer({ userId, order });
    return order.status === 'pending'
      ? saveOrderChanges(transaction, orderId, { status: 'failed' })
      : order;
  });
}
