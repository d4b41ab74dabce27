import { TZDate } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { assertTimeZone } from '../../formats/timeZones.js';
import { countFollowers } from '../follows/service.js';
import { countUnreadNotifications } from '../notifications/service.js';
import { findNextStep } from '../projects/service.js';
import { countScheduledSessions, findNextSession } from '../sessions/service.js';
import { getAccount } from '../users/service.js';
import { getWallet } from '../wallet/service.js';
import { countTakes } from './queries.js';

function countWeekSessions({ database, clock }, { userId, timeZone }) {
  const weekStart = startOfISOWeek(new TZDate(clock.getCurrentTime(), timeZone));
  const [startAt, endAt] = [weekStart, addWeeks(weekStart, 1)].map((date) => new Date(date));
  return countScheduledSessions(database, { userId, startAt, endAt });
}

async function summarizeWallet(context, options) {
  const { balanceMinor, currency, liveLaunchCount, dailySales } = await getWallet(context, {
    ...options,
    dayCount: 1,
  });
  return {
    balanceMinor,
    currency,
    liveLaunchCount,
    todaySalesMinor: dailySales.at(-1).amountMinor,
  };
}

/** Returns everything on the Home screen, so that one request refreshes it. */
export async function getHome(context, { userId, timeZone = 'UTC' }) {
  const { database } = context;
  assertTimeZone(timeZone);
  const promisesByField = {
    account: getAccount(database, userId),
    wallet: summarizeWallet(context, { userId, timeZone }),
    nextSession: findNextSession(context, { userId }),
    nextStep: findNextStep(context, userId),
    weekSessionCount: countWeekSessions(context, { userId, timeZone }),
    takeCount: countTakes(database, userId),
    followerCount: countFollowers(database, userId),
    unreadNotificationCount: countUnreadNotifications(database, userId),
  };
  const values = await Promise.all(Object.values(promisesByField));
  return Object.fromEntries(
    Object.keys(promisesByField).map((field, index) => [field, values[index]])
  );
}
