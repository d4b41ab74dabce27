import { assertCanReclaimAllocation } from '../../access/storage.js';
import { ConflictError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { notifyUsers } from '../notifications/service.js';
import { getUserSummary, lockUser, resolveInvitee } from '../users/service.js';
import * as queries from './queries.js';

// The default of users.storage_quota_bytes.
const FREE_QUOTA_BYTES = 500 * 1024 ** 2;

/** Only space that the user bought, and has neither filled nor given away, can be allocated. */
function getAllocatableBytes({ storageQuotaBytes, receivedBytes, freeBytes }) {
  return Math.max(0, Math.min(storageQuotaBytes - FREE_QUOTA_BYTES - receivedBytes, freeBytes));
}

async function lockUsers(transaction, userIds) {
  for (const userId of userIds.toSorted()) {
    await lockUser(transaction, userId);
  }
}

async function transferQuota(transaction, { fromId, toId, sizeBytes }) {
  await queries.updateQuotaBytes(transaction, { userId: fromId, deltaBytes: -sizeBytes });
  await queries.updateQuotaBytes(transaction, { userId: toId, deltaBytes: sizeBytes });
  publishChange(transaction, { userIds: [fromId, toId], resource: 'me' });
}

export async function getStorage({ database }, { userId }) {
  const quota = await queries.selectQuota(database, userId);
  return {
    storageQuotaBytes: quota.storageQuotaBytes,
    storageUsedBytes: quota.storageUsedBytes,
    allocatableBytes: getAllocatableBytes(quota),
    kinds: await queries.selectUsageByKind(database, userId),
  };
}

export function listAllocations({ database }, options) {
  return queries.selectAllocations(database, options);
}

/** Gives space to the person named by `userId` or `email`, adding to any earlier allocation. */
export async function allocateStorage(context, { giverId, userId, email, sizeBytes }) {
  const recipient = await resolveInvitee(context, { inviterId: giverId, userId, email });
  const recipientId = recipient.id;
  return context.database.runTransaction(async (transaction) => {
    await lockUsers(transaction, [giverId, recipientId]);
    const allocatableBytes = getAllocatableBytes(await queries.selectQuota(transaction, giverId));
    if (sizeBytes > allocatableBytes) {
      const detail = `sizeBytes=${sizeBytes} exceeds allocatableBytes=${allocatableBytes}`;
      throw new ConflictError('allocation_too_large', detail);
    }
    await transferQuota(transaction, { fromId: giverId, toId: recipientId, sizeBytes });
    const giver = await getUserSummary(transaction, giverId);
    await notifyUsers(transaction, {
      userIds: [recipientId],
      actorId: giverId,
      text: `${giver.displayName} gave you Drive space`,
      linkPath: '/storage',
    });
    const allocation = await queries.upsertAllocation(transaction, {
      giverId,
      recipientId,
      sizeBytes,
    });
    return { ...allocation, isGiven: true, user: recipient };
  });
}

/** Takes back the part of an allocation that the recipient has not filled. */
export function reclaimAllocation({ database }, { userId, allocationId }) {
  return database.runTransaction(async (transaction) => {
    const getAllocation = () => assertCanReclaimAllocation(transaction, { userId, allocationId });
    const { recipientId } = await getAllocation();
    await lockUsers(transaction, [userId, recipientId]);
    const allocation = await getAllocation();
    const { freeBytes } = await queries.selectQuota(transaction, recipientId);
    const sizeBytes = Math.min(allocation.sizeBytes, freeBytes);
    if (sizeBytes === 0) {
      throw new ConflictError('allocation_in_use', `allocationId=${allocationId} is fully used`);
    }
    await queries.reduceAllocation(transaction, { allocationId, sizeBytes });
    await transferQuota(transaction, { fromId: recipientId, toId: userId, sizeBytes });
    return { reclaimedBytes: sizeBytes };
  });
}
