import { publishChange } from '../events/service.js';
import { buildAppLink, queueMail } from '../mail/service.js';
import * as queries from './queries.js';

export { countUnreadNotifications } from './queries.js';

/**
 * Adds a row to each user's notifications screen. The actor is never notified.
 *
 * @param {object} notification
 * @param {string} notification.text A whole sentence in the user's words.
 * @param {string} notification.linkPath The app path that it opens, such as `/pages/<id>`.
 */
export async function notifyUsers(executor, { userIds, actorId = null, text, linkPath }) {
  const recipientIds = [...new Set(userIds)].filter((userId) => userId !== actorId);
  await queries.insertNotifications(executor, { userIds: recipientIds, actorId, text, linkPath });
  publishChange(executor, { userIds: recipientIds, resource: 'notifications' });
}

/** Notifies one user, and mails them too, because an invitee may never have signed in. */
export async function notifyInvitee(executor, settings, { userId, actorId, text, linkPath }) {
  await notifyUsers(executor, { userIds: [userId], actorId, text, linkPath });
  await queueMail(executor, {
    userId,
    subject: text,
    text: `${text}.\n\nSign in to Roomtone with this address to open it:\n${buildAppLink(settings, linkPath)}`,
  });
}

export function listNotifications({ database }, options) {
  return queries.selectNotifications(database, options);
}

/** Marks the notifications in `ids` as read, or all of them when `ids` is undefined. */
export async function markNotificationsRead({ database }, { userId, ids }) {
  await queries.updateReadFlags(database, { userId, ids });
  publishChange(database, { userIds: [userId], resource: 'notifications' });
}
