import { publishChange } from '../events/service.js';
import { listFollowerIds, listWebOnlyFollowerIds } from '../follows/service.js';
import { queueMail } from '../mail/service.js';
import { notifyUsers } from '../notifications/service.js';
import { getUserSummary } from '../users/service.js';
import { markOpeningsAnnounced } from './queries.js';

/** Notifies the Inner Circle, or the other followers. One who has never used the app gets a mail. */
export async function announcePost(transaction, { publicUrl }, { post, isInner }) {
  const { id, authorId, title } = post;
  const author = await getUserSummary(transaction, authorId);
  const userIds = await listFollowerIds(transaction, { followeeId: authorId, isInner });
  const subject = `${author.displayName} shared “${title}” with their ${isInner ? 'Inner Circle' : 'followers'}`;
  await notifyUsers(transaction, {
    userIds,
    actorId: authorId,
    text: subject,
    linkPath: `/posts/${id}`,
  });
  publishChange(transaction, { userIds: [authorId, ...userIds], resource: 'posts' });

  const text = [
    `${subject}.`,
    `Play it:\n${publicUrl}/web/posts/${id}`,
    `To stop these emails, unfollow ${author.displayName}:\n${publicUrl}/web/unfollow/${author.handle}`,
  ].join('\n\n');
  for (const userId of await listWebOnlyFollowerIds(transaction, userIds)) {
    await queueMail(transaction, { userId, subject, text });
  }
}

export function announceOpenedPosts({ database, clock, settings }) {
  return database.runTransaction(async (transaction) => {
    for (const post of await markOpeningsAnnounced(transaction, clock.getCurrentTime())) {
      await announcePost(transaction, settings, { post, isInner: false });
    }
  });
}
