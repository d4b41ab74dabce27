import { revokeCalendarFeed } from '../calendar/service.js';
import { publishChange } from '../events/service.js';
import { erasePages } from '../pages/service.js';
import { deleteOwnedRooms } from '../rooms/service.js';
import { announceToMembers } from './announcements.js';
import { publishAccessChange, runSessionChange } from './changes.js';
import { deleteUserMemberships } from './memberQueries.js';
import * as queries from './queries.js';
import { assertStatus } from './transitions.js';

/** Files stay in their owners' drives. */
async function eraseSessions(transaction, sessions) {
  const planPageIds = sessions.map((session) => session.planPageId);
  const sessionIds = sessions.map((session) => session.id);
  await erasePages(transaction, planPageIds);
  for (const { id, participantIds } of await queries.deleteSessions(transaction, sessionIds)) {
    publishAccessChange(transaction, { userIds: participantIds });
    publishChange(transaction, { userIds: participantIds, resource: 'sessions', id });
  }
}

/** A booked or live session is cancelled or ended first, so that its members are told. */
export function deleteSession({ database }, { userId, sessionId }) {
  return runSessionChange(database, { userId, sessionId }, async (transaction, session) => {
    assertStatus(session, ['draft', 'done', 'cancelled']);
    await eraseSessions(transaction, [session]);
  });
}

/**
 * Erases a user's sessions, plans, rooms, memberships and calendar feed. The members of their future
 * bookings get a cancellation.
 */
export async function eraseUserSessions(transaction, { settings, clock }, userId) {
  const sessions = await queries.selectOwnedSessions(transaction, userId);
  for (const session of sessions) {
    if (session.status === 'booked' && session.endAt > clock.getCurrentTime()) {
      await announceToMembers(transaction, settings, {
        type: 'cancellation',
        session: { ...session, revision: session.revision + 1 },
      });
    }
  }
  await eraseSessions(transaction, sessions);
  await deleteUserMemberships(transaction, userId);
  await deleteOwnedRooms(transaction, userId);
  await revokeCalendarFeed(transaction, userId);
}
