import sql from 'sql-template-tag';
import { ForbiddenError, NotFoundError } from '../http/errors.js';
import { assertPermission } from './permissions.js';

/** A condition on `products`: anyone may see the launch page. */
export const IS_PUBLIC_PRODUCT = sql`(
  products.status <> 'draft' AND products.deleted_at IS NULL AND products.taken_down_at IS NULL
)`;

/** Builds a condition on `products` that `userId` manages it. */
export function buildManagedProductCondition(userId) {
  return sql`(products.owner_id = ${userId} AND products.deleted_at IS NULL)`;
}

/** Only the seller sees a product's figures, buyers and applications, and changes it. */
export async function assertCanManageProduct(executor, { userId, productId }) {
  const product = await executor.queryRow(sql`
    SELECT CASE WHEN owner_id = ${userId} THEN 'owner' END AS permission
    FROM products WHERE id = ${productId} AND deleted_at IS NULL
  `);
  assertPermission(product, 'owner', `productId=${productId}`);
}

/** Anyone but its seller may buy, or apply to, a published product. */
export function assertCanBuyProduct({ userId, product }) {
  if (!product.isPublic) {
    throw new NotFoundError(`productId=${product.id} is not published`);
  }
  if (product.ownerId === userId) {
    throw new ForbiddenError(`userId=${userId} is the seller of productId=${product.id}`);
  }
}

/** A seller publishes and sells only their own files, never ones that are shared with them. */
export async function assertCanPublishFiles(executor, { userId, fileIds }) {
  const files = await executor.queryRows(sql`
    SELECT id, CASE WHEN owner_id = ${userId} THEN 'owner' END AS permission
    FROM files WHERE id = ANY(${fileIds})
  `);
  for (const fileId of fileIds) {
    const file = files.find(({ id }) => id === fileId);
    assertPermission(file, 'owner', `fileId=${fileId}`);
  }
}

/** The pictures and previews of an unpublished page are for its seller and its buyers. */
export async function assertCanViewProductMedia(executor, { userId = null, productId }) {
  const product = await executor.queryRow(sql`
    SELECT CASE
      WHEN ${IS_PUBLIC_PRODUCT} OR owner_id = ${userId}
        OR EXISTS (SELECT FROM ownerships WHERE product_id = products.id AND user_id = ${userId})
      THEN 'view' END AS permission
    FROM products WHERE id = ${productId}
  `);
  assertPermission(product, 'view', `productId=${productId}`);
}
