import sql, { join } from 'sql-template-tag';
import {
  buildDrivePermission,
  buildFilePermission,
  buildParticipantCondition,
  buildReadableFiles,
} from '../../access/files.js';
import { buildReadableFolderIds, buildSharedIds } from '../../access/folders.js';
import { buildAssignments, buildFoldedContainsCondition } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';
import { buildUploadedFileId, VERSION_COLUMNS } from './versionQueries.js';

const SORT_OPTIONS = {
  recent: { sortColumn: 'updated_at' },
  name: { sortColumn: 'name COLLATE natural_order', isAscending: true },
  size: { sortColumn: 'size_bytes' },
};

function buildFileSelect(userId, source = sql`files`) {
  return sql`
    SELECT files.id, files.owner_id, folder_id, files.session_id, files.name, kind,
      current_size_bytes AS size_bytes, storage_key, files.created_at, updated_at,
      ${VERSION_COLUMNS}, users.summary AS owner, ${buildFilePermission(userId)} AS permission,
      ${buildDrivePermission(userId)} IS NOT NULL AS can_see_history,
      (SELECT count(*) FROM file_versions WHERE file_id = files.id) AS version_count,
      (
        SELECT name FROM sessions
        WHERE sessions.id = files.session_id AND ${buildParticipantCondition(userId)}
      ) AS session_name
    FROM ${source}
    JOIN file_versions ON file_id = files.id AND file_versions.version = files.version
    JOIN stored_objects ON stored_objects.id = files.stored_object_id
    JOIN users ON users.id = files.owner_id
  `;
}

/** Returns the `condition`, and any `source`, that limit a list to files that the user can read. */
function buildScope({ userId, scope, folderId, sessionId }) {
  if (folderId) {
    return { condition: sql`folder_id = ${folderId}` };
  }
  if (sessionId) {
    const isReadable = sql`${buildFilePermission(userId)} IS NOT NULL`;
    return { condition: sql`files.session_id = ${sessionId} AND ${isReadable}` };
  }
  if (scope === 'readable') {
    return { source: buildReadableFiles(userId), condition: sql`TRUE` };
  }
  const conditionsByScope = {
    owned: sql`files.owner_id = ${userId}`,
    // A file in a folder that is no longer shared with its owner still uses the owner's quota.
    root: sql`files.owner_id = ${userId}
      AND (folder_id IS NULL OR folder_id NOT IN (${buildReadableFolderIds(userId)}))`,
    shared: sql`files.id IN (${buildSharedIds('file', userId)})`,
  };
  return { condition: conditionsByScope[scope] };
}

export function selectFile(executor, { userId, fileId }) {
  return executor.queryRow(sql`${buildFileSelect(userId)} WHERE files.id = ${fileId}`);
}

export function selectFiles(executor, options) {
  const { userId, kind, mediaType, uploadId, query, sort, cursor, limit } = options;
  const { source, condition } = buildScope(options);
  const conditions = [
    condition,
    kind && sql`kind = ${kind}`,
    mediaType && sql`media_type = ${mediaType}`,
    uploadId && sql`files.id = (${buildUploadedFileId({ userId, uploadId })})`,
    query && buildFoldedContainsCondition('files.folded_name', query),
  ].filter(Boolean);
  const statement = sql`${buildFileSelect(userId, source)} WHERE ${join(conditions, ' AND ')}`;
  return queryList(executor, statement, { ...SORT_OPTIONS[sort], cursor, limit });
}

/** Returns the ids of the owner's files: all of them, or those below `folderId`. */
export async function selectOwnedFileIds(executor, { ownerId, folderId }) {
  const folderCondition = folderId
    ? sql`folder_id IN (SELECT id FROM folders WHERE path_ids @> ARRAY[${folderId}::uuid])`
    : sql`TRUE`;
  const rows = await executor.queryRows(sql`
    SELECT id FROM files WHERE owner_id = ${ownerId} AND ${folderCondition}
  `);
  return rows.map((row) => row.id);
}

/** Resolves to false when a file with this id exists. */
export async function insertFile(executor, file) {
  const { fileId, ownerId, folderId, sessionId, name, kind, storedObjectId } = file;
  const rowCount = await executor.execute(sql`
    INSERT INTO files (id, owner_id, folder_id, session_id, name, kind, stored_object_id)
    VALUES (${fileId}, ${ownerId}, ${folderId}, ${sessionId}, ${name}, ${kind}, ${storedObjectId})
    ON CONFLICT (id) DO NOTHING
  `);
  return rowCount > 0;
}

export async function updateFile(executor, fileId, changes) {
  const assignments = buildAssignments({
    name: changes.name,
    kind: changes.kind,
    folder_id: changes.folderId,
    version: changes.version,
    stored_object_id: changes.storedObjectId,
    current_size_bytes: changes.sizeBytes,
    charged_bytes: changes.chargedBytes,
    updated_at: changes.updatedAt,
  });
  await executor.execute(sql`UPDATE files SET ${assignments} WHERE id = ${fileId}`);
}

/** Returns the `chargedBytes` and `storedObjectIds` of each deleted file. */
export function deleteFiles(executor, fileIds) {
  return executor.queryRows(sql`
    DELETE FROM files WHERE id = ANY(${fileIds})
    RETURNING charged_bytes,
      ARRAY(SELECT stored_object_id FROM file_versions WHERE file_id = files.id) AS stored_object_ids
  `);
}
