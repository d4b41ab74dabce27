import sql from 'sql-template-tag';
import { buildAssignments } from '../../database/fragments.js';

/** A member who had declined is invited again. Any other keeps their answer. */
export async function upsertMember(
  executor,
  { sessionId, userId, role, canSeeFiles, canEditPlan }
) {
  await executor.execute(sql`
    INSERT INTO session_members AS members (session_id, user_id, role, can_see_files, can_edit_plan)
    VALUES (${sessionId}, ${userId}, ${role}, ${canSeeFiles}, ${canEditPlan})
    ON CONFLICT (session_id, user_id) DO UPDATE SET
      role = excluded.role, can_see_files = excluded.can_see_files,
      can_edit_plan = excluded.can_edit_plan,
      status = CASE WHEN members.status = 'declined' THEN 'invited' ELSE members.status END
  `);
}

export async function updateMember(executor, { sessionId, userId, ...changes }) {
  const assignments = buildAssignments({
    role: changes.role,
    can_see_files: changes.canSeeFiles,
    can_edit_plan: changes.canEditPlan,
    status: changes.status,
  });
  await executor.execute(sql`
    UPDATE session_members SET ${assignments} WHERE session_id = ${sessionId} AND user_id = ${userId}
  `);
}

export async function deleteMember(executor, { sessionId, userId }) {
  await executor.execute(sql`
    DELETE FROM session_members WHERE session_id = ${sessionId} AND user_id = ${userId}
  `);
}

/** Deletes the user's share of the session and detaches their pages from it. */
export async function deleteMemberGrants(executor, { sessionId, userId }) {
  await executor.execute(sql`
    WITH deleted_shares AS (
      DELETE FROM shares
      WHERE resource_type = 'session' AND resource_id = ${sessionId} AND user_id = ${userId}
    )
    DELETE FROM session_pages USING pages
    WHERE session_id = ${sessionId} AND pages.id = page_id AND pages.owner_id = ${userId}
  `);
}

export async function deleteUserMemberships(executor, userId) {
  await executor.execute(sql`DELETE FROM session_members WHERE user_id = ${userId}`);
}
