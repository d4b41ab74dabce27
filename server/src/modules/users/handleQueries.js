import sql from 'sql-template-tag';

// Bounds how many names one account can reserve.
const MAX_CLAIMED_HANDLE_COUNT = 5;

/** Builds the id of the user whose current or earlier handle is `handle`, or null. */
export function buildHandleOwnerId(handle) {
  return sql`coalesce(
    (SELECT id FROM users WHERE handle = lower(${handle})),
    (SELECT user_id FROM claimed_handles WHERE handle = lower(${handle}))
  )`;
}

/** Resolves to false when another user has claimed `handle`. */
export async function upsertClaimedHandle(executor, { userId, handle }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO claimed_handles (handle, user_id) VALUES (${handle}, ${userId})
    ON CONFLICT (handle) DO UPDATE SET claimed_at = excluded.claimed_at
    WHERE claimed_handles.user_id = excluded.user_id
  `);
  return rowCount > 0;
}

export async function deleteSurplusHandles(executor, userId) {
  await executor.execute(sql`
    DELETE FROM claimed_handles WHERE handle IN (
      SELECT handle FROM claimed_handles WHERE user_id = ${userId}
      ORDER BY claimed_at DESC OFFSET ${MAX_CLAIMED_HANDLE_COUNT}
    )
  `);
}
