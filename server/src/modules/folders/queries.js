import sql from 'sql-template-tag';
import {
  buildFolderPermission,
  buildReadableFolderIds,
  buildSharedIds,
} from '../../access/folders.js';
import { buildContainsCondition } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';

function buildFolderSelect(userId) {
  return sql`
    SELECT folders.id, parent_id, name, owner_id, users.summary AS owner,
      ${buildFolderPermission(userId)} AS permission,
      (SELECT count(*) FROM files WHERE folder_id = folders.id) AS file_count,
      (SELECT count(*) FROM folders AS children WHERE parent_id = folders.id) AS folder_count,
      ARRAY(
        SELECT summary FROM shares JOIN users ON users.id = user_id
        WHERE resource_type = 'folder' AND resource_id = folders.id AND folders.owner_id = ${userId}
        ORDER BY shares.created_at LIMIT 10
      ) AS shared_with
    FROM folders JOIN users ON users.id = owner_id
  `;
}

function buildScopeCondition({ userId, scope, parentId }) {
  if (parentId) {
    return sql`parent_id = ${parentId}`;
  }
  return {
    root: sql`owner_id = ${userId} AND parent_id IS NULL`,
    shared: sql`folders.id IN (${buildSharedIds('folder', userId)})`,
    readable: sql`folders.id IN (${buildReadableFolderIds(userId)})`,
  }[scope];
}

export function selectFolder(executor, { userId, folderId }) {
  return executor.queryRow(sql`${buildFolderSelect(userId)} WHERE folders.id = ${folderId}`);
}

export function selectFolders(executor, options) {
  const { userId, query, cursor, limit } = options;
  const statement = sql`
    ${buildFolderSelect(userId)}
    WHERE ${buildScopeCondition(options)}
      AND ${query ? buildContainsCondition('name', query) : sql`TRUE`}
  `;
  const listOptions = { sortColumn: 'fold_text(name)', isAscending: true, cursor, limit };
  return queryList(executor, statement, listOptions);
}

export function selectRootFolder(executor, { ownerId, name }) {
  return executor.queryRow(sql`
    SELECT id FROM folders
    WHERE owner_id = ${ownerId} AND parent_id IS NULL AND fold_text(name) = fold_text(${name})
    ORDER BY created_at LIMIT 1
  `);
}

/** Counts the levels of the folder's subtree, itself included. */
export async function countSubtreeLevels(executor, folderId) {
  const { levelCount } = await executor.queryRow(sql`
    SELECT max(cardinality(path_ids) - array_position(path_ids, ${folderId}::uuid)) + 1 AS level_count
    FROM folders WHERE path_ids @> ARRAY[${folderId}::uuid]
  `);
  return levelCount;
}

export function insertFolder(executor, { ownerId, ancestorIds, name }) {
  return executor.queryRow(sql`
    INSERT INTO folders (owner_id, parent_id, ancestor_ids, name)
    VALUES (${ownerId}, ${ancestorIds.at(-1)}, ${ancestorIds}, ${name}) RETURNING id
  `);
}

export async function updateName(executor, { folderId, name }) {
  await executor.execute(sql`UPDATE folders SET name = ${name} WHERE id = ${folderId}`);
}

/** Gives the folder new ancestors, and rewrites the paths of its descendants. */
export async function updateAncestors(executor, { folderId, ancestorIds }) {
  await executor.execute(sql`
    UPDATE folders SET
      parent_id = CASE WHEN id = ${folderId} THEN ${ancestorIds.at(-1)} ELSE parent_id END,
      ancestor_ids =
        ${ancestorIds}::uuid[] || ancestor_ids[array_position(path_ids, ${folderId}::uuid):]
    WHERE path_ids @> ARRAY[${folderId}::uuid]
  `);
}

export async function deleteFolder(executor, folderId) {
  await executor.execute(sql`DELETE FROM folders WHERE id = ${folderId}`);
}

export async function deleteOwnedFolders(executor, ownerId) {
  await executor.execute(sql`DELETE FROM folders WHERE owner_id = ${ownerId}`);
}
