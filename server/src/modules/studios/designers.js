import { assertCanRemoveDesigner, assertStudioPermission } from '../../access/studios.js';
import { lockUnblockedPair } from '../../access/users.js';
import { publishChange } from '../events/service.js';
import { notifyInvitee } from '../notifications/service.js';
import { getUserSummary, resolveInvitee } from '../users/service.js';
import * as queries from './queries.js';

/** Tells the owner and the designers that the studio changed. */
export async function publishStudioChange(executor, ownerId) {
  const designerIds = await queries.selectDesignerIds(executor, ownerId);
  publishChange(executor, { userIds: [ownerId, ...designerIds], resource: 'studios', id: ownerId });
}

export async function listDesigners({ database }, options) {
  await assertStudioPermission(database, { ...options, permission: 'owner' });
  return queries.selectDesigners(database, options);
}

export function listDesignedStudios({ database }, options) {
  return queries.selectDesignedStudios(database, options);
}

async function announceInvitation(transaction, settings, { ownerId, designerId }) {
  const owner = await getUserSummary(transaction, ownerId);
  const text = `${owner.displayName} invited you to design their studio page`;
  const linkPath = `/studio-drafts/${ownerId}`;
  await notifyInvitee(transaction, settings, {
    userId: designerId,
    actorId: ownerId,
    text,
    linkPath,
  });
}

/** Adds the person named by `designerId` or `email`. */
export async function addDesigner(context, { userId, ownerId, designerId, email }) {
  const { database, settings } = context;
  await assertStudioPermission(database, { userId, ownerId, permission: 'owner' });
  const invitee = await resolveInvitee(context, { inviterId: userId, userId: designerId, email });
  const invitation = { ownerId: userId, designerId: invitee.id };
  await database.runTransaction(async (transaction) => {
    await lockUnblockedPair(transaction, { userId, otherUserId: invitee.id });
    if (await queries.insertDesigner(transaction, invitation)) {
      await announceInvitation(transaction, settings, invitation);
      await publishStudioChange(transaction, userId);
    }
  });
}

export async function revokeDesignerAccess(executor, { ownerId, designerId }) {
  await queries.deleteDesigner(executor, { ownerId, designerId });
  publishChange(executor, { userIds: [ownerId, designerId], resource: 'studios', id: ownerId });
}

export async function removeDesigner({ database }, options) {
  await assertCanRemoveDesigner(database, options);
  await revokeDesignerAccess(database, options);
}
