import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

/** Builds a condition that a message needs no approval. Either id may be a fragment. */
export function buildDirectDeliveryCondition({ fromId, toId }) {
  return sql`(
    EXISTS (SELECT FROM follows WHERE follower_id = ${fromId} AND followee_id = ${toId})
    OR EXISTS (
      SELECT FROM conversations WHERE user_id = ${toId} AND other_user_id = ${fromId} AND is_approved
    )
  )`;
}

/** Only its recipient may show a message to the operator. Returns its `fromId`. */
export async function assertCanReportMessage(executor, { userId, messageId }) {
  const message = await executor.queryRow(sql`
    SELECT from_id, CASE WHEN to_id = ${userId} THEN 'view' END AS permission
    FROM messages WHERE id = ${messageId}
  `);
  return assertPermission(message, 'view', `messageId=${messageId}`);
}
