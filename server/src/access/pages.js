import sql from 'sql-template-tag';
import { assertPermission, buildReadableRows, buildSharePermission } from './permissions.js';

// Every (page_id, user_id, permission) that a session gives, whether or not the page is hidden.
// An owner's own plans and pages need no grant, so a list does not visit each of their sessions.
const SESSION_GRANTS = sql`(
  SELECT plan_page_id AS page_id, user_id,
    CASE WHEN can_edit_plan THEN 'edit' ELSE 'view' END::permission AS permission
  FROM sessions JOIN session_participants ON session_id = sessions.id
  WHERE NOT is_owner
  UNION ALL
  SELECT page_id, user_id, 'view' FROM session_pages JOIN session_participants USING (session_id)
  WHERE NOT is_owner
  UNION ALL
  SELECT page_id, host_id, 'view' FROM session_pages WHERE host_id IS NOT NULL
) AS session_grants`;

/** Builds the user's permission, or null, on the `pages` row of the enclosing statement. */
export function buildPagePermission(userId) {
  return sql`CASE WHEN pages.owner_id = ${userId} THEN 'owner' ELSE greatest(
    ${buildSharePermission({ resourceType: 'page', resourceId: sql`pages.id`, userId })},
    (
      SELECT max(permission) FROM ${SESSION_GRANTS}
      WHERE page_id = pages.id AND user_id = ${userId} AND NOT pages.hidden
    )
  ) END`;
}

/** Builds a parenthesized SELECT of the ids of other people's pages that the user can read. */
function buildSharedPageIds(userId) {
  return sql`(
    SELECT resource_id AS id FROM shares WHERE resource_type = 'page' AND user_id = ${userId}
    UNION
    SELECT page_id FROM ${SESSION_GRANTS} JOIN pages ON pages.id = page_id
    WHERE user_id = ${userId} AND pages.owner_id <> ${userId} AND NOT pages.hidden
  )`;
}

/** Builds a parenthesized SELECT of the ids of all pages that the user can read, plans included. */
export function buildReadablePageIds(userId) {
  return sql`(SELECT id FROM pages WHERE owner_id = ${userId} UNION ALL ${buildSharedPageIds(userId)})`;
}

/** Builds a FROM item named `pages` with the rows that the user can read. */
export function buildReadablePages(userId) {
  return buildReadableRows('pages', { userId, sharedIds: buildSharedPageIds(userId) });
}

/** The ids of everyone who can read the `pages` row of the enclosing statement, as an array. */
export const PAGE_READER_IDS = sql`ARRAY(
  SELECT pages.owner_id
  UNION ALL
  SELECT user_id FROM shares WHERE resource_type = 'page' AND resource_id = pages.id
  UNION ALL
  SELECT user_id FROM ${SESSION_GRANTS} WHERE page_id = pages.id AND NOT pages.hidden
)`;

/** Returns the page's `id, ownerId, title, version, hidden, isSessionPlan, permission, readerIds`. */
export async function assertPagePermission(executor, { userId, pageId, permission }) {
  const page = await executor.queryRow(sql`
    SELECT id, owner_id, title, version, hidden, is_session_plan,
      ${buildPagePermission(userId)} AS permission, ${PAGE_READER_IDS} AS reader_ids
    FROM pages WHERE id = ${pageId}
  `);
  return assertPermission(page, permission, `pageId=${pageId}`);
}

/** A comment is deleted by its author or by the page's owner. Returns the page. */
export function assertCanDeleteComment(executor, { userId, comment }) {
  const permission = comment.authorId === userId ? 'view' : 'owner';
  return assertPagePermission(executor, { userId, pageId: comment.pageId, permission });
}

export async function assertOwnsFontLook(executor, { userId, fontLookId }) {
  const fontLook = await executor.queryRow(sql`
    SELECT CASE WHEN user_id = ${userId} THEN 'owner' END AS permission
    FROM font_looks WHERE id = ${fontLookId}
  `);
  assertPermission(fontLook, 'owner', `fontLookId=${fontLookId}`);
}
