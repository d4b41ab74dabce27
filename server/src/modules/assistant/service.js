import { eraseUserProjects } from '../projects/service.js';
import * as queries from './queries.js';

export function getAssistantStatus({ languageModel, settings }) {
  return { modelName: languageModel?.modelName ?? null, contextLength: settings.aiContextLength };
}

/** Covers the threads that nobody opens again. An opened thread is purged when it is read. */
export function deleteUnreadableReplies({ database }) {
  return queries.deleteUnreadableMessages(database);
}

/** For account deletion. The items of the projects are not deleted. */
export async function eraseProjectsAndThreads(executor, userId) {
  await queries.deleteUserMessages(executor, userId);
  await eraseUserProjects(executor, userId);
}
