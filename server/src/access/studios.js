import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

/** A condition on `studios`, which may be the null side of an outer join. */
export const IS_PUBLIC_STUDIO = sql`studios.taken_down_at IS NULL`;

/**
 * Returns the user's `permission`: `view` for the live page, `edit` for a designer, who also reads
 * and saves the draft, or `owner`. `userId` is undefined for an anonymous visitor.
 */
export async function assertStudioPermission(executor, { userId = null, ownerId, permission }) {
  const studio = await executor.queryRow(sql`
    SELECT CASE
      WHEN users.id = ${userId} THEN 'owner'
      WHEN EXISTS (
        SELECT FROM studio_designers WHERE owner_id = users.id AND designer_id = ${userId}
      ) THEN 'edit'
      WHEN ${IS_PUBLIC_STUDIO} THEN 'view'
    END AS permission
    FROM users LEFT JOIN studios ON studios.owner_id = users.id
    WHERE users.id = ${ownerId} AND users.deleted_at IS NULL
  `);
  // To visitors, a studio that was taken down does not exist.
  const visibleStudio = studio?.permission ? studio : undefined;
  return assertPermission(visibleStudio, permission, `The studio of ownerId=${ownerId}`);
}

/** The owner removes any designer, and a designer may leave. */
export function assertCanRemoveDesigner(executor, { userId, ownerId, designerId }) {
  const permission = designerId === userId ? 'edit' : 'owner';
  return assertStudioPermission(executor, { userId, ownerId, permission });
}
