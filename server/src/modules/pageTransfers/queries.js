import sql from 'sql-template-tag';

const MAX_CANDIDATE_COUNT = 20;

export function selectPagesByTitle(executor, { userId, titleKey }) {
  return executor.queryRows(sql`
    SELECT id, title, updated_at, left(plain_text, 80) AS excerpt FROM pages
    WHERE owner_id = ${userId} AND title_key = ${titleKey} AND NOT is_session_plan
    ORDER BY updated_at DESC
    LIMIT ${MAX_CANDIDATE_COUNT}
  `);
}

export async function selectDriveFileId(executor, { userId, pageId }) {
  const row = await executor.queryRow(sql`
    SELECT file_id FROM page_drive_files JOIN files ON files.id = file_id AND owner_id = user_id
    WHERE page_id = ${pageId} AND user_id = ${userId}
  `);
  return row?.fileId;
}

export async function upsertDriveFileId(executor, { userId, pageId, fileId }) {
  await executor.execute(sql`
    INSERT INTO page_drive_files (page_id, user_id, file_id)
    SELECT id, ${userId}, ${fileId} FROM pages WHERE id = ${pageId}
    ON CONFLICT (page_id, user_id) DO UPDATE SET file_id = excluded.file_id
  `);
}
