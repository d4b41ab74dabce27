import sql from 'sql-template-tag';
import { buildManagedProductCondition, IS_PUBLIC_PRODUCT } from '../../access/products.js';
import { buildAssignments } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';
import { buildHandleOwnerId } from '../users/service.js';

/**
 * Builds a condition that a row of `applications` reserves a seat. An order that was opened in time
 * keeps the seat past the deadline, for as long as its payment method needs.
 */
export function buildSeatReservationCondition(currentTime) {
  return sql`(applications.payment_due_at IS NOT NULL AND (
    applications.payment_due_at > ${currentTime} OR EXISTS (
      SELECT FROM orders
      WHERE orders.product_id = applications.product_id AND buyer_id = applications.user_id
        AND orders.status = 'pending' AND expires_at > ${currentTime}
    )
  ))`;
}

/** The seats that `visitorId` has reserved are still on offer to them, so they are not counted. */
function buildProductSelection(currentTime, visitorId = null) {
  return sql`
    SELECT products.id, owner_id, type, is_event, title, slug, status, price_minor, currency, date,
      time_zone, venue, description, cover_file_id, seats, sold_count, payment_window_days,
      cancelled_at, ${IS_PUBLIC_PRODUCT} AS is_public, users.summary AS seller,
      CASE WHEN type = 'camp' THEN (
        SELECT count(*) FROM applications
        WHERE product_id = products.id AND ${buildSeatReservationCondition(currentTime)}
      ) ELSE (
        SELECT coalesce(sum(quantity), 0) FROM orders
        WHERE product_id = products.id AND status = 'pending' AND expires_at > ${currentTime}
          AND buyer_id IS DISTINCT FROM ${visitorId}
      ) END AS reserved_count,
      (
        SELECT count(*) FROM applications WHERE product_id = products.id AND status = 'pending'
      ) AS pending_application_count
    FROM products JOIN users ON users.id = owner_id
  `;
}

export function selectProduct(executor, { productId, currentTime }) {
  return executor.queryRow(sql`
    ${buildProductSelection(currentTime)} WHERE products.id = ${productId}
  `);
}

export function selectVisibleProduct(executor, { userId = null, handle, slug, currentTime }) {
  return executor.queryRow(sql`
    ${buildProductSelection(currentTime, userId)}
    WHERE owner_id = ${buildHandleOwnerId(handle)} AND slug = lower(${slug})
      AND products.deleted_at IS NULL
      AND (${IS_PUBLIC_PRODUCT} OR ${buildManagedProductCondition(userId)})
  `);
}

export function selectManagedProducts(executor, options) {
  const { userId, period, isEventsOnly, cutoffTime, currentTime, cursor, limit } = options;
  const periodConditions = {
    upcoming: sql`date > ${cutoffTime}`,
    past: sql`date <= ${cutoffTime}`,
  };
  const statement = sql`
    ${buildProductSelection(currentTime)}
    WHERE ${buildManagedProductCondition(userId)} AND ${periodConditions[period] ?? sql`TRUE`}
      AND ${isEventsOnly ? sql`is_event` : sql`TRUE`}
  `;
  const isAscending = period === 'upcoming';
  return queryList(executor, statement, { sortColumn: 'date', isAscending, cursor, limit });
}

function buildLiveCondition({ sellerId, currentTime }) {
  return sql`
    owner_id = ${sellerId} AND ${IS_PUBLIC_PRODUCT} AND status = 'live'
    AND (type = 'preorder' OR date > ${currentTime})
  `;
}

export async function selectLiveCount(executor, options) {
  const statement = sql`SELECT count(*) FROM products WHERE ${buildLiveCondition(options)}`;
  return (await executor.queryRow(statement)).count;
}

export function selectLiveProducts(executor, { sellerId, currentTime, cursor, limit }) {
  const statement = sql`
    ${buildProductSelection(currentTime)} WHERE ${buildLiveCondition({ sellerId, currentTime })}
  `;
  return queryList(executor, statement, { sortColumn: 'date', isAscending: true, cursor, limit });
}

export async function selectBlocks(executor, productId) {
  return (await executor.queryRow(sql`SELECT blocks FROM products WHERE id = ${productId}`)).blocks;
}

export function selectFigures(executor, productId) {
  return executor.queryRow(sql`
    SELECT coalesce(sum(amount_minor), 0) AS revenue_minor,
      (
        SELECT count(*) FROM tickets JOIN orders ON orders.id = order_id
        WHERE tickets.product_id = ${productId} AND checked_in_at IS NOT NULL AND status = 'paid'
      ) AS checked_in_count
    FROM orders WHERE product_id = ${productId} AND status = 'paid'
  `);
}

export async function selectSlugs(executor, { ownerId, prefix }) {
  const rows = await executor.queryRows(sql`
    SELECT slug FROM products
    WHERE ${buildManagedProductCondition(ownerId)} AND starts_with(slug, ${prefix})
  `);
  return rows.map((row) => row.slug);
}

export async function lockProductRow(transaction, productId) {
  await transaction.execute(sql`SELECT FROM products WHERE id = ${productId} FOR NO KEY UPDATE`);
}

export async function insertProduct(executor, product) {
  const { id } = await executor.queryRow(sql`
    INSERT INTO products (
      owner_id, type, title, slug, status, price_minor, currency, date, time_zone, venue,
      description, blocks, cover_file_id, seats, payment_window_days
    ) VALUES (
      ${product.ownerId}, ${product.type}, ${product.title.trim()}, ${product.slug},
      ${product.status}, ${product.priceMinor}, ${product.currency}, ${product.date},
      ${product.timeZone}, ${product.venue.trim()}, ${product.description.trim()},
      ${JSON.stringify(product.blocks)}, ${product.coverFileId}, ${product.seats},
      ${product.paymentWindowDays}
    ) RETURNING id
  `);
  return id;
}

export async function updateProduct(executor, productId, changes) {
  const assignments = buildAssignments({
    title: changes.title?.trim(),
    status: changes.status,
    price_minor: changes.priceMinor,
    date: changes.date,
    time_zone: changes.timeZone,
    venue: changes.venue?.trim(),
    description: changes.description?.trim(),
    blocks: JSON.stringify(changes.blocks),
    cover_file_id: changes.coverFileId,
    seats: changes.seats,
    payment_window_days: changes.paymentWindowDays,
    released_at: changes.releasedAt,
    cancelled_at: changes.cancelledAt,
    deleted_at: changes.deletedAt,
  });
  await executor.execute(sql`UPDATE products SET ${assignments} WHERE id = ${productId}`);
}

export async function addToSoldCount(executor, { productId, quantity }) {
  await executor.execute(sql`
    UPDATE products SET sold_count = sold_count + ${quantity} WHERE id = ${productId}
  `);
}

export function selectDuePreorders(executor, currentTime) {
  return executor.queryRows(sql`
    SELECT id FROM products WHERE type = 'preorder' AND released_at IS NULL AND date <= ${currentTime}
  `);
}

/** Resolves to false when the product has been announced before. */
export async function markAnnounced(executor, productId) {
  const rowCount = await executor.execute(sql`
    UPDATE products SET is_announced = true WHERE id = ${productId} AND NOT is_announced
  `);
  return rowCount > 0;
}

/** Returns the preorder's title, or undefined when it was released or postponed meanwhile. */
export function markReleased(executor, { productId, currentTime }) {
  return executor.queryRow(sql`
    UPDATE products SET released_at = ${currentTime}
    WHERE id = ${productId} AND released_at IS NULL AND date <= ${currentTime}
    RETURNING title, owner_id, sold_count
  `);
}

export function updateTakedown(executor, { ownerId, slug, takenDownAt }) {
  return executor.queryRow(sql`
    UPDATE products SET taken_down_at = ${takenDownAt}
    WHERE ${buildManagedProductCondition(ownerId)} AND slug = lower(${slug}) RETURNING id, title
  `);
}
