import sql from 'sql-template-tag';
import { buildAssignments } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';

const ROOM_COLUMNS = sql`id, name, is_archived`;

export function selectRooms(executor, { userId, cursor, limit }) {
  const statement = sql`SELECT ${ROOM_COLUMNS}, name_key FROM rooms WHERE owner_id = ${userId}`;
  return queryList(executor, statement, {
    sortColumn: 'name_key',
    isAscending: true,
    cursor,
    limit,
  });
}

export function selectRoomByName(executor, { ownerId, nameKey }) {
  return executor.queryRow(sql`
    SELECT ${ROOM_COLUMNS} FROM rooms WHERE owner_id = ${ownerId} AND name_key = ${nameKey}
  `);
}

/** Inserts the room, or restores an archived one. Returns undefined when the name is in use. */
export function insertRoom(executor, { ownerId, name, nameKey }) {
  return executor.queryRow(sql`
    INSERT INTO rooms (owner_id, name, name_key) VALUES (${ownerId}, ${name}, ${nameKey})
    ON CONFLICT (owner_id, name_key) DO UPDATE SET is_archived = false WHERE rooms.is_archived
    RETURNING ${ROOM_COLUMNS}
  `);
}

export function updateRoom(executor, { roomId, name, nameKey, isArchived }) {
  return executor.queryRow(sql`
    UPDATE rooms SET ${buildAssignments({ name, name_key: nameKey, is_archived: isArchived })}
    WHERE id = ${roomId} RETURNING ${ROOM_COLUMNS}
  `);
}

export function selectRoomBookings(executor, { userId, startAt, endAt, cursor, limit }) {
  const statement = sql`
    SELECT id, name, room_id, status, start_at, end_at FROM sessions
    WHERE owner_id = ${userId} AND room_id IS NOT NULL AND is_scheduled
      AND tstzrange(start_at, end_at) && tstzrange(${startAt}, ${endAt})
  `;
  return queryList(executor, statement, {
    sortColumn: 'start_at',
    isAscending: true,
    cursor,
    limit,
  });
}

export async function deleteOwnedRooms(executor, ownerId) {
  await executor.execute(sql`DELETE FROM rooms WHERE owner_id = ${ownerId}`);
}
