import sql from 'sql-template-tag';
import { assertFilePermission } from './files.js';
import { assertPagePermission, buildPagePermission } from './pages.js';
import { assertPermission } from './permissions.js';
import {
  assertCanManageProduct,
  buildManagedProductCondition,
  IS_PUBLIC_PRODUCT,
} from './products.js';
import { assertSessionPermission } from './sessions.js';
import { buildBlockedCondition } from './users.js';

const ITEM_ASSERTIONS = {
  page: assertPagePermission,
  session: assertSessionPermission,
  file: assertFilePermission,
  product: assertCanManageProduct,
};

/** A project is private to its owner, and grants no access to its items. */
export async function assertOwnsProject(executor, { userId, projectId }) {
  const project = await executor.queryRow(sql`
    SELECT CASE WHEN owner_id = ${userId} THEN 'owner' END AS permission
    FROM projects WHERE id = ${projectId}
  `);
  assertPermission(project, 'owner', `projectId=${projectId}`);
}

/** A project holds pages, sessions and files that its owner can read, and their own launches. */
export async function assertCanAddProjectItem(executor, { userId, type, itemId }) {
  await ITEM_ASSERTIONS[type](executor, { userId, [`${type}Id`]: itemId, permission: 'view' });
}

export async function assertCanUseThread(executor, { userId, projectId, pageId }) {
  if (projectId) {
    await assertOwnsProject(executor, { userId, projectId });
  }
  if (pageId) {
    await assertPagePermission(executor, { userId, pageId, permission: 'view' });
  }
}

/** A condition on `assistant_messages`: its user can no longer read one of its source pages. */
export const HAS_UNREADABLE_SOURCE = sql`EXISTS (
  SELECT FROM assistant_sources JOIN pages ON pages.id = assistant_sources.page_id
  WHERE message_id = assistant_messages.id
    AND ${buildPagePermission(sql`assistant_messages.user_id`)} IS NULL
)`;

/** Builds a condition on `products` that the user's search may return it. */
export function buildSearchableProductCondition(userId) {
  return sql`(
    ${buildManagedProductCondition(userId)}
    OR (${IS_PUBLIC_PRODUCT} AND NOT ${buildBlockedCondition(userId, sql`products.owner_id`)})
  )`;
}

/** Returns the message's `refinement`. */
export async function assertOwnsAssistantMessage(executor, { userId, messageId }) {
  const message = await executor.queryRow(sql`
    SELECT refinement, CASE WHEN user_id = ${userId} THEN 'owner' END AS permission
    FROM assistant_messages WHERE id = ${messageId}
  `);
  return assertPermission(message, 'owner', `messageId=${messageId}`);
}
