import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

/** Needs `file_versions` and `stored_objects` in scope. */
export const VERSION_COLUMNS = sql`
  file_versions.id AS version_id, file_versions.version, markers_ms, content_type, media_type,
  duration_ms, peaks, loudness_lufs, sample_rate, bit_depth, aspect_ratio, variants,
  has_processing_failed,
  ARRAY(
    SELECT guest_name FROM file_approvals WHERE version_id = file_versions.id ORDER BY created_at
  ) AS approver_names
`;

const SELECT_VERSIONS = sql`
  SELECT file_versions.id, file_id, stored_object_id, uploaded_name, size_bytes,
    file_versions.created_at, ${VERSION_COLUMNS}, users.summary AS uploader
  FROM file_versions
  JOIN stored_objects ON stored_objects.id = stored_object_id
  LEFT JOIN users ON users.id = uploader_id
`;

/** Returns the version with `versionId`, or the newest one. */
export function selectVersion(executor, { fileId, versionId }) {
  return executor.queryRow(sql`
    ${SELECT_VERSIONS}
    WHERE file_id = ${fileId} AND ${versionId ? sql`file_versions.id = ${versionId}` : sql`TRUE`}
    ORDER BY version DESC LIMIT 1
  `);
}

export function selectVersions(executor, { fileId, cursor, limit }) {
  const statement = sql`${SELECT_VERSIONS} WHERE file_id = ${fileId}`;
  return queryList(executor, statement, { sortColumn: 'version', cursor, limit });
}

export function buildUploadedFileId({ userId, uploadId }) {
  return sql`
    SELECT file_id FROM file_versions WHERE uploader_id = ${userId} AND upload_id = ${uploadId}
  `;
}

export async function selectUploadedFileId(executor, upload) {
  const row = await executor.queryRow(buildUploadedFileId(upload));
  return row?.fileId;
}

export function selectFilesByObject(executor, storedObjectId) {
  return executor.queryRows(sql`
    SELECT id, owner_id, name FROM files
    WHERE id IN (SELECT file_id FROM file_versions WHERE stored_object_id = ${storedObjectId})
  `);
}

/** Returns what the file is charged now, and the `storedBytes` that its versions take. */
export function selectFileCharge(executor, fileId) {
  return executor.queryRow(sql`
    SELECT owner_id, name, charged_bytes, (
      SELECT sum(size_bytes) FROM stored_objects
      WHERE id IN (SELECT stored_object_id FROM file_versions WHERE file_id = files.id)
    ) AS stored_bytes
    FROM files WHERE id = ${fileId}
  `);
}

export async function insertVersion(executor, version) {
  const { fileId, storedObjectId, userId, uploadId, uploadedName, markersMs = [] } = version;
  await executor.execute(sql`
    INSERT INTO file_versions
      (file_id, version, stored_object_id, uploader_id, upload_id, uploaded_name, markers_ms)
    SELECT ${fileId}, coalesce(max(version), 0) + 1, ${storedObjectId}, ${userId}, ${uploadId},
      ${uploadedName}, ${markersMs}
    FROM file_versions WHERE file_id = ${fileId}
  `);
}

export async function deleteVersion(executor, versionId) {
  await executor.execute(sql`DELETE FROM file_versions WHERE id = ${versionId}`);
}
