import sql from 'sql-template-tag';

/** Serializes the transactions that change what is between two users: follows, messages, blocks. */
export async function lockUserPair(transaction, { userId, otherUserId }) {
  await transaction.execute(sql`
    SELECT pg_advisory_xact_lock(hashtextextended(build_user_pair(${userId}, ${otherUserId})::text, 0))
  `);
}
