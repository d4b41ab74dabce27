import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

/** Only the giver takes space back. Returns the allocation's `recipientId` and `sizeBytes`. */
export async function assertCanReclaimAllocation(executor, { userId, allocationId }) {
  const allocation = await executor.queryRow(sql`
    SELECT recipient_id, size_bytes, CASE WHEN giver_id = ${userId} THEN 'owner' END AS permission
    FROM storage_allocations WHERE id = ${allocationId}
  `);
  return assertPermission(allocation, 'owner', `allocationId=${allocationId}`);
}
