import { listParticipantIds } from '../../access/sessions.js';
import { revokeCalendarFeed } from '../calendar/service.js';
import { publishChange } from '../events/service.js';
import { erasePage } from '../pages/service.js';
import { deleteOwnedRooms } from '../rooms/service.js';
import { announceToMembers } from './announcements.js';
import { publishAccessChange, runSessionChange } from './changes.js';
import { deleteUserMemberships } from './memberQueries.js';
import * as queries from './queries.js';
import { assertStatus } from './transitions.js';

/** Files stay in their owners' drives. Returns the ids of the former participants. */
async function eraseSession(transaction, session) {
  const userIds = await listParticipantIds(transaction, session.id);
  await erasePage(transaction, session.planPageId);
  await queries.deleteSession(transaction, session.id);
  publishAccessChange(transaction, { userIds });
  return userIds;
}

/** A booked or live session is cancelled or ended first, so that its members are told. */
export function deleteSession({ database }, { userId, sessionId }) {
  return runSessionChange(database, { userId, sessionId }, async (transaction, session) => {
    assertStatus(session, ['draft', 'done', 'cancelled']);
    await eraseSession(transaction, session);
  });
}

/**
 * Erases a user's sessions, plans, rooms, memberships and calendar feed. The members of their future
 * bookings get a cancellation.
 */
export async function eraseUserSessions(transaction, { settings, clock }, userId) {
  for (const session of await queries.selectOwnedSessions(transaction, userId)) {
    if (session.status === 'booked' && session.endAt > clock.getCurrentTime()) {
      await announceToMembers(transaction, settings, {
        type: 'cancellation',
        session: { ...session, revision: session.revision + 1 },
      });
    }
    const userIds = await eraseSession(transaction, session);
    publishChange(transaction, { userIds, resource: 'sessions', id: session.id });
  }
  await deleteUserMemberships(transaction, userId);
  await deleteOwnedRooms(transaction, userId);
  await revokeCalendarFeed(transaction, userId);
}
