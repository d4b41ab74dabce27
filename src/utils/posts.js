import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseDate } from './dates';
import { formatCount } from './text';

export function describePostAudience({ isOpen, opensAt }) {
  if (isOpen) {
    return 'All followers';
  }
  if (!opensAt) {
    return 'Inner Circle';
  }
  const dayCount = differenceInCalendarDays(parseDate(opensAt), new Date());
  return dayCount > 0 ? `Opens in ${formatCount(dayCount, 'day')}` : 'Opens today';
}

export function describeListeners(listenerCount) {
  return listenerCount > 0 ? `Heard by ${listenerCount}` : 'Not heard yet';
}

/** Only a post's author gets its `listenerCount`. */
export function describePostActivity({ author, listenerCount, commentCount }) {
  const lead = listenerCount === null ? author.displayName : describeListeners(listenerCount);
  return commentCount > 0 ? `${lead} · ${formatCount(commentCount, 'comment')}` : lead;
}

export function createPostTrack({ id, title, streamPath, peaks, durationMs }) {
  return { id, title, streamPath, peaks, durationMs };
}
