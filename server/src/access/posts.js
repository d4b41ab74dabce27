import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

/** Builds a condition that the row of `follows` in scope gives access to the row of `posts`. */
export function buildAudienceCondition(currentTime) {
  return sql`(
    follows.followee_id = posts.author_id AND (follows.is_inner OR posts.opens_at <= ${currentTime})
  )`;
}

/** Returns the post's `authorId` and `title`. Its audience has `comment` permission. */
export async function assertPostPermission({ database, clock }, { userId, postId, permission }) {
  const post = await database.queryRow(sql`
    SELECT author_id, title, CASE
      WHEN author_id = ${userId} THEN 'owner'
      WHEN EXISTS (
        SELECT FROM follows
        WHERE follower_id = ${userId} AND ${buildAudienceCondition(clock.getCurrentTime())}
      ) THEN 'comment'
    END AS permission
    FROM posts WHERE id = ${postId}
  `);
  return assertPermission(post, permission, `postId=${postId}`);
}

/** A comment is deleted by its author or by the post's. */
export function assertCanDeletePostComment(context, { userId, postId, commentAuthorId }) {
  const permission = commentAuthorId === userId ? 'view' : 'owner';
  return assertPostPermission(context, { userId, postId, permission });
}
