import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

export async function assertOwnsRoom(executor, { userId, roomId }) {
  const room = await executor.queryRow(sql`
    SELECT CASE WHEN owner_id = ${userId} THEN 'owner' END AS permission
    FROM rooms WHERE id = ${roomId}
  `);
  assertPermission(room, 'owner', `roomId=${roomId}`);
}

/** Returns the ids of the users who see the room's name on one of its sessions. */
export async function listRoomReaderIds(executor, roomId) {
  const rows = await executor.queryRows(sql`
    SELECT DISTINCT user_id FROM sessions JOIN session_participants ON session_id = sessions.id
    WHERE room_id = ${roomId}
  `);
  return rows.map((row) => row.userId);
}
