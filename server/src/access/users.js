import sql from 'sql-template-tag';
import { lockUserPair } from '../database/locks.js';
import { ForbiddenError } from '../http/errors.js';

/** Builds a condition that either user has blocked the other. Either id may be a fragment. */
export function buildBlockedCondition(userId, otherUserId) {
  return sql`EXISTS (
    SELECT FROM user_blocks
    WHERE (blocker_id = ${userId} AND blocked_id = ${otherUserId})
      OR (blocker_id = ${otherUserId} AND blocked_id = ${userId})
  )`;
}

export async function isPairBlocked(executor, { userId, otherUserId }) {
  const { isBlocked } = await executor.queryRow(sql`
    SELECT ${buildBlockedCondition(userId, otherUserId)} AS is_blocked
  `);
  return isBlocked;
}

export async function assertNotBlocked(executor, { userId, otherUserId }) {
  if (await isPairBlocked(executor, { userId, otherUserId })) {
    throw new ForbiddenError(`userId=${userId} cannot contact userId=${otherUserId}`);
  }
}

/** Like assertNotBlocked, and neither user can block the other until the transaction ends. */
export async function lockUnblockedPair(transaction, pair) {
  await lockUserPair(transaction, pair);
  await assertNotBlocked(transaction, pair);
}
