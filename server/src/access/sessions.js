import sql from 'sql-template-tag';
import { assertPagePermission } from './pages.js';
import { assertPermission, buildReadableRows } from './permissions.js';

/** Builds a FROM item named `sessions` with the rows that the user can read. */
export function buildReadableSessions(userId) {
  const sharedIds = sql`
    SELECT session_id FROM session_participants WHERE user_id = ${userId} AND NOT is_owner
  `;
  return buildReadableRows('sessions', { userId, sharedIds });
}

/** Builds the user's permission, or null, on the `sessions` row in scope. `edit` is for the plan. */
export function buildSessionPermission(userId) {
  return sql`(
    SELECT CASE WHEN is_owner THEN 'owner' WHEN can_edit_plan THEN 'edit' ELSE 'view' END
    FROM session_participants WHERE session_id = sessions.id AND user_id = ${userId}
  )`;
}

/** Returns the session's `ownerId` and the user's `permission`. */
export async function assertSessionPermission(executor, { userId, sessionId, permission }) {
  const session = await executor.queryRow(sql`
    SELECT owner_id, ${buildSessionPermission(userId)} AS permission
    FROM sessions WHERE id = ${sessionId}
  `);
  return assertPermission(session, permission, `sessionId=${sessionId}`);
}

/** Attaching lets the members read a page, so only its owner may do it. Returns the page. */
export async function assertCanAttachPage(executor, { userId, sessionId, pageId }) {
  await assertSessionPermission(executor, { userId, sessionId, permission: 'edit' });
  return assertPagePermission(executor, { userId, pageId, permission: 'owner' });
}

/** A page is detached by the session's owner or by its own. */
export async function assertCanDetachPage(executor, { userId, sessionId, pageId }) {
  const session = await assertSessionPermission(executor, {
    userId,
    sessionId,
    permission: 'view',
  });
  if (session.permission !== 'owner') {
    await assertPagePermission(executor, { userId, pageId, permission: 'owner' });
  }
}

export async function listParticipantIds(executor, sessionId) {
  const rows = await executor.queryRows(sql`
    SELECT user_id FROM session_participants WHERE session_id = ${sessionId}
  `);
  return rows.map((row) => row.userId);
}
