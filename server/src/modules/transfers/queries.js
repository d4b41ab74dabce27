import sql from 'sql-template-tag';

/** Returns undefined when the id is in use, or when the payment already has a refund. */
export function insertTransfer(
  executor,
  { id, type, recipientId, targetRef, amountMinor, currency }
) {
  return executor.queryRow(sql`
    INSERT INTO transfers (id, type, recipient_id, target_ref, amount_minor, currency)
    VALUES (${id}, ${type}, ${recipientId}, ${targetRef}, ${amountMinor}, ${currency})
    ON CONFLICT DO NOTHING
    RETURNING *
  `);
}

export function selectTransfer(executor, transferId) {
  return executor.queryRow(sql`SELECT * FROM transfers WHERE id = ${transferId}`);
}

export function selectPendingTransfers(executor) {
  return executor.queryRows(sql`
    SELECT id FROM transfers WHERE status = 'pending' ORDER BY created_at
  `);
}

/** A bank can return a settled transfer, so only `failed` is final. Undefined for no change. */
export function updateTransferStatus(executor, { transferId, status }) {
  return executor.queryRow(sql`
    UPDATE transfers SET status = ${status}
    WHERE id = ${transferId} AND status NOT IN ('failed', ${status})
    RETURNING *
  `);
}
