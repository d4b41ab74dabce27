import sql from 'sql-template-tag';

const PAYMENT_SELECTION = sql`
  SELECT bank_payments.id AS payment_ref, order_id, amount_minor, currency, 'paid' AS status
  FROM bank_payments JOIN orders ON orders.id = order_id
`;

const HAS_PAYMENT = sql`(
  payment_ref IS NOT NULL OR EXISTS (SELECT FROM bank_payments WHERE order_id = orders.id)
)`;

/** The periods between closing balances, each with the balance's change and the sum of its entries. */
export const BALANCE_PERIODS = sql`(
  SELECT *, (
    SELECT coalesce(sum(amount_minor), 0) FROM bank_entries
    WHERE booking_date > previous_date AND booking_date <= date AND currency = 'EUR'
  ) AS entry_sum_minor
  FROM (
    SELECT date, lag(date) OVER (ORDER BY date) AS previous_date,
      amount_minor - lag(amount_minor) OVER (ORDER BY date) AS change_minor
    FROM bank_balances
  ) AS balance_changes
)`;

/** Waits for as long as another operator's command runs. */
export async function lockLedger(transaction) {
  await transaction.execute(sql`SET LOCAL lock_timeout = 0`);
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('bank_ledger'))`);
}

export async function insertReference(executor, { orderId, reference }) {
  await executor.execute(sql`
    INSERT INTO bank_references (reference, order_id) VALUES (${reference}, ${orderId})
    ON CONFLICT DO NOTHING
  `);
}

export async function selectReference(executor, orderId) {
  const row = await executor.queryRow(sql`
    SELECT reference FROM bank_references WHERE order_id = ${orderId}
  `);
  return row?.reference;
}

export function selectReferencedOrders(executor, references) {
  return executor.queryRows(sql`
    SELECT id, reference, buyer_id, amount_minor, currency, ${HAS_PAYMENT} AS has_payment
    FROM bank_references JOIN orders ON orders.id = order_id
    WHERE reference = ANY(${references})
  `);
}

export function selectUnpaidOrders(executor, { amountMinor, limit }) {
  return executor.queryRows(sql`
    SELECT reference, title, orders.created_at::date AS order_date, display_name, email
    FROM bank_references JOIN orders ON orders.id = order_id JOIN users ON users.id = buyer_id
    WHERE amount_minor = ${amountMinor} AND NOT ${HAS_PAYMENT}
    ORDER BY orders.created_at DESC LIMIT ${limit}
  `);
}

export function insertPayment(executor, orderId) {
  return executor.queryRow(sql`
    INSERT INTO bank_payments (order_id) VALUES (${orderId}) RETURNING id AS payment_ref, order_id
  `);
}

export function selectPayment(executor, paymentRef) {
  return executor.queryRow(sql`${PAYMENT_SELECTION} WHERE bank_payments.id = ${paymentRef}`);
}

export function selectOrderPayments(executor, orderId) {
  return executor.queryRows(sql`${PAYMENT_SELECTION} WHERE order_id = ${orderId}`);
}

export async function insertAccount(
  executor,
  { accountRef, userId, recipientName, recipientIban }
) {
  await executor.execute(sql`
    INSERT INTO bank_accounts (account_ref, user_id, holder_name, iban)
    VALUES (${accountRef}, ${userId}, ${recipientName}, ${recipientIban})
    ON CONFLICT DO NOTHING
  `);
}

export function selectRecipient(executor, accountRef) {
  return executor.queryRow(sql`
    SELECT user_id, holder_name AS recipient_name, iban AS recipient_iban
    FROM bank_accounts WHERE account_ref = ${accountRef}
  `);
}

export async function upsertBalance(executor, { date, amountMinor }) {
  await executor.execute(sql`
    INSERT INTO bank_balances (date, amount_minor) VALUES (${date}, ${amountMinor})
    ON CONFLICT (date) DO UPDATE SET amount_minor = excluded.amount_minor
  `);
}

export async function eraseDeletedUsersDetails(executor) {
  await executor.execute(sql`
    WITH erasable_users AS (
      SELECT id FROM users
      WHERE deleted_at IS NOT NULL
        AND NOT EXISTS (SELECT FROM transfers WHERE recipient_id = users.id AND status = 'pending')
        AND NOT EXISTS (
          SELECT FROM bank_transfers WHERE user_id = users.id AND (status = 'pending' OR is_owed)
        )
    ), deleted_bank_accounts AS (
      DELETE FROM bank_accounts WHERE user_id IN (SELECT id FROM erasable_users)
    ), erased_transfers AS (
      UPDATE bank_transfers SET recipient_name = NULL, recipient_iban = NULL
      WHERE user_id IN (SELECT id FROM erasable_users)
        AND num_nonnulls(recipient_name, recipient_iban) > 0
    )
    UPDATE bank_entries SET payer_name = NULL, payer_iban = NULL, remittance_text = NULL
    WHERE user_id IN (SELECT id FROM erasable_users) AND status <> 'open'
      AND num_nonnulls(payer_name, payer_iban, remittance_text) > 0
  `);
}

export function selectBankDiscrepancies(executor) {
  return executor.queryRows(sql`
    SELECT * FROM (
      SELECT 'bank payment applied to order' AS subject, order_id::text AS id,
        amount_minor AS expected,
        CASE WHEN payment_ref = bank_payments.id::text THEN amount_minor ELSE 0 END AS actual
      FROM bank_payments JOIN orders ON orders.id = order_id
      UNION ALL
      SELECT 'bank credits kept for order', orders.id::text, orders.amount_minor, (
        SELECT coalesce(sum(entries.amount_minor - coalesce(surplus.amount_minor, 0)), 0)
        FROM bank_entries AS entries LEFT JOIN bank_transfers AS surplus USING (id)
        WHERE order_id = orders.id AND payment_id::text = payment_ref
      )
      FROM orders WHERE payment_method = 'bank_transfer' AND payment_ref IS NOT NULL
      UNION ALL
      SELECT 'amount delivered by bank transfer', id::text, amount_minor, 0
      FROM bank_transfers WHERE is_owed
      UNION ALL
      SELECT 'bank entries between the closing balances of', previous_date || ' and ' || date,
        change_minor, entry_sum_minor
      FROM ${BALANCE_PERIODS} AS periods
    ) AS comparisons
    WHERE expected <> actual
  `);
}
