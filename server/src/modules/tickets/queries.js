import sql from 'sql-template-tag';
import { buildContainsCondition } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';

// A guest did not go through checkout, so their address is not shown to the organiser.
const TICKET_SELECTION = sql`
  SELECT tickets.id, tickets.product_id, order_id, number, orders.quantity, checked_in_at,
    tickets.created_at, orders.amount_minor, orders.currency,
    orders.status = 'refunded' AS is_refunded, orders.amount_minor = 0 AS is_complimentary,
    users.summary AS attendee, CASE WHEN orders.amount_minor > 0 THEN users.email END AS email
  FROM tickets
  JOIN orders ON orders.id = order_id
  JOIN users ON users.id = buyer_id
`;

export function selectTicket(executor, ticketId) {
  return executor.queryRow(sql`${TICKET_SELECTION} WHERE tickets.id = ${ticketId}`);
}

/** The first condition lets the search index of `users` narrow a large event down. */
function buildNameCondition(query) {
  return sql`
    ${buildContainsCondition("handle || ' ' || display_name", query)}
    AND ${buildContainsCondition('display_name', query)}
  `;
}

export function selectTickets(executor, { productId, query, cursor, limit }) {
  const statement = sql`
    ${TICKET_SELECTION}
    WHERE tickets.product_id = ${productId} AND ${query ? buildNameCondition(query) : sql`TRUE`}
  `;
  const options = { sortColumn: 'created_at', isAscending: true, cursor, limit };
  return queryList(executor, statement, options);
}

export function listOrderTickets(executor, orderId) {
  return executor.queryRows(sql`
    SELECT id, number FROM tickets WHERE order_id = ${orderId} ORDER BY number
  `);
}

export async function issueTickets(executor, { id: orderId, productId, quantity }) {
  await executor.execute(sql`
    INSERT INTO tickets (order_id, product_id, number)
    SELECT ${orderId}, ${productId}, generate_series(1, ${quantity}::integer)
  `);
}

export async function updateCheckInTime(executor, { productId, ticketId, checkedInAt }) {
  await executor.execute(sql`
    UPDATE tickets SET checked_in_at = ${checkedInAt}
    WHERE id = ${ticketId} AND product_id = ${productId}
  `);
}
