import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

// A mix in a session follows can_see_files alone, for its creator too. It holds only the ids of its
// files, and access/files.js never refers to it, so it grants access to none of them.

/** Builds the user's permission, or null, on the `mixes` row in scope. `owner` may delete it. */
export function buildMixPermission(userId) {
  return sql`CASE WHEN mixes.session_id IS NULL AND mixes.owner_id = ${userId} THEN 'owner' ELSE (
    SELECT CASE WHEN is_owner OR user_id = mixes.owner_id THEN 'owner' ELSE 'edit' END
    FROM session_participants
    WHERE session_id = mixes.session_id AND user_id = ${userId} AND can_see_files LIMIT 1
  ) END`;
}

/** Builds a FROM item named `mixes` with the rows that the user can read. */
export function buildReadableMixes(userId) {
  return sql`(
    SELECT * FROM mixes WHERE owner_id = ${userId} AND session_id IS NULL
    UNION ALL
    SELECT * FROM mixes WHERE session_id = ANY(ARRAY(
      SELECT session_id FROM session_participants WHERE user_id = ${userId} AND can_see_files
    ))
  ) AS mixes`;
}

export async function assertMixPermission(executor, { userId, mixId, permission }) {
  const mix = await executor.queryRow(sql`
    SELECT ${buildMixPermission(userId)} AS permission FROM mixes WHERE id = ${mixId}
  `);
  assertPermission(mix, permission, `mixId=${mixId}`);
}

export async function assertCanMixInSession(executor, { userId, sessionId }) {
  const session = await executor.queryRow(sql`
    SELECT (
      SELECT 'edit' FROM session_participants
      WHERE session_id = sessions.id AND user_id = ${userId} AND can_see_files LIMIT 1
    ) AS permission
    FROM sessions WHERE id = ${sessionId}
  `);
  assertPermission(session, 'edit', `Mixing in sessionId=${sessionId}`);
}

export async function listMixReaderIds(executor, mixId) {
  const rows = await executor.queryRows(sql`
    SELECT coalesce(user_id, owner_id) AS user_id FROM mixes
    LEFT JOIN session_participants
      ON session_participants.session_id = mixes.session_id AND can_see_files
    WHERE id = ${mixId}
  `);
  return rows.map((row) => row.userId);
}
