import sql from 'sql-template-tag';
import { buildDirectDeliveryCondition } from '../../access/messages.js';
import { buildBlockedCondition } from '../../access/users.js';
import { buildAssignments } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';
import { buildRelationship } from '../follows/service.js';

const MESSAGE_COLUMNS = sql`id, from_id, to_id, body, status, created_at`;

function buildPairCondition(userId, otherUserId) {
  return sql`build_user_pair(from_id, to_id) = build_user_pair(${userId}, ${otherUserId})`;
}

export function selectMessages(executor, { userId, otherUserId, cursor, limit }) {
  const statement = sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages WHERE ${buildPairCondition(userId, otherUserId)}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export function selectSentMessage(executor, { id, fromId, toId }) {
  return executor.queryRow(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = ${id} AND from_id = ${fromId} AND to_id = ${toId}
  `);
}

/** Returns the message, or undefined when one with this id exists. */
export function insertMessage(executor, { id, fromId, toId, body }) {
  return executor.queryRow(sql`
    INSERT INTO messages (id, from_id, to_id, body, status)
    VALUES (
      ${id}, ${fromId}, ${toId}, ${body.trim()},
      CASE WHEN ${buildDirectDeliveryCondition({ fromId, toId })}
        THEN 'delivered' ELSE 'needsApproval' END
    )
    ON CONFLICT DO NOTHING RETURNING ${MESSAGE_COLUMNS}
  `);
}

/** Puts the conversation at the top of the user's inbox. An approval is never withdrawn here. */
export async function upsertInboxConversation(executor, { userId, otherUserId, isApproved }) {
  await executor.execute(sql`
    INSERT INTO conversations (user_id, other_user_id, mailbox, is_approved)
    VALUES (${userId}, ${otherUserId}, 'inbox', ${isApproved})
    ON CONFLICT (user_id, other_user_id) DO UPDATE SET mailbox = 'inbox', updated_at = now(),
      is_approved = conversations.is_approved OR excluded.is_approved
  `);
}

/** A message that needs approval leaves an existing conversation in its mailbox. */
export function upsertRecipientConversation(executor, { fromId, toId, status }) {
  return executor.queryRow(sql`
    INSERT INTO conversations (user_id, other_user_id, mailbox, unread_count)
    VALUES (${toId}, ${fromId}, ${status === 'delivered' ? 'inbox' : 'requests'}, 1)
    ON CONFLICT (user_id, other_user_id) DO UPDATE SET
      mailbox = CASE WHEN excluded.mailbox = 'inbox' THEN 'inbox' ELSE conversations.mailbox END,
      unread_count = conversations.unread_count + 1,
      updated_at = now()
    RETURNING unread_count
  `);
}

export async function updateConversation(executor, { userId, otherUserId }, changes) {
  const assignments = buildAssignments({
    mailbox: changes.mailbox,
    is_approved: changes.isApproved,
    unread_count: changes.unreadCount,
  });
  await executor.execute(sql`
    UPDATE conversations SET ${assignments}
    WHERE user_id = ${userId} AND other_user_id = ${otherUserId}
  `);
}

export async function markMessagesDelivered(executor, { userId, otherUserId }) {
  await executor.execute(sql`
    UPDATE messages SET status = 'delivered'
    WHERE from_id = ${otherUserId} AND to_id = ${userId} AND status = 'needsApproval'
  `);
}

export function selectConversations(executor, { userId, mailbox, cursor, limit }) {
  const statement = sql`
    SELECT other_user_id AS id, users.summary AS user, unread_count, updated_at,
      (
        SELECT json_build_object('fromId', from_id, 'body', left(body, 200), 'status', status)
        FROM messages WHERE ${buildPairCondition(sql`user_id`, sql`other_user_id`)}
        ORDER BY messages.created_at DESC LIMIT 1
      ) AS last_message
    FROM conversations JOIN users ON users.id = other_user_id
    WHERE user_id = ${userId} AND mailbox = ${mailbox}
  `;
  return queryList(executor, statement, { sortColumn: 'updated_at', cursor, limit });
}

export function selectConversation(executor, { userId, otherUserId }) {
  return executor.queryRow(sql`
    SELECT users.summary AS user, mailbox, coalesce(unread_count, 0) AS unread_count,
      ${buildRelationship(userId)} AS relationship,
      ${buildDirectDeliveryCondition({ fromId: userId, toId: otherUserId })} AS has_direct_delivery,
      NOT ${buildBlockedCondition(userId, otherUserId)} AND users.id <> ${userId} AS can_send
    FROM users LEFT JOIN conversations ON user_id = ${userId} AND other_user_id = users.id
    WHERE users.id = ${otherUserId} AND activated_at IS NOT NULL AND deleted_at IS NULL
  `);
}

/** Returns `unreadCount`, the unread messages in the inbox, and `requestCount`, the waiting senders. */
export function selectMessageCounts(executor, userId) {
  return executor.queryRow(sql`
    SELECT
      (
        SELECT coalesce(sum(unread_count), 0) FROM conversations
        WHERE user_id = ${userId} AND unread_count > 0 AND mailbox = 'inbox'
      ) AS unread_count,
      (
        SELECT count(*) FROM conversations WHERE user_id = ${userId} AND mailbox = 'requests'
      ) AS request_count
  `);
}

export async function deleteUserMessages(executor, userId) {
  await executor.execute(sql`DELETE FROM messages WHERE from_id = ${userId} OR to_id = ${userId}`);
  await executor.execute(sql`
    DELETE FROM conversations WHERE user_id = ${userId} OR other_user_id = ${userId}
  `);
}
