import { assertCanManageProduct } from '../../access/products.js';
import { ConflictError } from '../../http/errors.js';
import { findApplication } from '../applications/service.js';
import {
  assertFreeSeats,
  assertNotCancelled,
  assertProductType,
  runWithProductLock,
} from '../products/availability.js';
import { resolveInvitee } from '../users/service.js';
import { assertCanReceive } from './eligibility.js';
import { fulfilOrder } from './fulfilment.js';
import { insertOrder } from './queries.js';

async function assertCanInvite(transaction, { product, userId, quantity, currentTime }) {
  const productId = product.id;
  assertProductType(product, ['ticket', 'camp']);
  assertNotCancelled(product);
  if (!product.isPublic) {
    throw new ConflictError('launch_not_published', `productId=${productId} is a draft`);
  }
  await assertCanReceive(transaction, { product, userId, quantity });
  const application = await findApplication(transaction, { userId, productId, currentTime });
  if (!application?.hasReservedSeat) {
    assertFreeSeats(product, quantity);
  }
}

/** Gives free tickets to the person named by `userId` or `email`. They take seats like any other. */
export async function createComplimentaryOrder(context, options) {
  const { sellerId, productId, quantity = 1, ...invitee } = options;
  await assertCanManageProduct(context.database, { userId: sellerId, productId });
  const guest = await resolveInvitee(context, { ...invitee, inviterId: sellerId });

  return runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    await assertCanInvite(transaction, { product, userId: guest.id, quantity, currentTime });
    const order = await insertOrder(transaction, {
      productId,
      buyerId: guest.id,
      sellerId,
      title: product.title,
      quantity,
      amountMinor: 0,
      currency: product.currency,
      paymentMethod: 'complimentary',
      createdAt: currentTime,
      expiresAt: currentTime,
    });
    return fulfilOrder(transaction, { order, product, currentTime });
  });
}
