import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { parseTimeRange } from '../../formats/timeRanges.js';
import { assertTimeZone } from '../../formats/timeZones.js';
import { NotFoundError } from '../../http/errors.js';
import { generateToken, hashToken } from '../../http/secrets.js';
import { publishChange } from '../events/service.js';
import { renderFeed } from './icalendar.js';
import * as queries from './queries.js';

export { renderInvitation } from './icalendar.js';

const DEFAULT_ITEM_LIMIT = 100;
const FEED_PAST_DAY_COUNT = 90;
const FEED_END_DATE = '2999-12-31';
const MAX_FEED_ITEM_COUNT = 5000;

function buildLinkPath({ type, sourceId, cardId }) {
  if (type === 'dueCard') {
    return `/pages/${sourceId}?cardId=${encodeURIComponent(cardId)}`;
  }
  return type === 'session' ? `/sessions/${sourceId}` : `/launches/${sourceId}`;
}

/** Lists what falls on the inclusive dates. `timeZone` decides the day of a timed item. */
export async function listCalendarItems({ database }, options) {
  const { startDate, endDate, timeZone = 'UTC', limit = DEFAULT_ITEM_LIMIT } = options;
  assertTimeZone(timeZone);
  const parseDay = (date) => parseISO(date, { in: tz(timeZone) });
  const range = parseTimeRange({
    startAt: parseDay(startDate),
    endAt: startOfDay(addDays(parseDay(endDate), 1)),
  });
  const list = await queries.selectCalendarItems(database, { ...options, ...range, limit });
  return { ...list, items: list.items.map((item) => ({ ...item, linkPath: buildLinkPath(item) })) };
}

export async function getCalendarFeed({ database }, { userId }) {
  return (await queries.selectFeed(database, userId)) ?? { createdAt: null };
}

/** Replaces any earlier feed. Only the token's hash is stored, so the URL is returned once. */
export async function createCalendarFeed({ database, settings }, { userId }) {
  const token = generateToken();
  await queries.upsertFeed(database, { userId, tokenHash: hashToken(token) });
  publishChange(database, { userIds: [userId], resource: 'calendarFeed' });
  return { url: `${settings.publicUrl}/web/calendar/${token}.ics` };
}

export async function revokeCalendarFeed(executor, userId) {
  await queries.deleteFeed(executor, userId);
  publishChange(executor, { userIds: [userId], resource: 'calendarFeed' });
}

export async function renderCalendarFeed(context, { token }) {
  const feed = await queries.selectFeedByTokenHash(context.database, hashToken(token));
  if (!feed) {
    throw new NotFoundError('The calendar feed token is unknown or revoked');
  }
  const firstDay = addDays(context.clock.getCurrentTime(), -FEED_PAST_DAY_COUNT);
  const { items } = await listCalendarItems(context, {
    userId: feed.userId,
    startDate: formatISO(firstDay, { representation: 'date' }),
    endDate: FEED_END_DATE,
    limit: MAX_FEED_ITEM_COUNT,
  });
  return renderFeed(context.settings, items);
}
