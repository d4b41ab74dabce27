import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { clamp } from 'date-fns/clamp';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { startOfMinute } from 'date-fns/startOfMinute';
import { startOfSecond } from 'date-fns/startOfSecond';
import { parseTimeRange } from '../../formats/timeRanges.js';
import { ConflictError } from '../../http/errors.js';

// Each `get…Changes` function returns the session fields that one action changes.

export function assertStatus({ id, status }, allowedStatuses) {
  if (!allowedStatuses.includes(status)) {
    const detail = `sessionId=${id} has status=${status}, expected ${allowedStatuses.join(' or ')}`;
    throw new ConflictError('invalid_session_status', detail, { sessionStatus: status });
  }
}

function getRangeStartingAt(session, startAt) {
  const durationMs = session.startAt
    ? session.endAt - session.startAt
    : minutesToMilliseconds(session.template.durationMinutes);
  return { startAt, endAt: startAt && addMilliseconds(startAt, durationMs) };
}

/** Without `endAt` the session keeps its length, or takes its template's. Null times make a draft. */
export function getScheduleChanges(session, { startAt = session.startAt, endAt }) {
  assertStatus(session, ['draft', 'booked', 'cancelled']);
  const range = parseTimeRange(
    endAt === undefined ? getRangeStartingAt(session, startAt) : { startAt, endAt }
  );
  return { ...range, status: range.startAt ? 'booked' : 'draft' };
}

/** A start outside the booked time moves the booking to `currentTime`, with the same length. */
export function getStartChanges(session, currentTime) {
  assertStatus(session, ['draft', 'booked']);
  const isWithinBooking =
    session.status === 'booked' && session.startAt <= currentTime && currentTime < session.endAt;
  const range = isWithinBooking ? {} : getRangeStartingAt(session, startOfSecond(currentTime));
  return { ...range, status: 'live', startedAt: currentTime };
}

export function getExtensionChanges(session, minutes) {
  assertStatus(session, ['live']);
  return { endAt: addMinutes(session.endAt, minutes) };
}

/** An early end frees the room from the current minute. Overtime does not lengthen the booking. */
export function getEndChanges(session, currentTime) {
  assertStatus(session, ['live']);
  const bounds = { start: addSeconds(session.startAt, 1), end: session.endAt };
  return { status: 'done', endedAt: currentTime, endAt: clamp(startOfMinute(currentTime), bounds) };
}

export function getCancellationChanges(session) {
  assertStatus(session, ['draft', 'booked']);
  return { status: 'cancelled' };
}
