import sql from 'sql-template-tag';
import { buildAssignments } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';

export function selectStudio(executor, ownerId) {
  return executor.queryRow(sql`
    SELECT users.summary AS owner, bio, draft_content, live_content, published_at,
      coalesce(draft_version, 0) AS version, taken_down_at IS NOT NULL AS is_taken_down
    FROM users LEFT JOIN studios ON owner_id = users.id
    WHERE users.id = ${ownerId}
  `);
}

/** Creates the row if needed, and returns the studio under its row lock. */
export async function lockStudio(transaction, ownerId) {
  await transaction.execute(sql`
    INSERT INTO studios (owner_id) VALUES (${ownerId})
    ON CONFLICT (owner_id) DO UPDATE SET draft_version = studios.draft_version
  `);
  return selectStudio(transaction, ownerId);
}

export async function updateStudio(executor, ownerId, changes) {
  const assignments = buildAssignments({
    draft_content: JSON.stringify(changes.draftContent),
    live_content: JSON.stringify(changes.liveContent),
    draft_version: changes.version,
    published_at: changes.publishedAt,
    taken_down_at: changes.takenDownAt,
  });
  await executor.execute(sql`UPDATE studios SET ${assignments} WHERE owner_id = ${ownerId}`);
}

/** Returns the editor's new count of unpublished changes. */
export async function incrementChangeCount(executor, { ownerId, editorId }) {
  const { changeCount } = await executor.queryRow(sql`
    INSERT INTO studio_edits (owner_id, editor_id) VALUES (${ownerId}, ${editorId})
    ON CONFLICT (owner_id, editor_id) DO UPDATE SET change_count = studio_edits.change_count + 1
    RETURNING change_count
  `);
  return changeCount;
}

export function selectEdits(executor, ownerId) {
  return executor.queryRows(sql`
    SELECT users.summary AS editor, change_count FROM studio_edits JOIN users ON users.id = editor_id
    WHERE owner_id = ${ownerId} ORDER BY change_count DESC, editor_id
  `);
}

export async function deleteEdits(executor, ownerId) {
  await executor.execute(sql`DELETE FROM studio_edits WHERE owner_id = ${ownerId}`);
}

export async function selectCreditedDesigners(executor, designerIds) {
  const rows = await executor.queryRows(sql`
    SELECT summary FROM users
    WHERE id = ANY(${designerIds}) AND activated_at IS NOT NULL AND deleted_at IS NULL
    ORDER BY handle
  `);
  return rows.map((row) => row.summary);
}

export function selectMediaVersions(executor, versionIds) {
  return executor.queryRows(sql`
    SELECT file_versions.id AS version_id, stored_object_id, media_type, duration_ms, peaks,
      has_processing_failed
    FROM file_versions JOIN stored_objects ON stored_objects.id = stored_object_id
    WHERE file_versions.id = ANY(${versionIds})
  `);
}

/** Returns the file's version with `versionId`, or its current one. */
export function selectFileVersion(executor, { fileId, versionId = null }) {
  return executor.queryRow(sql`
    SELECT file_versions.id, media_type FROM files
    JOIN file_versions ON file_id = files.id
    JOIN stored_objects ON stored_objects.id = file_versions.stored_object_id
    WHERE files.id = ${fileId}
      AND coalesce(file_versions.id = ${versionId}, file_versions.version = files.version)
  `);
}

export function selectDesigners(executor, { ownerId, cursor, limit }) {
  const statement = sql`
    SELECT designer_id AS id, users.summary AS user, studio_designers.created_at
    FROM studio_designers JOIN users ON users.id = designer_id WHERE owner_id = ${ownerId}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export async function selectDesignerIds(executor, ownerId) {
  const rows = await executor.queryRows(sql`
    SELECT designer_id FROM studio_designers WHERE owner_id = ${ownerId}
  `);
  return rows.map((row) => row.designerId);
}

export function selectDesignedStudios(executor, { userId, cursor, limit }) {
  const statement = sql`
    SELECT owner_id AS id, users.summary AS user, studio_designers.created_at
    FROM studio_designers JOIN users ON users.id = owner_id WHERE designer_id = ${userId}
  `;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

/** Resolves to false when the person is a designer already. */
export async function insertDesigner(executor, { ownerId, designerId }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO studio_designers (owner_id, designer_id) VALUES (${ownerId}, ${designerId})
    ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}

export async function deleteDesigner(executor, { ownerId, designerId }) {
  await executor.execute(sql`
    DELETE FROM studio_designers WHERE owner_id = ${ownerId} AND designer_id = ${designerId}
  `);
}

export async function deleteStudioRows(executor, userId) {
  await executor.execute(sql`DELETE FROM studios WHERE owner_id = ${userId}`);
  await executor.execute(sql`
    DELETE FROM studio_designers WHERE owner_id = ${userId} OR designer_id = ${userId}
  `);
}
