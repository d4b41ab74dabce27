import sql from 'sql-template-tag';

/** Returns the id of the picture that was replaced, or null. */
export async function replaceAvatarId(transaction, { userId, avatarId }) {
  const previous = await transaction.queryRow(sql`
    SELECT avatar_id FROM users WHERE id = ${userId} FOR UPDATE
  `);
  await transaction.execute(sql`UPDATE users SET avatar_id = ${avatarId} WHERE id = ${userId}`);
  return previous.avatarId;
}

export async function isAvatarInUse(executor, avatarId) {
  return (await executor.execute(sql`SELECT FROM users WHERE avatar_id = ${avatarId}`)) > 0;
}
