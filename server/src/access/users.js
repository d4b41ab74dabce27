import sql from 'sql-template-tag';
import { ForbiddenError } from '../http/errors.js';

/** Builds a condition that either user has blocked the other. Either id may be a fragment. */
export function buildBlockedCondition(userId, otherUserId) {
  return sql`EXISTS (
    SELECT FROM user_blocks
    WHERE (blocker_id = ${userId} AND blocked_id = ${otherUserId})
      OR (blocker_id = ${otherUserId} AND blocked_id = ${userId})
  )`;
}

export async function assertNotBlocked(executor, { userId, otherUserId }) {
  const { isBlocked } = await executor.queryRow(sql`
    SELECT ${buildBlockedCondition(userId, otherUserId)} AS is_blocked
  `);
  if (isBlocked) {
    throw new ForbiddenError(`userId=${userId} cannot contact userId=${otherUserId}`);
  }
}
