import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

export async function insertNotifications(executor, { userIds, actorId, text, linkPath }) {
  await executor.execute(sql`
    INSERT INTO notifications (user_id, actor_id, text, link_path)
    SELECT unnest(${userIds}::uuid[]), ${actorId}, ${text}, ${linkPath}
  `);
}

export function selectNotifications(executor, { userId, cursor, limit }) {
  const statement = sql`
    SELECT notifications.id, text, link_path, is_read, notifications.created_at,
      users.summary AS actor
    FROM notifications LEFT JOIN users ON users.id = actor_id
    WHERE user_id = ${userId}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export async function countUnreadNotifications(executor, userId) {
  const { count } = await executor.queryRow(sql`
    SELECT count(*) FROM notifications WHERE user_id = ${userId} AND NOT is_read
  `);
  return count;
}

export async function updateReadFlags(executor, { userId, ids }) {
  await executor.execute(sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND NOT is_read AND ${ids ? sql`id = ANY(${ids})` : sql`TRUE`}
  `);
}
