import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { renderInvitation } from '../calendar/service.js';
import { buildAppLink, queueMail } from '../mail/service.js';
import { notifyUsers } from '../notifications/service.js';
import { findEmailAddress } from '../users/service.js';

const DAY_AND_TIME_PATTERN = 'EEEE d MMMM yyyy, HH:mm';

const ANNOUNCEMENTS = {
  invitation: { verb: 'invited you to', method: 'REQUEST' },
  change: { verb: 'changed', method: 'REQUEST' },
  postponement: { verb: 'postponed', method: 'CANCEL' },
  cancellation: { verb: 'cancelled', method: 'CANCEL' },
  removal: { verb: 'removed you from', method: 'CANCEL', linkPath: '/sessions' },
};

function formatSessionTime({ startAt, endAt, timeZone }) {
  const [start, end] = [startAt, endAt].map((instant) => new TZDate(instant, timeZone));
  const endText = format(end, isSameDay(start, end) ? 'HH:mm' : DAY_AND_TIME_PATTERN);
  return `${format(start, DAY_AND_TIME_PATTERN)} to ${endText} (${timeZone})`;
}

function buildMailText(session, { headline, member, method, link }) {
  const isRequest = method === 'REQUEST';
  const details = [
    session.startAt && `${isRequest ? 'When' : 'Was'}: ${formatSessionTime(session)}`,
    session.room && `Room: ${session.room}`,
    isRequest && `Your role: ${member.role}`,
  ];
  return [
    `${headline}.`,
    details.filter(Boolean).join('\n'),
    isRequest && `Sign in to Roomtone with this address to answer and see the plan:\n${link}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function listActiveMembers(session) {
  return session.members.filter((member) => member.status !== 'declined');
}

/**
 * Notifies and mails `members`. The mail has a calendar attachment when the session has a time.
 *
 * @param {{ session: object, type: keyof typeof ANNOUNCEMENTS, members?: object[] }} announcement
 */
export async function announceToMembers(transaction, settings, announcement) {
  const { session, type, members = listActiveMembers(session) } = announcement;
  const { verb, method, linkPath = `/sessions/${session.id}` } = ANNOUNCEMENTS[type];
  const headline = `${session.owner.displayName} ${verb} “${session.name}”`;
  const link = buildAppLink(settings, linkPath);
  const userIds = members.map((member) => member.userId);
  await notifyUsers(transaction, { userIds, actorId: session.ownerId, text: headline, linkPath });

  for (const member of members) {
    const email = await findEmailAddress(transaction, member.userId);
    const text = buildMailText(session, { headline, member, method, link });
    const icalEvent = session.startAt
      ? { method, content: renderInvitation(settings, { session, method, email }) }
      : undefined;
    await queueMail(transaction, { userId: member.userId, subject: headline, text, icalEvent });
  }
}
