import { assertPagePermission } from '../../access/pages.js';
import { assertCanManageShares } from '../../access/shares.js';
import { NotFoundError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { notifyInvitee } from '../notifications/service.js';
import { getUserSummary, resolveInvitee } from '../users/service.js';
import * as queries from './queries.js';

function publishShareChange(executor, { ownerId, share }) {
  const userIds = [ownerId, share.userId];
  publishChange(executor, { userIds, resource: 'shares', id: share.id });
  publishChange(executor, { userIds, resource: `${share.resourceType}s`, id: share.resourceId });
  if (share.resourceType === 'session') {
    // A session also grants its plan and its attached pages.
    publishChange(executor, { userIds: [share.userId], resource: 'pages' });
  }
}

async function announceShare(transaction, settings, { ownerId, share, resourceName }) {
  const owner = await getUserSummary(transaction, ownerId);
  const text = `${owner.displayName} shared “${resourceName || 'Untitled'}” with you`;
  const linkPath = `/${share.resourceType}s/${share.resourceId}`;
  await notifyInvitee(transaction, settings, {
    userId: share.userId,
    actorId: ownerId,
    text,
    linkPath,
  });
}

async function getManagedShare(executor, { ownerId, shareId }) {
  const share = await queries.selectShare(executor, shareId);
  if (!share) {
    throw new NotFoundError(`shareId=${shareId} does not exist`);
  }
  await assertCanManageShares(executor, { ...share, userId: ownerId });
  return share;
}

export async function listShares({ database }, options) {
  await assertCanManageShares(database, options);
  return queries.selectShares(database, options);
}

/** Shares with the person named by `userId` or `email`. Sharing again changes the permission. */
export async function createShare(context, { ownerId, userId, email, permission, ...resource }) {
  const { database, settings } = context;
  const { name } = await assertCanManageShares(database, { ...resource, userId: ownerId });
  const invitee = await resolveInvitee(context, { inviterId: ownerId, userId, email });

  return database.runTransaction(async (transaction) => {
    const values = { ...resource, userId: invitee.id, permission };
    const { id, isNew } = await queries.upsertShare(transaction, values);
    const share = await queries.selectShare(transaction, id);
    if (isNew) {
      await announceShare(transaction, settings, { ownerId, share, resourceName: name });
    }
    publishShareChange(transaction, { ownerId, share });
    return share;
  });
}

export async function updateShare({ database }, { ownerId, shareId, permission }) {
  const share = { ...(await getManagedShare(database, { ownerId, shareId })), permission };
  await queries.updatePermission(database, { shareId, permission });
  publishShareChange(database, { ownerId, share });
  return share;
}

export async function revokeShare({ database }, { ownerId, shareId }) {
  const share = await getManagedShare(database, { ownerId, shareId });
  await queries.deleteShare(database, shareId);
  publishShareChange(database, { ownerId, share });
}

export async function leavePage({ database }, { userId, pageId }) {
  const { ownerId } = await assertPagePermission(database, { userId, pageId, permission: 'view' });
  const share = await queries.deletePageShare(database, { pageId, userId });
  if (share) {
    publishShareChange(database, { ownerId, share });
  }
}
