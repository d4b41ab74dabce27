import { NotFoundError } from '../../http/errors.js';
import { addAvailability } from './availability.js';
import { addProductLinks } from './links.js';
import { getPageBlocks } from './pageMedia.js';
import * as queries from './queries.js';

/** Returns what buyers see of a product row: everything but the seller's figures. */
function convertToPublicProduct(context, row, { userId, currentTime }) {
  const {
    soldCount: _soldCount,
    reservedCount: _reservedCount,
    pendingApplicationCount: _pendingApplicationCount,
    ...product
  } = addAvailability(row, currentTime);
  return addProductLinks(context, product, userId);
}

/** Lists what a seller has on sale, soonest first. It is public, so it takes no `userId`. */
export async function listLiveProducts(context, { sellerId, cursor, limit }) {
  const currentTime = context.clock.getCurrentTime();
  const options = { sellerId, currentTime, cursor, limit };
  const list = await queries.selectLiveProducts(context.database, options);
  const items = list.items.map((row) => convertToPublicProduct(context, row, { currentTime }));
  return { ...list, items };
}

export function countLiveProducts({ database, clock }, sellerId) {
  return queries.selectLiveCount(database, { sellerId, currentTime: clock.getCurrentTime() });
}

/** Returns a product with its `blocks`. Only its seller gets a draft. */
export async function getProductBySlug(context, { userId, handle, slug }) {
  const currentTime = context.clock.getCurrentTime();
  const options = { userId, handle, slug, currentTime };
  const row = await queries.selectVisibleProduct(context.database, options);
  if (!row) {
    throw new NotFoundError('No published product has this handle and slug');
  }
  const product = convertToPublicProduct(context, row, { userId, currentTime });
  return { ...product, blocks: await getPageBlocks(context, { product, userId }) };
}
