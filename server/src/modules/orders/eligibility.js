import { ConflictError, UnprocessableError } from '../../http/errors.js';
import { findApplication } from '../applications/service.js';
import { hasOwnership } from '../library/service.js';
import {
  assertFreeSeats,
  assertNotCancelled,
  hasFreeSeats,
  isOnSale,
} from '../products/availability.js';
import { findEmailAddress } from '../users/service.js';
import { hasActiveReservation } from './orderState.js';

export const MAX_TICKET_QUANTITY = 10;

/** A second copy of a preorder, or a second seat at a Camp, would give the buyer nothing. */
async function isRedundantPurchase(executor, { product, userId }) {
  return (
    ['preorder', 'camp'].includes(product.type) &&
    hasOwnership(executor, { userId, productId: product.id })
  );
}

export async function assertCanReceive(executor, { product, userId, quantity }) {
  const maxQuantity = product.type === 'ticket' ? MAX_TICKET_QUANTITY : 1;
  if (!Number.isInteger(quantity) || quantity < 1 || quantity > maxQuantity) {
    const detail = `quantity=${quantity} is not between 1 and ${maxQuantity}`;
    throw new UnprocessableError('invalid_quantity', detail);
  }
  if (await isRedundantPurchase(executor, { product, userId })) {
    throw new ConflictError('already_owned', `userId=${userId} owns productId=${product.id}`);
  }
}

/** @param {number} request.ownReservedCount The seats of the pending order that this one replaces. */
export async function assertCanOrder(executor, request) {
  const { product, userId, quantity, ownReservedCount, currentTime } = request;
  const { id: productId, availability, seatsLeft } = product;
  assertNotCancelled(product);
  await assertCanReceive(executor, request);
  if (product.type === 'camp') {
    const application = await findApplication(executor, { userId, productId, currentTime });
    if (!application?.paymentDueAt || application.paymentDueAt <= currentTime) {
      const detail = `userId=${userId} has no accepted application within its deadline`;
      throw new ConflictError('application_not_accepted', detail);
    }
    return;
  }
  if (!isOnSale(product)) {
    throw new ConflictError(
      'sales_closed',
      `productId=${productId} has availability=${availability}`
    );
  }
  if (seatsLeft !== null) {
    assertFreeSeats({ id: productId, seatsLeft: seatsLeft + ownReservedCount }, quantity);
  }
}

/** Decides whether a payment that has just arrived still gets what it was for. */
export async function canFulfilOrder(executor, { order, product, currentTime }) {
  const { buyerId: userId, productId, packId, quantity } = order;
  const isBuyerDeleted = !(await findEmailAddress(executor, userId));
  if (isBuyerDeleted) {
    return false;
  }
  if (packId) {
    return true;
  }
  // A reservation outlasts its event when the event is moved to an earlier date.
  const isUndeliverable =
    product.cancelledAt || !product.isPublic || (product.isEvent && product.hasDatePassed);
  if (isUndeliverable || (await isRedundantPurchase(executor, { product, userId }))) {
    return false;
  }
  const isStillAvailable = isOnSale(product) && hasFreeSeats(product, quantity);
  if (product.type !== 'camp') {
    return hasActiveReservation(order, currentTime) || isStillAvailable;
  }
  const application = await findApplication(executor, { userId, productId, currentTime });
  const wasAccepted = ['accepted', 'expired'].includes(application?.status);
  return wasAccepted && (application.hasReservedSeat || isStillAvailable);
}
