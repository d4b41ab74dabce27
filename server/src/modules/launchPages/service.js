import { findApplication } from '../applications/service.js';
import { hasOwnership } from '../library/service.js';
import { findTransferOrderId } from '../orders/service.js';
import { getProductBySlug, listLiveProducts } from '../products/catalogue.js';

const OTHER_PRODUCT_COUNT = 3;

/** Returns a launch page as `userId` sees it. `userId` is undefined for an anonymous visitor. */
export async function getLaunchPage(context, { userId = null, handle, slug }) {
  const { database, clock } = context;
  const product = await getProductBySlug(context, { userId, handle, slug });
  const visit = { userId, productId: product.id, currentTime: clock.getCurrentTime() };
  const [isOwned, application = null, transferOrderId, { items }] = await Promise.all([
    hasOwnership(database, visit),
    findApplication(database, visit),
    userId && findTransferOrderId(database, visit),
    listLiveProducts(context, { sellerId: product.ownerId, limit: OTHER_PRODUCT_COUNT + 1 }),
  ]);
  const otherProducts = items.filter(({ id }) => id !== product.id).slice(0, OTHER_PRODUCT_COUNT);
  return {
    ...product,
    isSeller: product.ownerId === userId,
    isOwned,
    application,
    transferOrderId,
    otherProducts,
  };
}
