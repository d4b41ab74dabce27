import { eraseFollows } from '../follows/service.js';
import { eraseMessages } from '../messages/service.js';
import { erasePosts } from '../posts/service.js';
import { eraseUserBlocks } from '../userBlocks/service.js';
import * as queries from './queries.js';

/**
 * Deletes a user's studio, designer roles, follows, posts, comments, listens, conversations and
 * blocks. Deleting an account keeps its `users` row, so none of these cascade.
 */
export async function eraseStudioAndCircle(transaction, userId) {
  await queries.deleteStudioRows(transaction, userId);
  await eraseFollows(transaction, userId);
  await erasePosts(transaction, userId);
  await eraseMessages(transaction, userId);
  await eraseUserBlocks(transaction, userId);
}
