import { assertCanAddProjectItem, assertOwnsProject } from '../../access/projects.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { addProgress } from './progress.js';
import * as queries from './queries.js';

export {
  deleteUserProjects as eraseUserProjects,
  selectRelatedPageIds as listRelatedPageIds,
} from './queries.js';

export const MAX_PROJECT_ITEM_COUNT = 500;
const NEXT_STEP_PROJECT_COUNT = 5;

function publishProjectChange(executor, { userId, projectId }) {
  publishChange(executor, { userIds: [userId], resource: 'projects', id: projectId });
}

/** Locks the project and makes it the user's current one. The caller checks the permission. */
export async function recordProjectActivity(executor, { userId, projectId }) {
  if (!(await queries.updateProject(executor, { projectId }))) {
    throw new NotFoundError(`projectId=${projectId} was deleted`);
  }
  publishProjectChange(executor, { userId, projectId });
}

export async function getProject(executor, { userId, projectId }) {
  // Read first: the assertion then also covers a project that is deleted between the two.
  const project = await queries.selectProject(executor, projectId);
  await assertOwnsProject(executor, { userId, projectId });
  return addProgress(project);
}

export async function listProjects({ database }, options) {
  const { items, nextCursor } = await queries.selectProjects(database, options);
  return { items: items.map(addProgress), nextCursor };
}

export async function listProjectItems(executor, options) {
  await assertOwnsProject(executor, options);
  return queries.selectItems(executor, options);
}

export function createProject({ database }, { userId, name, pageIds = [], items = [] }) {
  return database.runTransaction(async (transaction) => {
    const { id: projectId } = await queries.insertProject(transaction, {
      userId,
      name: name.trim(),
    });
    const pageItems = pageIds.map((itemId) => ({ type: 'page', itemId }));
    await addProjectItems(transaction, { userId, projectId, items: [...pageItems, ...items] });
    return getProject(transaction, { userId, projectId });
  });
}

export async function renameProject({ database }, { userId, projectId, name }) {
  await assertOwnsProject(database, { userId, projectId });
  await queries.updateProject(database, { projectId, name: name.trim() });
  publishProjectChange(database, { userId, projectId });
  return getProject(database, { userId, projectId });
}

/** Deletes the project and its thread. Its items stay where they are. */
export async function deleteProject({ database }, { userId, projectId }) {
  await assertOwnsProject(database, { userId, projectId });
  await queries.deleteProject(database, projectId);
  publishProjectChange(database, { userId, projectId });
}

/** @param {{ type: string, itemId: string }[]} options.items One that is present is skipped. */
export function addProjectItems(executor, { userId, projectId, items }) {
  return executor.runTransaction(async (transaction) => {
    await assertOwnsProject(transaction, { userId, projectId });
    // The row lock serializes concurrent additions, so the count cannot be stale.
    await recordProjectActivity(transaction, { userId, projectId });
    for (const item of items) {
      await assertCanAddProjectItem(transaction, { ...item, userId });
      await queries.insertItem(transaction, { ...item, projectId });
    }
    if ((await queries.countItems(transaction, projectId)) > MAX_PROJECT_ITEM_COUNT) {
      const detail = `projectId=${projectId} would exceed ${MAX_PROJECT_ITEM_COUNT} items`;
      throw new ConflictError('project_full', detail, { maxItemCount: MAX_PROJECT_ITEM_COUNT });
    }
  });
}

export async function removeProjectItem({ database }, options) {
  await assertOwnsProject(database, options);
  await queries.deleteItem(database, options);
  publishProjectChange(database, options);
}

/** Returns the next step of the most recent unfinished project, or the step that starts one. */
export async function findNextStep(context, userId) {
  const { items } = await listProjects(context, { userId, limit: NEXT_STEP_PROJECT_COUNT });
  const project = items.find(({ nextStep }) => nextStep.stage !== null);
  if (project) {
    return project.nextStep;
  }
  const hasWork = items.length > 0 || (await queries.hasOwnPage(context.database, userId));
  return { stage: 'draft', action: hasWork ? 'createProject' : 'writePage' };
}
