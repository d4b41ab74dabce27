import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { formatDay, formatIsoDate, formatLongDay, parseDate } from './dates';
import { getDayRange } from './sessionTimes';
import { compareText } from './text';

function listItemDays({ startAt, endAt, dueDate }, { startDate, endDate }) {
  if (!endAt) {
    return [dueDate ?? formatIsoDate(startAt)];
  }
  const start = max([startAt, parseDate(startDate)]);
  // The end is exclusive: a session that ends at midnight is not on the next day.
  const end = min([endAt, getDayRange(endDate).endAt]) - 1;
  return eachDayOfInterval({ start, end }).map(formatIsoDate);
}

function getSortKey({ day, item }) {
  return day + (item.startAt ?? '');
}

/** Returns `{ id, day, item }` for each local day of each item. Due cards come first in a day. */
export function listCalendarEntries(items, dateRange) {
  return items
    .flatMap((item) =>
      listItemDays(item, dateRange).map((day) => ({ id: `${day}:${item.id}`, day, item }))
    )
    .sort((first, second) => compareText(getSortKey(first), getSortKey(second)));
}

/** Returns "Today", "Tomorrow", "Yesterday" or "Saturday 6 February". */
export function formatAgendaDay(value) {
  const isAdjacentDay = Math.abs(differenceInCalendarDays(parseDate(value), new Date())) <= 1;
  return isAdjacentDay ? formatDay(value) : formatLongDay(value);
}
