import sql from 'sql-template-tag';

function buildEntrySum(type) {
  return sql`(
    SELECT coalesce(sum(amount_minor), 0) FROM wallet_entries
    WHERE order_id = orders.id AND type = ${type}
  )`;
}

/** One statement, so that every comparison sees the same snapshot while sales go on. */
export function selectDiscrepancies(executor) {
  return executor.queryRows(sql`
    SELECT * FROM (
      SELECT 'sale entry of order' AS subject, id,
        CASE WHEN seller_id IS NOT NULL AND paid_at IS NOT NULL THEN amount_minor ELSE 0 END
          AS expected,
        ${buildEntrySum('sale')} AS actual
      FROM orders
      UNION ALL
      SELECT 'refund entry of order', id,
        CASE WHEN status = 'refunded' AND paid_at IS NOT NULL THEN -amount_minor ELSE 0 END,
        ${buildEntrySum('refund')}
      FROM orders
      UNION ALL
      SELECT 'entry in the wallet of another seller for order', orders.id, 0, entries.amount_minor
      FROM wallet_entries AS entries JOIN orders ON orders.id = order_id
      WHERE user_id IS DISTINCT FROM seller_id
      UNION ALL
      SELECT 'refund transfer of order', orders.id,
        CASE WHEN orders.status = 'refunded' THEN orders.amount_minor ELSE 0 END,
        coalesce(transfers.amount_minor, 0)
      FROM orders LEFT JOIN transfers ON type = 'refund' AND target_ref = payment_ref
      UNION ALL
      SELECT 'amount returned by failed refund', id, amount_minor, 0
      FROM transfers WHERE type = 'refund' AND status = 'failed'
      UNION ALL
      SELECT 'entries of payout', id, CASE WHEN status = 'failed' THEN 0 ELSE -amount_minor END,
        (SELECT coalesce(sum(amount_minor), 0) FROM wallet_entries WHERE transfer_id = transfers.id)
      FROM transfers WHERE type = 'payout'
      UNION ALL
      SELECT 'entry without an order or a payout', id, 0, amount_minor
      FROM wallet_entries WHERE order_id IS NULL AND transfer_id IS NULL
      UNION ALL
      SELECT 'balance of wallet', user_id,
        (SELECT coalesce(sum(amount_minor), 0) FROM wallet_entries WHERE user_id = wallets.user_id),
        balance_minor
      FROM wallets
      UNION ALL
      SELECT 'sold count of product', id,
        (
          SELECT coalesce(sum(quantity), 0) FROM orders
          WHERE product_id = products.id AND status = 'paid'
        ),
        sold_count
      FROM products
    ) AS comparisons
    WHERE expected <> actual
  `);
}
