import { assertPagePermission } from '../../access/pages.js';
import { assertPermission } from '../../access/permissions.js';
import { BadRequestError, ConflictError } from '../../http/errors.js';
import { sanitizeText } from '../../http/sanitizeText.js';
import { publishChange } from '../events/service.js';
import * as queries from './queries.js';

export { lockPage, restrictCopiedPageFiles } from './saveQueries.js';
export { createPage, savePage } from './saving.js';

function publishPageChange(executor, pageId, userIds) {
  publishChange(executor, { userIds, resource: 'pages', id: pageId });
}

export function listPages({ database }, options) {
  return queries.selectPages(database, options);
}

/** Returns the page as JSON text, without content when it is still at `knownVersion`. */
export async function getPageJson(executor, options) {
  const page = await queries.selectPage(executor, options);
  assertPermission(page, 'view', `pageId=${options.pageId}`);
  const { contentJson, title, kind, ...summary } = page;
  // The two objects are joined as text, which saves parsing and serializing the content.
  const contentMembers = (contentJson ?? JSON.stringify({ title, kind })).slice(1);
  return `${JSON.stringify(summary).slice(0, -1)},${contentMembers}`;
}

/** Returns the page, with its content, as `userId` may read it. */
export async function getPage(executor, { userId, pageId }) {
  return JSON.parse(await getPageJson(executor, { userId, pageId }));
}

export async function listPageReaders({ database }, { userId, pageId, cursor, limit }) {
  const page = await assertPagePermission(database, { userId, pageId, permission: 'view' });
  return queries.selectReaders(database, { readerIds: page.readerIds, cursor, limit });
}

/** A plan is not attached, hidden or deleted apart from its session. */
export function assertNotSessionPlan({ id, isSessionPlan }) {
  if (isSessionPlan) {
    throw new ConflictError('page_is_session_plan', `pageId=${id} is a session's plan`);
  }
}

async function assertOwnsStandalonePage(executor, { userId, pageId }) {
  const page = await assertPagePermission(executor, { userId, pageId, permission: 'owner' });
  assertNotSessionPlan(page);
  return page;
}

export async function setPageHidden({ database }, { userId, pageId, hidden }) {
  const page = await assertOwnsStandalonePage(database, { userId, pageId });
  const updatedPage = await queries.updateHidden(database, { pageId, hidden });
  publishPageChange(database, pageId, [...page.readerIds, ...(updatedPage?.readerIds ?? [])]);
}

/** Deletes pages with their versions, comments and shares. The caller checks the permission. */
export async function erasePages(executor, pageIds) {
  for (const { id, readerIds } of await queries.deletePages(executor, pageIds)) {
    publishPageChange(executor, id, readerIds);
  }
}

export async function deletePage({ database }, { userId, pageId }) {
  await assertOwnsStandalonePage(database, { userId, pageId });
  await erasePages(database, [pageId]);
}

/** Records what the user has seen, and adds the choices in `foldState` to their earlier ones. */
export async function updatePageView({ database }, options) {
  const { userId, pageId, lastSeenVersion = 0, foldState = {} } = options;
  const page = await assertPagePermission(database, { userId, pageId, permission: 'view' });
  // sanitizeRequest covers values only, and jsonb rejects the same characters in keys.
  if (Object.keys(foldState).some((blockId) => blockId !== sanitizeText(blockId))) {
    throw new BadRequestError('foldState has a key that is not a block id');
  }
  await queries.upsertView(database, { userId, pageId, lastSeenVersion, foldState });
  const affectsReaders = page.ownerId === userId && Object.keys(foldState).length > 0;
  publishPageChange(database, pageId, affectsReaders ? page.readerIds : [userId]);
}
