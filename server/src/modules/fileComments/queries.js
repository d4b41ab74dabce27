import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

const SELECT_COMMENTS = sql`
  SELECT file_comments.id, version_id, version, review_link_id, author_id, text, time_ms,
    file_comments.created_at, users.summary AS author,
    coalesce(guest_name, display_name) AS author_name
  FROM file_comments
  LEFT JOIN file_versions ON file_versions.id = version_id
  LEFT JOIN users ON users.id = author_id
`;

export function selectComment(executor, { fileId, commentId }) {
  return executor.queryRow(sql`
    ${SELECT_COMMENTS} WHERE file_comments.id = ${commentId} AND file_comments.file_id = ${fileId}
  `);
}

export function selectComments(executor, { fileId, cursor, limit }) {
  const statement = sql`${SELECT_COMMENTS} WHERE file_comments.file_id = ${fileId}`;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export function selectReviewComments(executor, reviewLinkId) {
  return executor.queryRows(sql`
    ${SELECT_COMMENTS} WHERE review_link_id = ${reviewLinkId}
    ORDER BY time_ms, file_comments.created_at
  `);
}

/**
 * Resolves to false for a replay. A queued comment may name a version or link that has since been
 * deleted, which is stored as null so that the text is kept.
 */
export async function insertComment(executor, comment) {
  const { commentId, fileId, versionId, reviewLinkId, authorId, guestName, text, timeMs } = comment;
  const rowCount = await executor.execute(sql`
    INSERT INTO file_comments
      (id, file_id, version_id, review_link_id, author_id, guest_name, text, time_ms)
    VALUES (
      ${commentId}, ${fileId},
      (SELECT id FROM file_versions WHERE id = ${versionId} AND file_id = ${fileId}),
      (SELECT id FROM review_links WHERE id = ${reviewLinkId} AND file_id = ${fileId}),
      ${authorId}, ${guestName}, ${text}, ${timeMs}
    )
    ON CONFLICT (id) DO NOTHING
  `);
  return rowCount > 0;
}

export async function deleteComment(executor, commentId) {
  await executor.execute(sql`DELETE FROM file_comments WHERE id = ${commentId}`);
}
