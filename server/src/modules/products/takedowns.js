import { NotFoundError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import * as queries from './queries.js';

/** Hides a launch page and stops its sales. Buyers keep what they have. Null restores the page. */
export async function setProductTakedown(executor, { ownerId, slug, takenDownAt }) {
  const product = await queries.updateTakedown(executor, { ownerId, slug, takenDownAt });
  if (!product) {
    throw new NotFoundError(`ownerId=${ownerId} has no product with slug=${slug}`);
  }
  publishChange(executor, { userIds: [ownerId], resource: 'products', id: product.id });
  return product;
}
