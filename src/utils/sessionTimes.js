import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { formatTime, parseDate } from './dates';

// A range is `{ startAt, endAt }`: half-open, with Dates or ISO instants.

const SLOT_MINUTES = 15;
const DEFAULT_START_TIME = '10:00';

/** Returns "45 min", "3 h" or "1 h 30 min". */
export function formatMinutes(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function getRangeMinutes({ startAt, endAt }) {
  return differenceInMinutes(endAt, startAt, { roundingMethod: 'round' });
}

/** Returns "19:00–22:00", or "22:00–02:00 (7 Feb)" when the end is on another day. */
export function formatTimeRange({ startAt, endAt }) {
  const endDay = isSameDay(startAt, endAt) ? '' : ` (${format(endAt, 'd MMM')})`;
  return `${formatTime(startAt)}–${formatTime(endAt)}${endDay}`;
}

/** Returns the range of a local YYYY-MM-DD day, which lasts 23 to 25 hours. */
export function getDayRange(day) {
  const startAt = parseDate(day);
  return { startAt, endAt: addDays(startAt, 1) };
}

/** Splits a day by elapsed time, so a skipped hour is absent and a repeated one appears twice. */
export function listDaySlots(day, slotMinutes = SLOT_MINUTES) {
  const dayRange = getDayRange(day);
  return Array.from({ length: Math.ceil(getRangeMinutes(dayRange) / slotMinutes) }, (_, index) =>
    createRange(addMinutes(dayRange.startAt, index * slotMinutes), slotMinutes)
  );
}

export function createRange(startAt, minuteCount) {
  return { startAt, endAt: addMinutes(startAt, minuteCount) };
}

export function findOverlap(bookings, { startAt, endAt }) {
  return bookings.find((booking) =>
    areIntervalsOverlapping(
      { start: booking.startAt, end: booking.endAt },
      { start: startAt, end: endAt }
    )
  );
}

/** Returns the instant on `day` with the same local time as `instant`, whatever that day's offset. */
export function moveToDay(instant, day) {
  return parseDate(`${day}T${formatTime(instant)}`);
}

/** Returns 10:00 on `day`, or its next full hour once that has passed. */
export function getDefaultStart(day, currentTime = new Date()) {
  const morning = parseDate(`${day}T${DEFAULT_START_TIME}`);
  const slot = listDaySlots(day, 60).find(
    ({ startAt }) => startAt >= morning && startAt > currentTime
  );
  return slot?.startAt ?? morning;
}

/** `displayMs` is the time left, rounded up to a second, or else the overtime. */
export function getCountdown({ startAt, endAt }, serverTimeMs) {
  const remainingMs = parseDate(endAt) - serverTimeMs;
  return {
    isOvertime: remainingMs <= 0,
    displayMs: Math.abs(Math.ceil(remainingMs / 1000) * 1000),
    elapsedFraction: Math.max(1 - remainingMs / (parseDate(endAt) - parseDate(startAt)), 0),
  };
}
