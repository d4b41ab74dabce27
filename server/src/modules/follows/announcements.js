import { queueMail } from '../mail/service.js';
import { notifyUsers } from '../notifications/service.js';
import { selectWebOnlyFollowerIds } from './queries.js';

/**
 * Notifies followers of `author`. One who has never used the app also gets a mail.
 *
 * @param {string} announcement.linkText The paragraph of the mail that links to the web page.
 */
export async function notifyFollowers(transaction, { publicUrl }, announcement) {
  const { author, userIds, subject, linkPath, linkText } = announcement;
  await notifyUsers(transaction, { userIds, actorId: author.id, text: subject, linkPath });

  const text = [
    `${subject}.`,
    linkText,
    `To stop these emails, unfollow ${author.displayName}:\n${publicUrl}/web/unfollow/${author.handle}`,
  ].join('\n\n');
  for (const userId of await selectWebOnlyFollowerIds(transaction, userIds)) {
    await queueMail(transaction, { userId, subject, text });
  }
}
