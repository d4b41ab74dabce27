import sql from 'sql-template-tag';
import { buildUnlockedFileCondition } from '../../access/library.js';
import { IS_PUBLIC_PRODUCT } from '../../access/products.js';
import { queryList } from '../../http/pagination.js';

// Tickets are part of the list, so that one cached response shows every QR code offline.
function buildItemSelection(userId) {
  return sql`
    SELECT product_id AS id, product_id, acquired_at, type, is_event, title, slug, date, time_zone,
      venue, cover_file_id, ${IS_PUBLIC_PRODUCT} AS is_public, users.summary AS seller,
      (
        SELECT coalesce(json_agg(
          json_build_object('id', tickets.id, 'checkedInAt', checked_in_at)
          ORDER BY tickets.created_at, number
        ), '[]')
        FROM orders JOIN tickets ON order_id = orders.id
        WHERE buyer_id = ownerships.user_id AND orders.product_id = products.id
          AND orders.status = 'paid'
      ) AS tickets
    FROM ownerships
    JOIN products ON products.id = product_id
    JOIN users ON users.id = owner_id
    WHERE user_id = ${userId}
  `;
}

export function selectItems(executor, { userId, cursor, limit }) {
  const options = { sortColumn: 'acquired_at', cursor, limit };
  return queryList(executor, buildItemSelection(userId), options);
}

export function selectItem(executor, { userId, productId }) {
  return executor.queryRow(sql`${buildItemSelection(userId)} AND product_id = ${productId}`);
}

export function selectUnlockedFiles(executor, { userId, productId, currentTime }) {
  return executor.queryRows(sql`
    SELECT product_files.id, name, size_bytes, media_type, duration_ms, peaks, aspect_ratio,
      variants
    FROM ownerships
    JOIN product_files USING (product_id)
    JOIN products ON products.id = product_id
    JOIN stored_objects ON stored_objects.id = stored_object_id
    WHERE user_id = ${userId} AND product_id = ${productId}
      AND ${buildUnlockedFileCondition(currentTime)}
    ORDER BY product_files.created_at
  `);
}

export function selectPurchasedFile(executor, productFileId) {
  return executor.queryRow(sql`
    SELECT name AS file_name, stored_object_id FROM product_files WHERE id = ${productFileId}
  `);
}

export async function hasOwnership(executor, { userId, productId }) {
  const rowCount = await executor.execute(sql`
    SELECT FROM ownerships WHERE user_id = ${userId} AND product_id = ${productId}
  `);
  return rowCount === 1;
}

export async function selectBuyerIds(executor, productId) {
  const rows = await executor.queryRows(sql`
    SELECT user_id FROM ownerships WHERE product_id = ${productId}
  `);
  return rows.map((row) => row.userId);
}

export async function grantOwnership(executor, { userId, productId, currentTime }) {
  await executor.execute(sql`
    INSERT INTO ownerships (user_id, product_id, acquired_at)
    VALUES (${userId}, ${productId}, ${currentTime})
    ON CONFLICT DO NOTHING
  `);
}

/** Does nothing while the user has another paid order for the product. */
export async function revokeOwnership(executor, { userId, productId }) {
  await executor.execute(sql`
    DELETE FROM ownerships
    WHERE user_id = ${userId} AND product_id = ${productId} AND NOT EXISTS (
      SELECT FROM orders WHERE buyer_id = ${userId} AND product_id = ${productId} AND status = 'paid'
    )
  `);
}
