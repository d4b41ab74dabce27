import sql from 'sql-template-tag';
import { buildPagePermission } from '../../access/pages.js';
import { HAS_UNREADABLE_SOURCE } from '../../access/projects.js';
import { queryList } from '../../http/pagination.js';

const SELECT_MESSAGES = sql`
  SELECT id, request_text, reply_text, is_complete, model_name, refinement, is_undone, created_at,
    ARRAY(
      SELECT page_id FROM assistant_sources WHERE message_id = assistant_messages.id
    ) AS source_page_ids,
    to_json(ARRAY(
      SELECT json_build_object('id', pages.id, 'title', title)
      FROM assistant_sources JOIN pages ON pages.id = page_id
      WHERE message_id = assistant_messages.id AND prompt_position IS NOT NULL
      ORDER BY prompt_position
    )) AS pages
  FROM assistant_messages
`;

function buildThreadCondition({ userId, projectId, pageId }) {
  return sql`
    user_id = ${userId} AND coalesce(project_id, page_id, user_id) = ${projectId ?? pageId ?? userId}
  `;
}

export function selectMessage(executor, messageId) {
  return executor.queryRow(sql`${SELECT_MESSAGES} WHERE id = ${messageId}`);
}

export function selectMessages(executor, { cursor, limit, ...thread }) {
  const statement = sql`${SELECT_MESSAGES} WHERE ${buildThreadCondition(thread)}`;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

/** Returns those of `pageIds` that the user can read, and blocks their deletion until the commit. */
export function lockReadablePages(transaction, { userId, pageIds }) {
  return transaction.queryRows(sql`
    SELECT id FROM pages WHERE id = ANY(${pageIds}) AND ${buildPagePermission(userId)} IS NOT NULL
    FOR KEY SHARE
  `);
}

export async function insertMessage(transaction, { userId, projectId, pageId }, message) {
  const { id, requestText, replyText, isComplete, modelName, refinement } = message;
  await transaction.execute(sql`
    INSERT INTO assistant_messages (
      id, user_id, project_id, page_id, request_text, reply_text, is_complete, model_name, refinement
    ) VALUES (
      ${id}, ${userId}, ${projectId}, ${projectId ? null : pageId}, ${requestText}, ${replyText},
      ${isComplete}, ${modelName}, ${JSON.stringify(refinement)}
    )
  `);
  await transaction.execute(sql`
    INSERT INTO assistant_sources (message_id, page_id, prompt_position)
    SELECT ${id}, page_id, array_position(${message.pages.map((page) => page.id)}::uuid[], page_id)
    FROM unnest(${message.sourcePageIds}::uuid[]) AS page_id
  `);
}

/** Resolves to false when the refinement was undone before. */
export async function markUndone(executor, messageId) {
  const rowCount = await executor.execute(sql`
    UPDATE assistant_messages SET is_undone = true WHERE id = ${messageId} AND NOT is_undone
  `);
  return rowCount > 0;
}

export async function deleteThread(executor, thread) {
  await executor.execute(sql`DELETE FROM assistant_messages WHERE ${buildThreadCondition(thread)}`);
}

/** Deletes the replies drawn from pages that their user cannot read, in one thread or in all. */
export async function deleteUnreadableMessages(executor, thread) {
  await executor.execute(sql`
    DELETE FROM assistant_messages
    WHERE ${thread ? buildThreadCondition(thread) : sql`TRUE`} AND ${HAS_UNREADABLE_SOURCE}
  `);
}

export async function deleteUserMessages(executor, userId) {
  await executor.execute(sql`DELETE FROM assistant_messages WHERE user_id = ${userId}`);
}
