import { isValid } from 'date-fns/isValid';
import { parseDate } from './dates';
import { createRange } from './sessionTimes';

function parseRange({ startAt, endAt }, { durationMinutes }) {
  if (!startAt || !isValid(parseDate(startAt))) {
    return null;
  }
  const range = createRange(parseDate(startAt), durationMinutes);
  return endAt ? { ...range, endAt: parseDate(endAt) } : range;
}

/** Converts the fields of a session, or the parameters of a link, to the values of SessionForm. */
export function buildSessionFormValues({ name = '', roomId, room, startAt, endAt }, template) {
  return {
    name,
    room: roomId && room ? { id: roomId, name: room } : null,
    range: parseRange({ startAt, endAt }, template),
  };
}
