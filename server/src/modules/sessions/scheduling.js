import { assertTimeZone } from '../../formats/timeZones.js';
import { ConflictError } from '../../http/errors.js';
import { resolveRoomId } from '../rooms/service.js';
import { announceToMembers } from './announcements.js';
import { runSessionChange } from './changes.js';
import { renamePlan } from './plans.js';
import * as queries from './queries.js';
import { getSession } from './reading.js';
import * as transitions from './transitions.js';

/** Names the booking in the way. The sessions_room_overlap constraint enforces the same rule. */
export async function assertRoomAvailable(transaction, session) {
  if (!session.roomId || ['draft', 'cancelled'].includes(session.status)) {
    return;
  }
  const booking = await queries.selectOverlappingBooking(transaction, session);
  if (booking) {
    const detail = `room="${booking.room}" is booked by sessionId=${booking.id}, name="${booking.name}"`;
    throw new ConflictError('room_unavailable', detail, { booking });
  }
}

/** Returns null when the members' calendars need no update, as after an extension or the end. */
function getAnnouncement(previous, session) {
  if (session.status === 'cancelled') {
    return previous.status === 'cancelled' ? null : { type: 'cancellation', session };
  }
  if (session.status === 'draft') {
    return previous.status === 'booked' ? { type: 'postponement', session: previous } : null;
  }
  const fields = ['name', 'roomId', 'startAt'];
  const announcedFields = { booked: [...fields, 'endAt', 'status'], live: fields, done: [] };
  const hasChanged = announcedFields[session.status].some(
    (field) => previous[field]?.valueOf() !== session[field]?.valueOf()
  );
  return hasChanged ? { type: 'change', session } : null;
}

/** Stores the fields that `getChanges(session, transaction)` returns, and returns the session. */
function applySessionChanges({ database, settings }, { userId, sessionId }, getChanges) {
  return runSessionChange(database, { userId, sessionId }, async (transaction, previous) => {
    const values = { ...previous, ...(await getChanges(previous, transaction)) };
    await assertRoomAvailable(transaction, values);
    await queries.updateSession(transaction, values);

    const session = await getSession(transaction, { userId, sessionId });
    const announcement = getAnnouncement(previous, session);
    if (announcement) {
      await announceToMembers(transaction, settings, announcement);
    }
    return session;
  });
}

/** Converts the fields of a request to changes of `session`. An omitted field changes nothing. */
export async function resolveRequestedChanges(transaction, session, request) {
  const { name, room, startAt, endAt, timeZone } = request;
  const hasTime = startAt !== undefined || endAt !== undefined;
  const changes = hasTime ? transitions.getScheduleChanges(session, { startAt, endAt }) : {};
  if (name !== undefined) {
    changes.name = name.trim();
  }
  if (timeZone !== undefined) {
    assertTimeZone(timeZone);
    changes.timeZone = timeZone;
  }
  if (room !== undefined) {
    changes.roomId = room?.trim()
      ? await resolveRoomId(transaction, { ownerId: session.ownerId, name: room })
      : null;
  }
  return changes;
}

export function updateSession(context, request) {
  return applySessionChanges(context, request, async (session, transaction) => {
    const changes = await resolveRequestedChanges(transaction, session, request);
    if (changes.name && changes.name !== session.name) {
      const savedAt = context.clock.getCurrentTime();
      await renamePlan(transaction, { session, title: changes.name, savedAt });
    }
    return changes;
  });
}

export function startSession(context, request) {
  return applySessionChanges(context, request, (session) =>
    transitions.getStartChanges(session, context.clock.getCurrentTime())
  );
}

export function extendSession(context, request) {
  return applySessionChanges(context, request, (session) =>
    transitions.getExtensionChanges(session, request.minutes)
  );
}

export function endSession(context, request) {
  return applySessionChanges(context, request, (session) =>
    transitions.getEndChanges(session, context.clock.getCurrentTime())
  );
}

export function cancelSession(context, request) {
  return applySessionChanges(context, request, transitions.getCancellationChanges);
}
