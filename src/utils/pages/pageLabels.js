import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatRelativeTime, parseDate } from '../dates';
import { getFirstName } from '../text';
import { flattenBlocks } from './blockTree';

const MAX_FILE_NAME_LENGTH = 60;
const ORIGIN_LABELS = {
  edit: 'Edited',
  import: 'Imported',
  restore: 'Restored',
};

export function getPageTitle({ title }) {
  return title.trim() || 'Untitled';
}

/** Returns the first line below any headings, which stands in for a missing title in the list. */
export function findFirstLine(blocks) {
  const entry = flattenBlocks(blocks).find(
    ({ block }) => !['heading', 'raw'].includes(block.type) && block.text?.trim()
  );
  return entry?.block.text.trim().split('\n')[0];
}

/** Returns the title without the characters that file systems reserve. */
export function getPageFileName(page) {
  const name = page.title.replace(/[\s\\/:*?"<>|#%]+/g, ' ').replace(/^[. ]+/, '');
  return getPageTitle({ title: [...name].slice(0, MAX_FILE_NAME_LENGTH).join('') });
}

export function getPageSection({ updatedAt }) {
  const dayCount = differenceInCalendarDays(new Date(), parseDate(updatedAt));
  if (dayCount <= 0) {
    return 'Today';
  }
  return dayCount < 7 ? 'This week' : 'Earlier';
}

/** Returns "3 of 7 done", or null for a page without a checklist. */
export function formatChecklistProgress(blocks) {
  const tasks = flattenBlocks(blocks).filter(
    ({ block }) => block.type === 'checklist' && block.text
  );
  const doneCount = tasks.filter(({ block }) => block.checked).length;
  return tasks.length > 0 ? `${doneCount} of ${tasks.length} done` : null;
}

export function describePage(
  { hidden, owner, editor, isUpdated, sharedWith, updatedAt },
  progress
) {
  const names = sharedWith.map(getFirstName).join(', ');
  if (hidden) {
    return `Hidden · ${names ? `shared with ${names}` : 'only you'}`;
  }
  const prefix =
    (isUpdated && editor && `${getFirstName(editor)} edited`) ||
    (owner && `From ${getFirstName(owner)}`) ||
    (names && `With ${names}`) ||
    progress ||
    'Only you';
  // No-break spaces keep the time on one line.
  return `${prefix} · ${formatRelativeTime(updatedAt).replaceAll(' ', '\u00a0')}`;
}

export function describeVersion({ origin, isMerge, author }) {
  const authorName = author?.displayName ?? 'someone';
  if (origin === 'assistant') {
    return `Assistant, for ${authorName}`;
  }
  return `${isMerge ? 'Merged' : ORIGIN_LABELS[origin]} by ${authorName}`;
}
