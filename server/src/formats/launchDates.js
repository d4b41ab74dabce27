import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** Returns "Saturday 6 February 2031". */
export function formatLaunchDay({ date, timeZone }) {
  return format(new TZDate(date, timeZone), 'EEEE d MMMM yyyy');
}

/** Returns "6 Feb 2031". */
export function formatShortLaunchDay({ date, timeZone }) {
  return format(new TZDate(date, timeZone), 'd MMM yyyy');
}

/** Returns "20:00, Berlin time". */
export function formatLaunchTime({ date, timeZone }) {
  const cityName = timeZone.split('/').at(-1).replaceAll('_', ' ');
  return `${format(new TZDate(date, timeZone), 'HH:mm')}, ${cityName} time`;
}

export function formatLaunchDate(zonedDate) {
  return `${formatLaunchDay(zonedDate)} at ${formatLaunchTime(zonedDate)}`;
}
