import sql from 'sql-template-tag';
import { buildAudienceCondition } from '../../access/posts.js';
import { buildAssignments } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';

const POSTS_WITH_MEDIA = sql`
  posts JOIN files ON files.id = file_id JOIN stored_objects ON stored_objects.id = stored_object_id
`;

function buildPostSelection({ userId, currentTime }) {
  return sql`
    SELECT posts.id, users.summary AS author, title, note, opens_at, posts.created_at,
      (opens_at <= ${currentTime}) IS TRUE AS is_open, media_type, duration_ms, peaks, aspect_ratio,
      variants, has_processing_failed,
      EXISTS (SELECT FROM post_listens WHERE post_id = posts.id AND user_id = ${userId}) AS has_listened,
      (SELECT count(*) FROM post_comments WHERE post_id = posts.id) AS comment_count,
      CASE WHEN posts.author_id = ${userId}
        THEN (SELECT count(*) FROM post_listens WHERE post_id = posts.id) END AS listener_count
    FROM ${POSTS_WITH_MEDIA} JOIN users ON users.id = posts.author_id
  `;
}

export function selectPost(executor, { postId, ...viewer }) {
  return executor.queryRow(sql`${buildPostSelection(viewer)} WHERE posts.id = ${postId}`);
}

export function selectPosts(executor, { userId, currentTime, scope, cursor, limit }) {
  const filter =
    scope === 'own'
      ? sql`WHERE posts.author_id = ${userId}`
      : sql`JOIN follows ON ${buildAudienceCondition(currentTime)} WHERE follower_id = ${userId}`;
  const statement = sql`${buildPostSelection({ userId, currentTime })} ${filter}`;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export function selectPostFile(executor, postId) {
  return executor.queryRow(sql`
    SELECT stored_object_id, media_type, variants FROM ${POSTS_WITH_MEDIA} WHERE posts.id = ${postId}
  `);
}

export function insertPost(executor, { authorId, fileId, title, note, opensAt }) {
  return executor.queryRow(sql`
    INSERT INTO posts (author_id, file_id, title, note, opens_at)
    VALUES (${authorId}, ${fileId}, ${title.trim()}, ${note.trim()}, ${opensAt})
    RETURNING id, author_id, title
  `);
}

export async function updatePost(executor, postId, { title, note, opensAt }) {
  const assignments = buildAssignments({
    title: title?.trim(),
    note: note?.trim(),
    opens_at: opensAt,
  });
  await executor.execute(sql`UPDATE posts SET ${assignments} WHERE id = ${postId}`);
}

export async function deletePost(executor, postId) {
  await executor.execute(sql`DELETE FROM posts WHERE id = ${postId}`);
}

/** Returns the posts that have opened to all followers since the last call. */
export function markOpeningsAnnounced(executor, currentTime) {
  return executor.queryRows(sql`
    UPDATE posts SET is_opening_announced = true
    WHERE NOT is_opening_announced AND opens_at <= ${currentTime}
    RETURNING id, author_id, title
  `);
}

/** Resolves to false when the user has listened before. */
export async function insertListen(executor, { postId, userId }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO post_listens (post_id, user_id) VALUES (${postId}, ${userId}) ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}

export function selectListeners(executor, { postId, cursor, limit }) {
  const statement = sql`
    SELECT user_id AS id, users.summary AS user, post_listens.created_at
    FROM post_listens JOIN users ON users.id = user_id WHERE post_id = ${postId}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export function selectComments(executor, { postId, cursor, limit }) {
  const statement = sql`
    SELECT post_comments.id, users.summary AS author, text, post_comments.created_at
    FROM post_comments JOIN users ON users.id = author_id WHERE post_id = ${postId}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export function selectComment(executor, { postId, commentId }) {
  return executor.queryRow(sql`
    SELECT author_id FROM post_comments WHERE id = ${commentId} AND post_id = ${postId}
  `);
}

/** Resolves to false when a comment with this id exists. */
export async function insertComment(executor, { commentId, postId, userId, text }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO post_comments (id, post_id, author_id, text)
    VALUES (${commentId}, ${postId}, ${userId}, ${text.trim()}) ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}

export async function deleteComment(executor, commentId) {
  await executor.execute(sql`DELETE FROM post_comments WHERE id = ${commentId}`);
}

export async function deleteUserPosts(executor, userId) {
  await executor.execute(sql`DELETE FROM posts WHERE author_id = ${userId}`);
  await executor.execute(sql`DELETE FROM post_comments WHERE author_id = ${userId}`);
  await executor.execute(sql`DELETE FROM post_listens WHERE user_id = ${userId}`);
}
