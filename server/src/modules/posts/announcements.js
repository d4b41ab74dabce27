import { publishChange } from '../events/service.js';
import { listFollowerIds, notifyFollowers } from '../follows/service.js';
import { getUserSummary } from '../users/service.js';
import { markOpeningsAnnounced } from './queries.js';

/** Notifies the Inner Circle, or the other followers. */
export async function announcePost(transaction, settings, { post, isInner }) {
  const { id, authorId, title } = post;
  const author = await getUserSummary(transaction, authorId);
  const userIds = await listFollowerIds(transaction, { followeeId: authorId, isInner });
  await notifyFollowers(transaction, settings, {
    author,
    userIds,
    subject: `${author.displayName} shared “${title}” with their ${isInner ? 'Inner Circle' : 'followers'}`,
    linkPath: `/posts/${id}`,
    linkText: `Play it:\n${settings.publicUrl}/web/posts/${id}`,
  });
  publishChange(transaction, { userIds: [authorId, ...userIds], resource: 'posts' });
}

export function announceOpenedPosts({ database, clock, settings }) {
  return database.runTransaction(async (transaction) => {
    for (const post of await markOpeningsAnnounced(transaction, clock.getCurrentTime())) {
      await announcePost(transaction, settings, { post, isInner: false });
    }
  });
}
