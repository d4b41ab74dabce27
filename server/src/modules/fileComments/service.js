import {
  assertCanDeleteFileComment,
  assertCanSeeFileHistory,
  assertFilePermission,
} from '../../access/files.js';
import { NotFoundError } from '../../http/errors.js';
import { publishFileChanges } from '../files/changes.js';
import { notifyUsers } from '../notifications/service.js';
import { getUserSummary } from '../users/service.js';
import * as queries from './queries.js';

export { selectReviewComments as listReviewComments } from './queries.js';

/** Tells the owner that `subject`, such as "Aiko approved", applies to the file. */
export async function announceFeedback(transaction, { file, actorId, subject }) {
  await notifyUsers(transaction, {
    userIds: [file.ownerId],
    actorId,
    text: `${subject} “${file.name}”`,
    linkPath: `/files/${file.id}`,
  });
  await publishFileChanges(transaction, [file.id]);
}

/** Stores a comment by `authorId` or by `guestName` once. The caller has checked access. */
export function saveComment(executor, { file, authorName, ...comment }) {
  return executor.runTransaction(async (transaction) => {
    if (await queries.insertComment(transaction, { ...comment, fileId: file.id })) {
      const subject = `${authorName} commented on`;
      await announceFeedback(transaction, { file, actorId: comment.authorId, subject });
    }
  });
}

export async function listComments({ database }, options) {
  await assertCanSeeFileHistory(database, options);
  return queries.selectComments(database, options);
}

/** With `reviewLinkId`, the owner answers the visitors of that link. */
export async function addComment({ database }, { userId, fileId, text, ...comment }) {
  const permission = comment.reviewLinkId ? 'owner' : 'comment';
  const file = await assertFilePermission(database, { userId, fileId, permission });
  const { displayName: authorName } = await getUserSummary(database, userId);
  await saveComment(database, {
    ...comment,
    file,
    authorId: userId,
    authorName,
    text: text.trim(),
  });
}

export async function deleteComment({ database }, { userId, fileId, commentId }) {
  const comment = await queries.selectComment(database, { fileId, commentId });
  if (!comment) {
    throw new NotFoundError(`commentId=${commentId} does not exist`);
  }
  await assertCanDeleteFileComment(database, { userId, fileId, authorId: comment.authorId });
  await queries.deleteComment(database, commentId);
  await publishFileChanges(database, [fileId]);
}
