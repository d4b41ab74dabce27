import { lockUserPair } from '../../database/locks.js';
import { BadRequestError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { removeFollow } from '../follows/service.js';
import { declineSender, restoreConversation } from '../messages/service.js';
import { revokeDesignerAccess } from '../studios/designers.js';
import { getUserSummary } from '../users/service.js';
import * as queries from './queries.js';

export { deleteUserBlocks as eraseUserBlocks } from './queries.js';

export function listBlockedUsers({ database }, options) {
  return queries.selectBlockedUsers(database, options);
}

/** Ends follows and designer roles in both directions, and hides the conversation. */
export async function blockUser({ database }, { userId, blockedId }) {
  const { id: otherUserId } = await getUserSummary(database, blockedId);
  if (otherUserId === userId) {
    throw new BadRequestError(`userId=${userId} cannot block itself`);
  }
  const pair = { userId, otherUserId };
  await database.runTransaction(async (transaction) => {
    await lockUserPair(transaction, pair);
    await queries.insertUserBlock(transaction, pair);
    await removeFollow(transaction, { followerId: userId, followeeId: otherUserId });
    await removeFollow(transaction, { followerId: otherUserId, followeeId: userId });
    await revokeDesignerAccess(transaction, { ownerId: userId, designerId: otherUserId });
    await revokeDesignerAccess(transaction, { ownerId: otherUserId, designerId: userId });
    await declineSender(transaction, pair);
  });
}

export async function unblockUser({ database }, { userId, blockedId }) {
  const pair = { userId, otherUserId: blockedId };
  await queries.deleteUserBlock(database, pair);
  await restoreConversation(database, pair);
  publishChange(database, { userIds: [userId, blockedId], resource: 'follows' });
}
