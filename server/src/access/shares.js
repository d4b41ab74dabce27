import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

const SHAREABLE_RESOURCES = {
  page: sql`SELECT id, owner_id, title AS name FROM pages`,
  file: sql`SELECT id, owner_id, name FROM files`,
  folder: sql`SELECT id, owner_id, name FROM folders`,
  session: sql`SELECT id, owner_id, name FROM sessions`,
};

/** Only a resource's owner sees and changes its shares. Returns the resource's `name`. */
export async function assertCanManageShares(executor, { userId, resourceType, resourceId }) {
  const resource = await executor.queryRow(sql`
    SELECT name, CASE WHEN owner_id = ${userId} THEN 'owner' END AS permission
    FROM (${SHAREABLE_RESOURCES[resourceType]}) AS resources
    WHERE id = ${resourceId}
  `);
  return assertPermission(resource, 'owner', `${resourceType}Id=${resourceId}`);
}
