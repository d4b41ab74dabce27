import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

export function selectQuota(executor, userId) {
  return executor.queryRow(sql`
    SELECT storage_quota_bytes, storage_used_bytes,
      greatest(storage_quota_bytes - storage_used_bytes, 0) AS free_bytes,
      (SELECT coalesce(sum(size_bytes), 0) FROM storage_allocations WHERE recipient_id = users.id)
        AS received_bytes
    FROM users WHERE id = ${userId}
  `);
}

export function selectUsageByKind(executor, userId) {
  return executor.queryRows(sql`
    SELECT kind, sum(charged_bytes) AS size_bytes, count(*) AS file_count
    FROM files WHERE owner_id = ${userId} GROUP BY kind ORDER BY size_bytes DESC
  `);
}

/** Resolves to false, and changes nothing, when an increase would exceed the quota. */
export async function updateUsedBytes(executor, { ownerId, deltaBytes }) {
  const rowCount = await executor.execute(sql`
    UPDATE users SET storage_used_bytes = storage_used_bytes + ${deltaBytes}
    WHERE id = ${ownerId}
      AND (${deltaBytes <= 0} OR storage_used_bytes + ${deltaBytes} <= storage_quota_bytes)
  `);
  return rowCount > 0;
}

export async function updateQuotaBytes(executor, { userId, deltaBytes }) {
  await executor.execute(sql`
    UPDATE users SET storage_quota_bytes = storage_quota_bytes + ${deltaBytes} WHERE id = ${userId}
  `);
}

/** Attempts with one upload_id store one file, so they hold its size once. */
export function selectReservationTotals(executor, { ownerId, uploadId }) {
  return executor.queryRow(sql`
    SELECT coalesce(sum(size_bytes) FILTER (WHERE upload_id <> ${uploadId}), 0) AS other_bytes,
      coalesce(sum(attempt_count) FILTER (WHERE upload_id = ${uploadId}), 0) AS attempt_count
    FROM (
      SELECT upload_id, max(size_bytes) AS size_bytes, count(*) AS attempt_count
      FROM storage_reservations WHERE owner_id = ${ownerId} GROUP BY upload_id
    ) AS uploads
  `);
}

export async function insertReservation(executor, reservation) {
  const { storageKey, ownerId, uploadId, sizeBytes, expiresAt } = reservation;
  await executor.execute(sql`
    INSERT INTO storage_reservations (storage_key, owner_id, upload_id, size_bytes, expires_at)
    VALUES (${storageKey}, ${ownerId}, ${uploadId}, ${sizeBytes}, ${expiresAt})
  `);
}

export async function updateReservationExpiry(executor, { storageKey, expiresAt }) {
  await executor.execute(sql`
    UPDATE storage_reservations SET expires_at = ${expiresAt} WHERE storage_key = ${storageKey}
  `);
}

export async function clearReservedBytes(executor, storageKey) {
  await executor.execute(sql`
    UPDATE storage_reservations SET size_bytes = 0 WHERE storage_key = ${storageKey}
  `);
}

/** Resolves to false when the reservation no longer exists. */
export async function deleteReservation(executor, storageKey) {
  const rowCount = await executor.execute(sql`
    DELETE FROM storage_reservations WHERE storage_key = ${storageKey}
  `);
  return rowCount > 0;
}

export function selectExpiredReservations(executor, currentTime) {
  return executor.queryRows(sql`
    SELECT storage_key FROM storage_reservations WHERE expires_at <= ${currentTime}
  `);
}

export function selectAllocations(executor, { userId, cursor, limit }) {
  const statement = sql`
    SELECT id, size_bytes, created_at, giver_id = ${userId} AS is_given,
      (
        SELECT summary FROM users
        WHERE id = CASE WHEN giver_id = ${userId} THEN recipient_id ELSE giver_id END
      ) AS user
    FROM storage_allocations WHERE giver_id = ${userId} OR recipient_id = ${userId}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export function upsertAllocation(executor, { giverId, recipientId, sizeBytes }) {
  return executor.queryRow(sql`
    INSERT INTO storage_allocations (giver_id, recipient_id, size_bytes)
    VALUES (${giverId}, ${recipientId}, ${sizeBytes})
    ON CONFLICT (giver_id, recipient_id)
      DO UPDATE SET size_bytes = storage_allocations.size_bytes + excluded.size_bytes
    RETURNING id, size_bytes, created_at
  `);
}

export async function reduceAllocation(executor, { allocationId, sizeBytes }) {
  await executor.execute(sql`
    DELETE FROM storage_allocations WHERE id = ${allocationId} AND size_bytes = ${sizeBytes}
  `);
  await executor.execute(sql`
    UPDATE storage_allocations SET size_bytes = size_bytes - ${sizeBytes} WHERE id = ${allocationId}
  `);
}
