import sql from 'sql-template-tag';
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
