import sql from 'sql-template-tag';
import { IS_PUBLIC_PRODUCT } from '../../access/products.js';
import { queryList } from '../../http/pagination.js';
import { buildSeatReservationCondition } from '../products/availability.js';

const APPLICATION_COLUMNS = sql`
  applications.id, product_id, user_id, message, applications.status, payment_due_at,
  applications.created_at, applications.status = 'accepted' AND payment_due_at IS NULL AS is_paid
`;

function buildApplicationSelection(currentTime) {
  return sql`
    SELECT ${APPLICATION_COLUMNS}, users.summary AS applicant,
      ${buildSeatReservationCondition(currentTime)} AS has_reserved_seat
    FROM applications JOIN users ON users.id = user_id
  `;
}

export function selectApplication(executor, { applicationId, currentTime }) {
  return executor.queryRow(sql`
    ${buildApplicationSelection(currentTime)} WHERE applications.id = ${applicationId}
  `);
}

export function findApplication(executor, { userId, productId, currentTime }) {
  return executor.queryRow(sql`
    ${buildApplicationSelection(currentTime)}
    WHERE product_id = ${productId} AND user_id = ${userId}
  `);
}

export function selectCampApplications(
  executor,
  { productId, status, currentTime, cursor, limit }
) {
  const statement = sql`
    ${buildApplicationSelection(currentTime)}
    WHERE product_id = ${productId} AND ${status ? sql`status = ${status}` : sql`TRUE`}
  `;
  const options = { sortColumn: 'created_at', isAscending: true, cursor, limit };
  return queryList(executor, statement, options);
}

/** Leaves out those that the library already shows as a purchase or as an open order. */
export function selectOwnApplications(executor, { userId, currentTime, cursor, limit }) {
  const statement = sql`
    SELECT ${APPLICATION_COLUMNS}, title, slug, users.summary AS seller
    FROM applications
    JOIN products ON products.id = product_id
    JOIN users ON users.id = owner_id
    WHERE user_id = ${userId} AND ${IS_PUBLIC_PRODUCT} AND date > ${currentTime}
      AND (applications.status IN ('pending', 'rejected', 'expired') OR payment_due_at IS NOT NULL)
      AND NOT EXISTS (
        SELECT FROM orders
        WHERE buyer_id = ${userId} AND orders.product_id = products.id
          AND orders.status = 'pending' AND expires_at > ${currentTime}
      )
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

/** Returns undefined when the user has an application that is neither withdrawn nor expired. */
export function upsertApplication(executor, { productId, userId, message }) {
  return executor.queryRow(sql`
    INSERT INTO applications (product_id, user_id, message)
    VALUES (${productId}, ${userId}, ${message})
    ON CONFLICT (product_id, user_id) DO UPDATE
    SET message = excluded.message, status = 'pending', created_at = excluded.created_at
    WHERE applications.status IN ('withdrawn', 'expired')
    RETURNING id
  `);
}

export async function updateStatus(executor, { userId, productId, status, paymentDueAt = null }) {
  await executor.execute(sql`
    UPDATE applications SET status = ${status}, payment_due_at = ${paymentDueAt}
    WHERE product_id = ${productId} AND user_id = ${userId}
  `);
}

export async function deleteApplication(executor, { userId, productId }) {
  await executor.execute(sql`
    DELETE FROM applications WHERE product_id = ${productId} AND user_id = ${userId}
  `);
}

export function deleteOpenApplications(executor, productId) {
  return executor.queryRows(sql`
    DELETE FROM applications
    WHERE product_id = ${productId} AND (status = 'pending' OR payment_due_at IS NOT NULL)
    RETURNING user_id
  `);
}

export function markOverdueApplicationsExpired(executor, currentTime) {
  return executor.queryRows(sql`
    UPDATE applications SET status = 'expired', payment_due_at = NULL
    WHERE payment_due_at IS NOT NULL AND NOT ${buildSeatReservationCondition(currentTime)}
    RETURNING product_id, user_id, status
  `);
}
