import sql from 'sql-template-tag';
import { assertPermission } from './permissions.js';

/** Builds the user's permission on the row of `folders` in scope, or null. Shares are inherited. */
export function buildFolderPermission(userId) {
  return sql`CASE WHEN folders.owner_id = ${userId} THEN 'owner'::permission ELSE (
    SELECT max(permission) FROM shares
    WHERE resource_type = 'folder' AND resource_id = ANY(folders.path_ids) AND user_id = ${userId}
  ) END`;
}

/** Builds a SELECT of the ids of the files or folders that are shared with the user by name. */
export function buildSharedIds(resourceType, userId) {
  return sql`
    SELECT resource_id FROM shares WHERE user_id = ${userId} AND resource_type = ${resourceType}
  `;
}

/** Builds a SELECT of the ids of every folder that the user can read. */
export function buildReadableFolderIds(userId) {
  return sql`
    SELECT id FROM folders
    WHERE owner_id = ${userId} OR path_ids && ARRAY(${buildSharedIds('folder', userId)})
  `;
}

/** Returns the folder's `id`, `ownerId`, `pathIds` and the user's `permission`. */
export async function assertFolderPermission(executor, { userId, folderId, permission }) {
  const folder = await executor.queryRow(sql`
    SELECT id, owner_id, path_ids, ${buildFolderPermission(userId)} AS permission
    FROM folders WHERE id = ${folderId}
  `);
  return assertPermission(folder, permission, `folderId=${folderId}`);
}

/** Returns the ids of the users who can read the folder or one of its descendants. */
export async function listFolderReaderIds(executor, folderId) {
  const rows = await executor.queryRows(sql`
    SELECT owner_id AS user_id FROM folders WHERE id = ${folderId}
    UNION
    SELECT user_id FROM folders
    JOIN shares ON resource_type = 'folder' AND resource_id = ANY(path_ids)
    WHERE path_ids @> ARRAY[${folderId}::uuid]
  `);
  return rows.map((row) => row.userId);
}
