import { assertCanUseThread } from '../../access/projects.js';
import { ConflictError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { recordProjectActivity } from '../projects/service.js';
import * as queries from './queries.js';

/**
 * A user's messages about one project, else about one page, else about all of their pages.
 *
 * @typedef {{ userId: string, projectId?: string, pageId?: string }} Thread
 */

export function publishThreadChange(executor, userId) {
  publishChange(executor, { userIds: [userId], resource: 'assistantMessages' });
}

/** The only read of a thread, for the app and for prompts alike. */
export async function listMessages(executor, options) {
  await queries.deleteUnreadableMessages(executor, options);
  await assertCanUseThread(executor, options);
  return queries.selectMessages(executor, options);
}

/** Stores a message and returns it, unless one of its sources became unreadable during the request. */
export async function addMessage(transaction, thread, message) {
  const { userId, projectId } = thread;
  const pageIds = message.sourcePageIds;
  const readablePages = await queries.lockReadablePages(transaction, { userId, pageIds });
  if (readablePages.length < pageIds.length) {
    throw new ConflictError(
      'assistant_source_removed',
      'A page in the prompt was deleted or unshared'
    );
  }
  if (projectId) {
    await recordProjectActivity(transaction, { userId, projectId });
  }
  await queries.insertMessage(transaction, thread, message);
  publishThreadChange(transaction, userId);
  return queries.selectMessage(transaction, message.id);
}

export async function clearThread({ database }, thread) {
  await assertCanUseThread(database, thread);
  await queries.deleteThread(database, thread);
  publishThreadChange(database, thread.userId);
}
