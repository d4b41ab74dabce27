import sql from 'sql-template-tag';
import { buildAssignments } from '../../database/fragments.js';
import { BALANCE_PERIODS } from './queries.js';

/** Returns undefined when the transaction has been imported before. */
export function insertEntry(executor, entry) {
  const { bankReference = null, payerName = null, payerIban = null } = entry;
  return executor.queryRow(sql`
    INSERT INTO bank_entries (
      fingerprint, booking_date, amount_minor, currency, bank_reference, payer_name, payer_iban,
      remittance_text
    ) VALUES (
      ${entry.fingerprint}, ${entry.bookingDate}, ${entry.amountMinor}, ${entry.currency},
      ${bankReference}, ${payerName}, ${payerIban}, ${entry.remittanceText}
    )
    ON CONFLICT (fingerprint) DO NOTHING
    RETURNING id
  `);
}

export async function updateEntry(executor, entryId, changes) {
  const assignments = buildAssignments({
    status: changes.status,
    reason: changes.reason,
    message_id: changes.messageId,
    user_id: changes.userId,
    order_id: changes.orderId,
    payment_id: changes.paymentId,
  });
  await executor.execute(sql`UPDATE bank_entries SET ${assignments} WHERE id = ${entryId}`);
}

export function selectEntry(executor, entryId) {
  return executor.queryRow(sql`SELECT * FROM bank_entries WHERE id = ${entryId}`);
}

/** All credits of one payment come from the same account, so any of them names the payer. */
export function selectPaymentEntry(executor, paymentId) {
  return executor.queryRow(sql`SELECT * FROM bank_entries WHERE payment_id = ${paymentId} LIMIT 1`);
}

export function selectPartialEntries(executor, { orderId, excludedEntryId }) {
  return executor.queryRows(sql`
    SELECT * FROM bank_entries
    WHERE order_id = ${orderId} AND status = 'open' AND reason = 'partial'
      AND id <> ${excludedEntryId}
  `);
}

export function selectOpenEntries(executor) {
  return executor.queryRows(sql`
    SELECT entries.*, reference, orders.amount_minor AS order_amount_minor, email
    FROM bank_entries AS entries
    LEFT JOIN bank_references USING (order_id)
    LEFT JOIN orders ON orders.id = order_id
    LEFT JOIN users ON users.id = user_id
    WHERE entries.status = 'open'
    ORDER BY booking_date, entries.id
  `);
}

/** Returns the entries without a bank reference whose amount is missing from their period. */
export function selectRepeatableEntries(executor) {
  return executor.queryRows(sql`
    SELECT entries.* FROM ${BALANCE_PERIODS} AS periods
    JOIN bank_entries AS entries ON booking_date > previous_date AND booking_date <= date
    WHERE bank_reference IS NULL AND currency = 'EUR'
      AND amount_minor BETWEEN SYMMETRIC 0 AND change_minor - entry_sum_minor
    ORDER BY booking_date, entries.id
  `);
}
