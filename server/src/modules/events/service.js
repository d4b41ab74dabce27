import sql from 'sql-template-tag';
import { batchCalls } from '../../database/batches.js';

export const CHANGE_CHANNEL = 'resource_changes';
// A NOTIFY payload holds 8,000 bytes, and each id takes 39.
const MAX_USER_IDS_PER_NOTIFICATION = 150;

const sendNotification = batchCalls((database, payloads) =>
  database.execute(sql`
    SELECT pg_notify(${CHANGE_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload
  `)
);

/**
 * Tells the devices of `userIds` that a resource changed, once the transaction has committed.
 * The event carries no content: the app refetches every query whose key starts with `resource`.
 *
 * @param {{ userIds: string[], resource: string, id?: string }} change
 */
export function publishChange(executor, { userIds, resource, id }) {
  const uniqueUserIds = [...new Set(userIds)];
  executor.runAfterCommit(async (database) => {
    for (let index = 0; index < uniqueUserIds.length; index += MAX_USER_IDS_PER_NOTIFICATION) {
      const recipientIds = uniqueUserIds.slice(index, index + MAX_USER_IDS_PER_NOTIFICATION);
      await sendNotification(database, JSON.stringify({ userIds: recipientIds, resource, id }));
    }
  });
}
