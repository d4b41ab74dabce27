import { ForbiddenError } from '../http/errors.js';

export function assertIsBuyer({ userId, order }) {
  if (order.buyerId !== userId) {
    throw new ForbiddenError(`userId=${userId} is not the buyer of orderId=${order.id}`);
  }
}

export function assertIsSeller({ userId, order }) {
  if (order.sellerId !== userId) {
    throw new ForbiddenError(`userId=${userId} is not the seller of orderId=${order.id}`);
  }
}
