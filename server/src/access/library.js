import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

/** Builds a condition on `ownerships`, `products` and `product_files`: the buyer has the file. */
export function buildUnlockedFileCondition(currentTime) {
  return sql`(
    products.date <= ${currentTime}
    AND (product_files.removed_at IS NULL OR product_files.removed_at >= ownerships.acquired_at)
  )`;
}

export async function assertOwnsPurchase(executor, { userId, productId }) {
  const product = await executor.queryRow(sql`
    SELECT (
      SELECT 'view' FROM ownerships WHERE product_id = products.id AND user_id = ${userId}
    ) AS permission
    FROM products WHERE id = ${productId}
  `);
  assertPermission(product, 'view', `productId=${productId}`);
}

export async function assertCanReadPurchasedFile(executor, { userId, productFileId, currentTime }) {
  const file = await executor.queryRow(sql`
    SELECT (
      SELECT 'view' FROM ownerships
      WHERE ownerships.product_id = products.id AND user_id = ${userId}
        AND ${buildUnlockedFileCondition(currentTime)}
    ) AS permission
    FROM product_files JOIN products ON products.id = product_files.product_id
    WHERE product_files.id = ${productFileId} AND stored_object_id IS NOT NULL
  `);
  assertPermission(file, 'view', `productFileId=${productFileId}`);
}
