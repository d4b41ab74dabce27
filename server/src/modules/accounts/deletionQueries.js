import sql from 'sql-template-tag';

export async function lockSellerProducts(transaction, userId) {
  await transaction.execute(sql`
    SELECT FROM products WHERE owner_id = ${userId} ORDER BY id FOR NO KEY UPDATE
  `);
}

export function selectUndeliveredOrders(executor, { userId, currentTime }) {
  return executor.queryRows(sql`
    SELECT orders.id, amount_minor FROM products JOIN orders ON product_id = products.id
    WHERE owner_id = ${userId} AND orders.status = 'paid' AND (
      date > ${currentTime} OR cancelled_at IS NOT NULL
      OR (type = 'preorder' AND NOT EXISTS (SELECT FROM product_files WHERE product_id = products.id))
    )
  `);
}

export function selectPendingOrders(executor, userId) {
  return executor.queryRows(sql`
    SELECT id, buyer_id FROM orders WHERE status = 'pending' AND ${userId} IN (buyer_id, seller_id)
  `);
}

/** The title and date stay, because buyers' libraries and receipts show them. */
export function clearProductPages(transaction, userId) {
  return transaction.queryRows(sql`
    UPDATE products SET description = '', venue = '', blocks = '[]' WHERE owner_id = ${userId}
    RETURNING id, deleted_at
  `);
}

export async function selectOwnedPageIds(executor, userId) {
  const pages = await executor.queryRows(sql`SELECT id FROM pages WHERE owner_id = ${userId}`);
  return pages.map((page) => page.id);
}

export function deleteAuthTokens(transaction, userId) {
  return transaction.queryRows(sql`DELETE FROM auth_tokens WHERE user_id = ${userId} RETURNING id`);
}

/** Deletes the user's rows that need no rule applied and no event sent. */
export async function deletePersonalRows(transaction, userId) {
  const statements = [
    sql`DELETE FROM claimed_handles WHERE user_id = ${userId}`,
    sql`DELETE FROM passkeys WHERE user_id = ${userId}`,
    sql`DELETE FROM passkey_challenges WHERE user_id = ${userId}`,
    sql`DELETE FROM shares WHERE user_id = ${userId}`,
    sql`DELETE FROM notifications WHERE ${userId} IN (user_id, actor_id)`,
    sql`DELETE FROM page_views WHERE user_id = ${userId}`,
    sql`DELETE FROM page_files WHERE placed_by = ${userId}`,
    sql`DELETE FROM removed_page_files WHERE placed_by = ${userId}`,
    sql`DELETE FROM page_comments WHERE author_id = ${userId}`,
    sql`DELETE FROM file_comments WHERE author_id = ${userId}`,
    sql`DELETE FROM font_looks WHERE user_id = ${userId}`,
    sql`DELETE FROM payout_accounts WHERE user_id = ${userId}`,
    sql`DELETE FROM applications WHERE user_id = ${userId}`,
    sql`DELETE FROM camp_templates WHERE owner_id = ${userId}`,
  ];
  for (const statement of statements) {
    await transaction.execute(statement);
  }
}

export function selectReceivedAllocations(executor, userId) {
  return executor.queryRows(sql`
    SELECT id, giver_id FROM storage_allocations WHERE recipient_id = ${userId}
  `);
}

export async function anonymizeUser(transaction, { userId, currentTime }) {
  await transaction.execute(sql`
    UPDATE users SET email = NULL, handle = 'deleted-' || id, display_name = 'Deleted account',
      bio = '', deleted_at = ${currentTime}
    WHERE id = ${userId}
  `);
}
