import { ConflictError, NotFoundError } from '../../http/errors.js';
import * as queries from './queries.js';

export { addToSoldCount, buildSeatReservationCondition } from './queries.js';

function getAvailability({ cancelledAt, status, type, date, seatsLeft }, currentTime) {
  if (cancelledAt) {
    return 'cancelled';
  }
  if (status !== 'live') {
    return status;
  }
  // A preorder stays on sale after its date, as a release.
  if (type !== 'preorder' && date <= currentTime) {
    return 'ended';
  }
  return seatsLeft === 0 ? 'sold_out' : 'available';
}

/** Adds `seatsLeft`, which is null without a limit, `hasDatePassed` and `availability`. */
export function addAvailability(product, currentTime) {
  const { seats, soldCount, reservedCount, date } = product;
  const seatsLeft = seats === null ? null : Math.max(seats - soldCount - reservedCount, 0);
  const availability = getAvailability({ ...product, seatsLeft }, currentTime);
  return { ...product, seatsLeft, availability, hasDatePassed: date <= currentTime };
}

export async function getProduct(executor, { productId, currentTime }) {
  const product = await queries.selectProduct(executor, { productId, currentTime });
  if (!product) {
    throw new NotFoundError(`productId=${productId} does not exist`);
  }
  return addAvailability(product, currentTime);
}

/**
 * Runs `callback(transaction, { product, currentTime })` under the product's row lock, which
 * serializes everything that takes or frees a seat. The time is read after the lock is granted, so
 * a reservation that one transaction saw as expired is expired for the next one too.
 */
export function runWithProductLock({ database, clock }, productId, callback) {
  return database.runTransaction(async (transaction) => {
    await queries.lockProductRow(transaction, productId);
    const currentTime = clock.getCurrentTime();
    const product = await getProduct(transaction, { productId, currentTime });
    return callback(transaction, { product, currentTime });
  });
}

export function isOnSale({ availability }) {
  return ['available', 'sold_out'].includes(availability);
}

export function hasFreeSeats({ seatsLeft }, quantity) {
  return seatsLeft === null || seatsLeft >= quantity;
}

export function assertFreeSeats(product, quantity) {
  if (!hasFreeSeats(product, quantity)) {
    const { id, seatsLeft } = product;
    throw new ConflictError('sold_out', `productId=${id} has seatsLeft=${seatsLeft}`, {
      seatsLeft,
    });
  }
}

export function assertNotCancelled({ id, cancelledAt }) {
  if (cancelledAt) {
    throw new ConflictError('launch_cancelled', `productId=${id} is cancelled`);
  }
}

export function assertProductType({ id, type }, expectedTypes) {
  if (!expectedTypes.includes(type)) {
    const detail = `productId=${id} has type=${type}, expected ${expectedTypes.join(' or ')}`;
    throw new ConflictError('wrong_product_type', detail);
  }
}
