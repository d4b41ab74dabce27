import { assertCanDeletePostComment, assertPostPermission } from '../../access/posts.js';
import { NotFoundError } from '../../http/errors.js';
import { notifyUsers } from '../notifications/service.js';
import { getUserSummary } from '../users/service.js';
import * as queries from './queries.js';
import { publishPostChange } from './service.js';

export async function listPostComments(context, options) {
  await assertPostPermission(context, { ...options, permission: 'view' });
  return queries.selectComments(context.database, options);
}

/** A replay with the same `commentId` adds nothing. */
export async function addPostComment(context, comment) {
  const { userId, postId } = comment;
  const post = await assertPostPermission(context, { userId, postId, permission: 'comment' });
  await context.database.runTransaction(async (transaction) => {
    if (await queries.insertComment(transaction, comment)) {
      const commenter = await getUserSummary(transaction, userId);
      await notifyUsers(transaction, {
        userIds: [post.authorId],
        actorId: userId,
        text: `${commenter.displayName} commented on “${post.title}”`,
        linkPath: `/posts/${postId}`,
      });
      await publishPostChange(transaction, post.authorId);
    }
  });
}

export async function deletePostComment(context, { userId, postId, commentId }) {
  const { database } = context;
  const comment = await queries.selectComment(database, { postId, commentId });
  if (!comment) {
    throw new NotFoundError(`postId=${postId} has no commentId=${commentId}`);
  }
  const access = { userId, postId, commentAuthorId: comment.authorId };
  const post = await assertCanDeletePostComment(context, access);
  await queries.deleteComment(database, commentId);
  await publishPostChange(database, post.authorId);
}
