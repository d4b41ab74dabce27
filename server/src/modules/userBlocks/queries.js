import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

export function selectBlockedUsers(executor, { userId, cursor, limit }) {
  const statement = sql`
    SELECT blocked_id AS id, users.summary AS user, user_blocks.created_at
    FROM user_blocks JOIN users ON users.id = blocked_id WHERE blocker_id = ${userId}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export async function insertUserBlock(executor, { userId, otherUserId }) {
  await executor.execute(sql`
    INSERT INTO user_blocks (blocker_id, blocked_id) VALUES (${userId}, ${otherUserId})
    ON CONFLICT DO NOTHING
  `);
}

export async function deleteUserBlock(executor, { userId, otherUserId }) {
  await executor.execute(sql`
    DELETE FROM user_blocks WHERE blocker_id = ${userId} AND blocked_id = ${otherUserId}
  `);
}

export async function deleteUserBlocks(executor, userId) {
  await executor.execute(sql`
    DELETE FROM user_blocks WHERE blocker_id = ${userId} OR blocked_id = ${userId}
  `);
}
