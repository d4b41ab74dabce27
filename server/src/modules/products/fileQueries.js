import sql from 'sql-template-tag';

export function selectProductFiles(executor, productId) {
  return executor.queryRows(sql`
    SELECT product_files.id, product_files.name, stored_objects.size_bytes
    FROM product_files
    LEFT JOIN files ON files.id = file_id
    JOIN stored_objects
      ON stored_objects.id = coalesce(product_files.stored_object_id, files.stored_object_id)
    WHERE product_id = ${productId} AND removed_at IS NULL
    ORDER BY product_files.created_at
  `);
}

/** Resolves to false when the product already has the file. */
export async function insertProductFile(executor, { productId, fileId }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO product_files (product_id, file_id, name)
    SELECT ${productId}, id, name FROM files WHERE id = ${fileId}
    ON CONFLICT DO NOTHING
  `);
  return rowCount === 1;
}

/** Makes the product refer to each file's current bytes, so that they outlive the file. */
export async function retainProductFiles(executor, { productId, shouldOverwrite = false }) {
  await executor.execute(sql`
    UPDATE product_files SET stored_object_id = files.stored_object_id, name = files.name
    FROM files
    WHERE files.id = file_id AND product_id = ${productId} AND removed_at IS NULL
      AND (${shouldOverwrite} OR product_files.stored_object_id IS NULL)
  `);
}

export async function markProductFileRemoved(executor, { productFileId, currentTime }) {
  await executor.execute(sql`
    UPDATE product_files SET removed_at = ${currentTime} WHERE id = ${productFileId}
  `);
}

export async function deleteProductFile(executor, productFileId) {
  await executor.execute(sql`DELETE FROM product_files WHERE id = ${productFileId}`);
}

export function selectMediaFiles(executor, fileIds) {
  return executor.queryRows(sql`
    SELECT files.id, files.name, stored_object_id, stored_objects.media_type,
      stored_objects.duration_ms, stored_objects.peaks, stored_objects.aspect_ratio,
      stored_objects.has_processing_failed
    FROM files JOIN stored_objects ON stored_objects.id = stored_object_id
    WHERE files.id = ANY(${fileIds})
  `);
}
