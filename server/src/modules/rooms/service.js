import { assertOwnsRoom, listRoomReaderIds } from '../../access/rooms.js';
import { parseTimeRange } from '../../formats/timeRanges.js';
import { ConflictError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { lockUser } from '../users/service.js';
import * as queries from './queries.js';

export { deleteOwnedRooms } from './queries.js';

function parseRoomName(text) {
  const name = text.trim().replace(/\s+/g, ' ').normalize('NFC');
  return { name, nameKey: name.toLowerCase() };
}

function createNameTakenError() {
  return new ConflictError('room_name_taken', 'The owner has another room with this name');
}

/** Returns the id of the owner's room with this name, adding it when new. Call lockUser first. */
export async function resolveRoomId(transaction, { ownerId, name }) {
  const values = { ownerId, ...parseRoomName(name) };
  const room =
    (await queries.selectRoomByName(transaction, values)) ??
    (await queries.insertRoom(transaction, values));
  return room.id;
}

export function listRooms({ database }, options) {
  return queries.selectRooms(database, options);
}

export function listRoomBookings({ database }, options) {
  return queries.selectRoomBookings(database, { ...options, ...parseTimeRange(options) });
}

export function createRoom({ database }, { userId, name }) {
  return database.runTransaction(async (transaction) => {
    // Serializes with a booking that adds the same room through resolveRoomId.
    await lockUser(transaction, userId);
    const room = await queries.insertRoom(transaction, { ownerId: userId, ...parseRoomName(name) });
    if (!room) {
      throw createNameTakenError();
    }
    publishChange(transaction, { userIds: [userId], resource: 'rooms', id: room.id });
    return room;
  });
}

export async function updateRoom({ database }, { userId, roomId, name, isArchived }) {
  await assertOwnsRoom(database, { userId, roomId });
  const changes = { roomId, isArchived, ...(name && parseRoomName(name)) };
  const room = await queries.updateRoom(database, changes).catch((error) => {
    throw error.constraint === 'rooms_name_unique' ? createNameTakenError() : error;
  });
  publishChange(database, { userIds: [userId], resource: 'rooms', id: roomId });
  if (name) {
    const userIds = await listRoomReaderIds(database, roomId);
    publishChange(database, { userIds, resource: 'sessions' });
  }
  return room;
}
