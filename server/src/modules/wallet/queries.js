import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

/** Returns the wallet's currency, which is `currency` only for a new wallet. Locks the row. */
export async function upsertWallet(transaction, { userId, currency }) {
  const wallet = await transaction.queryRow(sql`
    INSERT INTO wallets (user_id, currency) VALUES (${userId}, ${currency})
    ON CONFLICT (user_id) DO UPDATE SET currency = wallets.currency
    RETURNING currency
  `);
  return wallet.currency;
}

/** `balanceMinor` includes an entry only once its transaction has committed. */
export function selectWallet(executor, userId) {
  return executor.queryRow(
    sql`SELECT currency, balance_minor FROM wallets WHERE user_id = ${userId}`
  );
}

/** Unlike the stored balance, the sum includes the entries of the executor's own transaction. */
export async function sumWalletEntries(executor, userId) {
  const { balanceMinor } = await executor.queryRow(sql`
    SELECT coalesce(sum(amount_minor), 0) AS balance_minor
    FROM wallet_entries WHERE user_id = ${userId}
  `);
  return balanceMinor;
}

/** `dayIndex` counts from 0 in `dayStarts`. A day without a sale has no row. */
export function selectSalesByDay(executor, { userId, dayStarts }) {
  return executor.queryRows(sql`
    SELECT width_bucket(created_at, ${dayStarts}::timestamptz[]) - 1 AS day_index,
      sum(amount_minor) AS amount_minor, count(*) AS sale_count
    FROM wallet_entries
    WHERE user_id = ${userId} AND type = 'sale' AND created_at >= ${dayStarts[0]}
    GROUP BY day_index
  `);
}

export async function insertEntry(executor, entry) {
  const { userId, type, amountMinor, orderId = null, transferId = null, currentTime } = entry;
  await executor.execute(sql`
    INSERT INTO wallet_entries (user_id, type, amount_minor, order_id, transfer_id, created_at)
    VALUES (${userId}, ${type}, ${amountMinor}, ${orderId}, ${transferId}, ${currentTime})
  `);
}

export function selectEntries(executor, { userId, type, cursor, limit }) {
  const statement = sql`
    SELECT entries.id, entries.type, entries.amount_minor, wallets.currency, entries.created_at,
      order_id, orders.title, orders.quantity, orders.status AS order_status,
      products.type AS product_type, users.summary AS buyer, transfers.status AS transfer_status
    FROM wallet_entries AS entries
    JOIN wallets USING (user_id)
    LEFT JOIN orders ON orders.id = order_id
    LEFT JOIN products ON products.id = orders.product_id
    LEFT JOIN users ON users.id = orders.buyer_id
    LEFT JOIN transfers ON transfers.id = transfer_id
    WHERE user_id = ${userId} AND ${type ? sql`entries.type = ${type}` : sql`TRUE`}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}
