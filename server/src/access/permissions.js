import sql, { raw } from 'sql-template-tag';
import { ForbiddenError, NotFoundError } from '../http/errors.js';

// The same order as the `permission` type in PostgreSQL.
const PERMISSIONS = ['view', 'comment', 'edit', 'owner'];

/**
 * Returns `resource` when its `permission` (null for none) is at least `requiredPermission`.
 *
 * @param {{ permission: string | null } | undefined} resource Undefined when it does not exist.
 * @param {string} description Names the resource in the error, such as `pageId=…`.
 */
export function assertPermission(resource, requiredPermission, description) {
  if (!resource) {
    throw new NotFoundError(`${description} does not exist`);
  }
  if (PERMISSIONS.indexOf(resource.permission) < PERMISSIONS.indexOf(requiredPermission)) {
    throw new ForbiddenError(`${description} requires permission=${requiredPermission}`);
  }
  return resource;
}

/** Builds the permission that a share by name gives, or null. `resourceId` may be a fragment. */
export function buildSharePermission({ resourceType, resourceId, userId }) {
  return sql`(
    SELECT permission FROM shares
    WHERE resource_type = ${resourceType} AND resource_id = ${resourceId} AND user_id = ${userId}
  )`;
}

/**
 * Builds a FROM item named `tableName` with the user's own rows and those in `sharedIds`. With the
 * filter outside the union, the user's own rows are read through the indexes on owner_id, in order.
 * OFFSET 0 keeps outer conditions out of the second branch, so that it reads by id alone.
 *
 * @param {object} options.sharedIds A SELECT of the ids of other users' rows.
 */
export function buildReadableRows(tableName, { userId, sharedIds }) {
  const table = raw(tableName);
  return sql`(
    SELECT * FROM (
      SELECT owner_id AS reader_id, * FROM ${table}
      UNION ALL
      (SELECT ${userId}::uuid, * FROM ${table} WHERE id = ANY(ARRAY(${sharedIds})) OFFSET 0)
    ) AS candidates
    WHERE reader_id = ${userId}
  ) AS ${table}`;
}
