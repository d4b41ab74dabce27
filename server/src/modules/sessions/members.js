import { ConflictError, NotFoundError } from '../../http/errors.js';
import { notifyUsers } from '../notifications/service.js';
import { applyRolePreset, DEFAULT_ROLE } from '../sessionTemplates/service.js';
import { resolveInvitee } from '../users/service.js';
import { announceToMembers, listActiveMembers } from './announcements.js';
import { publishAccessChange, runSessionChange } from './changes.js';
import * as queries from './memberQueries.js';
import { getSession } from './reading.js';

const MAX_MEMBER_COUNT = 100;

function findMember(members, memberId) {
  return members.find((member) => member.userId === memberId.toLowerCase());
}

function getMember(session, memberId) {
  const member = findMember(session.members, memberId);
  if (!member) {
    throw new NotFoundError(`userId=${memberId} is not a member of sessionId=${session.id}`);
  }
  return member;
}

/** Converts invitees to members, one for each person. Call it before opening a transaction. */
export async function resolveMembers(context, { ownerId, invitees }) {
  const membersById = new Map();
  for (const { userId, email, role = DEFAULT_ROLE, ...flags } of invitees) {
    const { id } = await resolveInvitee(context, { inviterId: ownerId, userId, email });
    membersById.set(id, { userId: id, ...applyRolePreset({ role, ...flags }) });
  }
  return [...membersById.values()];
}

/** Stores `members` and invites those who are not in the session yet. */
export async function addMembers(transaction, settings, { session, members }) {
  const activeMembers = listActiveMembers(session);
  const newMembers = members.filter((member) => !findMember(activeMembers, member.userId));
  if (activeMembers.length + newMembers.length > MAX_MEMBER_COUNT) {
    const detail = `sessionId=${session.id} allows ${MAX_MEMBER_COUNT} members`;
    throw new ConflictError('session_full', detail, { maxMemberCount: MAX_MEMBER_COUNT });
  }
  for (const member of members) {
    await queries.upsertMember(transaction, { ...member, sessionId: session.id });
  }
  // A cancelled session must not reappear in a calendar. Booking it again mails every member.
  if (session.status !== 'cancelled') {
    await announceToMembers(transaction, settings, {
      session,
      type: 'invitation',
      members: newMembers,
    });
  }
  const userIds = members.map((member) => member.userId);
  publishAccessChange(transaction, { userIds });
}

export async function inviteMember(context, { userId, sessionId, invitee }) {
  const { database, settings } = context;
  await getSession(database, { userId, sessionId, permission: 'owner' });
  const members = await resolveMembers(context, { ownerId: userId, invitees: [invitee] });
  return runSessionChange(database, { userId, sessionId }, async (transaction, session) => {
    await addMembers(transaction, settings, { session, members });
    return getMember(await getSession(transaction, { userId, sessionId }), members[0].userId);
  });
}

/** A new role presets both flags, except one that the same request sets. */
export function updateMember({ database }, { userId, sessionId, memberId, ...request }) {
  return runSessionChange(database, { userId, sessionId }, async (transaction, session) => {
    const changes = request.role ? applyRolePreset(request) : request;
    const member = { ...getMember(session, memberId), ...changes };
    await queries.updateMember(transaction, { ...member, sessionId });
    publishAccessChange(transaction, { userIds: [member.userId] });
    return member;
  });
}

async function revokeGrants(transaction, { session, userId }) {
  await queries.deleteMemberGrants(transaction, { sessionId: session.id, userId });
  // The others lose the pages that this user had attached.
  const userIds = [userId, session.ownerId, ...session.members.map((member) => member.userId)];
  publishAccessChange(transaction, { userIds });
}

export function removeMember({ database, settings }, { userId, sessionId, memberId }) {
  return runSessionChange(database, { userId, sessionId }, async (transaction, session) => {
    const member = getMember(session, memberId);
    await queries.deleteMember(transaction, { sessionId, userId: member.userId });
    await revokeGrants(transaction, { session, userId: member.userId });
    if (member.status !== 'declined' && session.status === 'booked') {
      await announceToMembers(transaction, settings, {
        session,
        type: 'removal',
        members: [member],
      });
    }
  });
}

function describeResponse({ session, member, status }) {
  const refusalVerb = member.status === 'accepted' ? 'left' : 'declined';
  const verb = status === 'accepted' ? 'is coming to' : refusalVerb;
  return `${member.user.displayName} ${verb} “${session.name}”`;
}

/** Accepts or declines. Declining after accepting is leaving; either way the access ends. */
export function respondToInvitation({ database }, { userId, sessionId, status }) {
  const access = { userId, sessionId, permission: 'view' };
  return runSessionChange(database, access, async (transaction, session) => {
    if (session.ownerId === userId) {
      throw new ConflictError('owner_cannot_leave', `userId=${userId} owns sessionId=${sessionId}`);
    }
    if (status === 'declined') {
      await revokeGrants(transaction, { session, userId });
    }
    // A user with only a share has no membership to update.
    const member = findMember(session.members, userId);
    if (member && member.status !== status) {
      await queries.updateMember(transaction, { sessionId, userId, status });
      await notifyUsers(transaction, {
        userIds: [session.ownerId],
        actorId: userId,
        text: describeResponse({ session, member, status }),
        linkPath: `/sessions/${session.id}`,
      });
    }
  });
}
