import { randomUUID } from 'node:crypto';
import { assertCanDeleteComment, assertPagePermission } from '../../access/pages.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { notifyUsers } from '../notifications/service.js';
import * as queries from './queries.js';

function publishCommentChange(executor, page) {
  publishChange(executor, { userIds: page.readerIds, resource: 'pageComments', id: page.id });
}

function announceComment(transaction, page, { author, cardId }) {
  return notifyUsers(transaction, {
    userIds: page.readerIds,
    actorId: author.id,
    text: `${author.displayName} commented on “${page.title || 'Untitled'}”`,
    linkPath: `/pages/${page.id}?${cardId ? `cardId=${encodeURIComponent(cardId)}` : 'panel=comments'}`,
  });
}

export async function listComments({ database }, options) {
  await assertPagePermission(database, { ...options, permission: 'view' });
  return queries.selectComments(database, options);
}

/** Repeating an `id` returns the comment that it created. */
export function createComment({ database }, { id = randomUUID(), ...fields }) {
  return database.runTransaction(async (transaction) => {
    const page = await assertPagePermission(transaction, { ...fields, permission: 'comment' });
    const isNew = await queries.insertComment(transaction, { ...fields, id });
    const comment = await queries.selectComment(transaction, id);
    if (comment.authorId !== fields.userId || comment.pageId !== page.id) {
      throw new ConflictError('id_taken', `id=${id} belongs to another comment`);
    }
    if (isNew) {
      await announceComment(transaction, page, comment);
    }
    publishCommentChange(transaction, page);
    return comment;
  });
}

export async function resolveComment({ database }, { userId, commentId, isResolved }) {
  const comment = await queries.selectComment(database, commentId);
  if (!comment) {
    throw new NotFoundError(`commentId=${commentId} does not exist`);
  }
  const { pageId } = comment;
  const page = await assertPagePermission(database, { userId, pageId, permission: 'comment' });
  await queries.updateResolved(database, { commentId, isResolved });
  publishCommentChange(database, page);
  return { ...comment, isResolved };
}

/** Deleting a comment that no longer exists succeeds, so that a replay is not refused. */
export async function deleteComment({ database }, { userId, commentId }) {
  const comment = await queries.selectComment(database, commentId);
  if (comment) {
    const page = await assertCanDeleteComment(database, { userId, comment });
    await queries.deleteComment(database, commentId);
    publishCommentChange(database, page);
  }
}
