import sql from 'sql-template-tag';
import { buildAssignments } from '../../database/fragments.js';

export function selectStoredObject(executor, storedObjectId) {
  return executor.queryRow(sql`
    SELECT id, storage_key, size_bytes, content_type, media_type, variants, has_processing_failed
    FROM stored_objects WHERE id = ${storedObjectId}
  `);
}

export function insertStoredObject(executor, object) {
  const { storageKey, sizeBytes, contentType, mediaType, durationMs, aspectRatio } = object;
  return executor.queryRow(sql`
    INSERT INTO stored_objects
      (storage_key, size_bytes, content_type, media_type, duration_ms, aspect_ratio, variants)
    VALUES (${storageKey}, ${sizeBytes}, ${contentType}, ${mediaType}, ${durationMs},
      ${aspectRatio}, ${JSON.stringify(object.variants ?? {})})
    RETURNING id
  `);
}

/** Resolves to false when the object no longer exists. */
export async function updateMediaProperties(executor, storedObjectId, properties) {
  const assignments = buildAssignments({
    media_type: properties.mediaType,
    duration_ms: properties.durationMs,
    peaks: properties.peaks,
    loudness_lufs: properties.loudnessLufs,
    sample_rate: properties.sampleRate,
    bit_depth: properties.bitDepth,
    aspect_ratio: properties.aspectRatio,
    has_processing_failed: properties.hasProcessingFailed,
    variants: JSON.stringify(properties.variants ?? {}),
  });
  const rowCount = await executor.execute(sql`
    UPDATE stored_objects SET ${assignments} WHERE id = ${storedObjectId}
  `);
  return rowCount > 0;
}

export function deleteStoredObject(executor, storedObjectId) {
  return executor.queryRow(sql`
    DELETE FROM stored_objects WHERE id = ${storedObjectId} RETURNING storage_key
  `);
}

export async function selectIdsWithoutVersion(executor) {
  const rows = await executor.queryRows(sql`
    SELECT id FROM stored_objects
    WHERE NOT EXISTS (SELECT FROM file_versions WHERE stored_object_id = stored_objects.id)
  `);
  return rows.map((row) => row.id);
}

export async function selectUnprocessedIds(executor) {
  const rows = await executor.queryRows(sql`
    SELECT id FROM stored_objects
    WHERE media_type IN ('audio', 'video') AND NOT variants ? 'stream' AND NOT has_processing_failed
  `);
  return rows.map((row) => row.id);
}
