import sql from 'sql-template-tag';
import { buildAssignments } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';

// Billing knows one kind of id, so a pack's id is also its order's productId.
const ORDER_COLUMNS = sql`
  orders.id, coalesce(product_id::text, pack_id) AS product_id, pack_id, buyer_id, seller_id, title,
  quantity, amount_minor, currency, status, payment_method, payment_ref, checkout,
  orders.created_at, expires_at, paid_at
`;

export function selectOrder(executor, orderId) {
  return executor.queryRow(sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ${orderId}`);
}

export function lockOrder(transaction, orderId) {
  return transaction.queryRow(sql`
    SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ${orderId} FOR NO KEY UPDATE
  `);
}

export function lockPendingOrder(transaction, { buyerId, productId }) {
  return transaction.queryRow(sql`
    SELECT ${ORDER_COLUMNS} FROM orders
    WHERE buyer_id = ${buyerId} AND coalesce(product_id::text, pack_id) = ${productId}
      AND status = 'pending'
    FOR NO KEY UPDATE
  `);
}

export function selectPendingOrders(executor, { userId, currentTime, cursor, limit }) {
  const statement = sql`
    SELECT ${ORDER_COLUMNS} FROM orders
    WHERE buyer_id = ${userId} AND status = 'pending' AND expires_at > ${currentTime}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

/** Returns the id of the user's order of a product that awaits a bank transfer, or null. */
export async function findTransferOrderId(executor, { userId, productId, currentTime }) {
  const order = await executor.queryRow(sql`
    SELECT id FROM orders
    WHERE buyer_id = ${userId} AND product_id = ${productId} AND status = 'pending'
      AND expires_at > ${currentTime} AND payment_method = 'bank_transfer' AND checkout IS NOT NULL
  `);
  return order?.id ?? null;
}

export function selectSales(executor, { productId, cursor, limit }) {
  const statement = sql`
    SELECT orders.id, title, quantity, amount_minor, currency, status, paid_at,
      users.summary AS buyer
    FROM orders JOIN users ON users.id = buyer_id
    WHERE product_id = ${productId} AND paid_at IS NOT NULL
  `;
  return queryList(executor, statement, { sortColumn: 'paid_at', cursor, limit });
}

export function selectPaidOrders(executor, productId) {
  return executor.queryRows(sql`
    SELECT id FROM orders WHERE product_id = ${productId} AND status = 'paid'
  `);
}

export function selectPayableOrders(executor, cutoffTime) {
  return executor.queryRows(sql`
    SELECT id FROM orders WHERE expires_at > ${cutoffTime} AND amount_minor > 0
  `);
}

export function insertOrder(executor, order) {
  const { packId = null, sellerId = null } = order;
  return executor.queryRow(sql`
    INSERT INTO orders (
      buyer_id, product_id, seller_id, pack_id, title, quantity, amount_minor, currency,
      payment_method, created_at, expires_at
    ) VALUES (
      ${order.buyerId}, ${packId ? null : order.productId}, ${sellerId}, ${packId}, ${order.title},
      ${order.quantity}, ${order.amountMinor}, ${order.currency}, ${order.paymentMethod},
      ${order.createdAt}, ${order.expiresAt}
    ) RETURNING ${ORDER_COLUMNS}
  `);
}

export function updateOrder(executor, orderId, { status, paymentRef, paidAt, checkout }) {
  const assignments = buildAssignments({
    status,
    payment_ref: paymentRef,
    paid_at: paidAt,
    checkout: JSON.stringify(checkout),
  });
  return executor.queryRow(sql`
    UPDATE orders SET ${assignments} WHERE id = ${orderId} RETURNING ${ORDER_COLUMNS}
  `);
}

export function markExpiredOrdersFailed(executor, currentTime) {
  return executor.queryRows(sql`
    UPDATE orders SET status = 'failed' WHERE status = 'pending' AND expires_at <= ${currentTime}
    RETURNING ${ORDER_COLUMNS}
  `);
}

export function markPendingOrdersFailed(executor, { productId, buyerId }) {
  return executor.queryRows(sql`
    UPDATE orders SET status = 'failed'
    WHERE status = 'pending' AND product_id = ${productId}
      AND ${buyerId ? sql`buyer_id = ${buyerId}` : sql`TRUE`}
    RETURNING ${ORDER_COLUMNS}
  `);
}
