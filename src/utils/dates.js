import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const DAY_NAMES_BY_OFFSET = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/**
 * Accepts a Date, a timestamp, an ISO instant or a YYYY-MM-DD date. The last becomes local
 * midnight, so it is the same day in every time zone.
 */
export function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns the local day as YYYY-MM-DD. */
export function formatIsoDate(value) {
  return format(parseDate(value), 'yyyy-MM-dd');
}

export function formatTime(value) {
  return format(parseDate(value), 'HH:mm');
}

/** Returns "Tomorrow", "6 Feb" or "6 Feb 2031". */
export function formatDay(value, currentTime = new Date()) {
  const date = parseDate(value);
  return (
    DAY_NAMES_BY_OFFSET[differenceInCalendarDays(date, currentTime)] ??
    format(date, isSameYear(date, currentTime) ? 'd MMM' : 'd MMM yyyy')
  );
}

/** Returns "Saturday 6 February", with the year when it is not the current one. */
export function formatLongDay(value, currentTime = new Date()) {
  const date = parseDate(value);
  return format(date, isSameYear(date, currentTime) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function formatDayAndTime(value) {
  return `${formatDay(value)}, ${formatTime(value)}`;
}

/** Returns "just now", "12 min ago", "2 h ago", "Yesterday", "Tuesday" or the date. */
export function formatRelativeTime(value, currentTime = new Date()) {
  const date = parseDate(value);
  const minuteCount = differenceInMinutes(currentTime, date);
  const dayCount = differenceInCalendarDays(currentTime, date);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  if (dayCount === 0) {
    return `${Math.floor(minuteCount / 60)} h ago`;
  }
  return dayCount > 1 && dayCount < 7 ? format(date, 'EEEE') : formatDay(date, currentTime);
}

/** Returns "0:42" or "1:24:08". */
export function formatDuration(durationMs) {
  const totalSeconds = Math.floor(Math.max(durationMs, 0) / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
