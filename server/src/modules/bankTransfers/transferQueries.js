import sql from 'sql-template-tag';
import { buildAssignments } from '../../database/fragments.js';

const IS_UNSENT = sql`status = 'pending' AND file_id IS NULL`;

const TRANSFER_SELECTION = sql`
  SELECT bank_transfers.*, users.deleted_at IS NOT NULL AS is_user_deleted
  FROM bank_transfers LEFT JOIN users ON users.id = user_id
`;

/** Returns undefined when the id is in use. */
export function insertTransfer(executor, transfer) {
  const { walletTransferId = null, sourceEntryId = null } = transfer;
  return executor.queryRow(sql`
    INSERT INTO bank_transfers (
      id, type, wallet_transfer_id, source_entry_id, user_id, recipient_name, recipient_iban,
      amount_minor, status, is_owed
    ) VALUES (
      ${transfer.id}, ${transfer.type}, ${walletTransferId}, ${sourceEntryId}, ${transfer.userId},
      ${transfer.recipientName}, ${transfer.recipientIban}, ${transfer.amountMinor},
      ${transfer.status}, ${transfer.isOwed}
    )
    ON CONFLICT (id) DO NOTHING
    RETURNING *
  `);
}

export async function updateTransfer(executor, transferId, { status, isOwed, debitEntryId }) {
  const assignments = buildAssignments({ status, is_owed: isOwed, debit_entry_id: debitEntryId });
  await executor.execute(sql`UPDATE bank_transfers SET ${assignments} WHERE id = ${transferId}`);
}

export async function deleteUnsentVerifications(executor, userId) {
  await executor.execute(sql`
    DELETE FROM bank_transfers WHERE user_id = ${userId} AND type = 'verification' AND ${IS_UNSENT}
  `);
}

export function selectTransfer(executor, transferId) {
  return executor.queryRow(sql`${TRANSFER_SELECTION} WHERE bank_transfers.id = ${transferId}`);
}

export function selectFileTransfers(executor, fileId) {
  return executor.queryRows(sql`
    ${TRANSFER_SELECTION} WHERE file_id = ${fileId}
    ORDER BY bank_transfers.created_at, bank_transfers.id
  `);
}

export function selectOpenTransfers(executor) {
  return executor.queryRows(sql`
    SELECT transfers.*, email, booking_date, bank_reference
    FROM bank_transfers AS transfers
    LEFT JOIN users ON users.id = user_id
    LEFT JOIN bank_entries ON bank_entries.id = source_entry_id
    WHERE transfers.status = 'pending' OR is_owed
    ORDER BY transfers.created_at
  `);
}

/** Puts every unsent transfer into a new file. Returns undefined when there is none. */
export function insertFile(executor, { id, createdAt }) {
  return executor.queryRow(sql`
    WITH claimed_transfers AS (
      UPDATE bank_transfers SET file_id = ${id} WHERE ${IS_UNSENT} RETURNING id
    )
    INSERT INTO bank_files (id, created_at)
    SELECT ${id}::uuid, ${createdAt}::timestamptz WHERE EXISTS (SELECT FROM claimed_transfers)
    RETURNING *
  `);
}

export function selectFile(executor, fileId) {
  return executor.queryRow(sql`SELECT * FROM bank_files WHERE id = ${fileId}`);
}
