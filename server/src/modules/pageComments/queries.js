import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

const SELECT_COMMENTS = sql`
  SELECT page_comments.*, users.summary AS author
  FROM page_comments JOIN users ON users.id = author_id
`;

export function selectComment(executor, commentId) {
  return executor.queryRow(sql`${SELECT_COMMENTS} WHERE page_comments.id = ${commentId}`);
}

export function selectComments(executor, { pageId, cursor, limit }) {
  const statement = sql`${SELECT_COMMENTS} WHERE page_id = ${pageId}`;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

/** Returns false when a comment with this id exists already. */
export async function insertComment(executor, { id, pageId, blockId, cardId, userId, body }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO page_comments (id, page_id, block_id, card_id, author_id, body)
    VALUES (${id}, ${pageId}, ${blockId}, ${cardId}, ${userId}, ${body})
    ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}

export async function updateResolved(executor, { commentId, isResolved }) {
  await executor.execute(sql`
    UPDATE page_comments SET is_resolved = ${isResolved} WHERE id = ${commentId}
  `);
}

export async function deleteComment(executor, commentId) {
  await executor.execute(sql`DELETE FROM page_comments WHERE id = ${commentId}`);
}
