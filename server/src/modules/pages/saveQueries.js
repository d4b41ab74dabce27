import sql, { join } from 'sql-template-tag';
import { buildPagePermission, PAGE_READER_IDS } from '../../access/pages.js';

/** Serializes the saves of one page, including its first, for which no row exists to lock. */
export async function lockPage(transaction, pageId) {
  await transaction.execute(sql`
    SELECT pg_advisory_xact_lock(hashtextextended(${pageId}::uuid::text, 0)),
      (SELECT id FROM pages WHERE id = ${pageId} FOR NO KEY UPDATE)
  `);
}

/** Reads all that a save needs. `replayedSave` is set when `mutationId` was already applied. */
export function selectPageForSave(executor, { userId, pageId, mutationId = null }) {
  return executor.queryRow(sql`
    SELECT version, content AS content_json, references_json, updated_by, updated_at, origin,
      ${buildPagePermission(userId)} AS permission, ${PAGE_READER_IDS} AS reader_ids,
      (
        SELECT json_build_object('version', version, 'isMerge', is_merge, 'hasConflict', has_conflict)
        FROM page_versions WHERE page_id = pages.id AND mutation_id = ${mutationId}
      ) AS replayed_save
    FROM pages WHERE id = ${pageId}
  `);
}

export async function isPageDeleted(executor, pageId) {
  return Boolean(await executor.queryRow(sql`SELECT id FROM deleted_pages WHERE id = ${pageId}`));
}

/** Inserts the page at version 0. The same transaction must then write its first version. */
export async function insertEmptyPage(transaction, { pageId, userId, isSessionPlan = false }) {
  await transaction.execute(sql`
    INSERT INTO pages (id, owner_id, title, content, version, is_session_plan)
    VALUES (${pageId}, ${userId}, '', '{}', 0, ${isSessionPlan})
    ON CONFLICT DO NOTHING
  `);
}

/** Writes the page and its new versions atomically. Returns false when `expectedVersion` is stale. */
export async function updatePageContent(executor, { page, versions, expectedVersion }) {
  const { id, userId, origin, savedAt } = page;
  const versionRows = versions.map(
    (row) => sql`(
      ${row.version}::integer, ${row.data}::bytea, ${row.startsGroup}::boolean,
      ${row.isMerge}::boolean, ${row.hasConflict}::boolean, ${row.mutationId}::text
    )`
  );
  const rowCount = await executor.execute(sql`
    WITH updated_page AS (
      UPDATE pages SET
        content = ${page.contentJson}, title = ${page.title}, title_key = ${page.titleKey},
        kind = ${page.kind}, plain_text = ${page.plainText},
        references_json = ${page.referencesJson}, version = ${versions.at(-1).version},
        other_author_version =
          CASE WHEN updated_by = ${userId} THEN other_author_version ELSE version END,
        updated_by = ${userId}, updated_at = ${savedAt}, origin = ${origin}
      WHERE id = ${id} AND version = ${expectedVersion}
      RETURNING id, updated_by, origin, updated_at
    )
    INSERT INTO page_versions (
      page_id, author_id, origin, created_at,
      version, data, starts_group, is_merge, has_conflict, mutation_id
    )
    SELECT * FROM updated_page, (VALUES ${join(versionRows)}) AS new_versions
  `);
  return rowCount > 0;
}

export async function replaceDueCards(transaction, { pageId, dueCards }) {
  await transaction.execute(sql`DELETE FROM page_due_cards WHERE page_id = ${pageId}`);
  await transaction.execute(sql`
    INSERT INTO page_due_cards (page_id, card_id, title, due_date)
    SELECT ${pageId}, * FROM json_to_recordset(${JSON.stringify(dueCards)})
      AS cards (id text, title text, "dueDate" date)
    ON CONFLICT DO NOTHING
  `);
}

/**
 * Keeps the rows of `fileIds`, and records `addedFileIds` as placed by `userId`. A restore records
 * only files that `userId` placed before, because anyone may have written the restored blocks.
 */
export async function updatePageFiles(
  transaction,
  { pageId, userId, fileIds, addedFileIds, isRestore }
) {
  await transaction.execute(sql`
    WITH removed_files AS (
      DELETE FROM page_files WHERE page_id = ${pageId} AND file_id <> ALL(${fileIds})
      RETURNING page_id, file_id, placed_by
    ), recorded_removals AS (
      INSERT INTO removed_page_files SELECT * FROM removed_files ON CONFLICT DO NOTHING
    )
    INSERT INTO page_files (page_id, file_id, placed_by)
    SELECT ${pageId}, file_id, ${userId} FROM unnest(${addedFileIds}::uuid[]) AS file_id
    WHERE NOT ${isRestore} OR file_id IN (
      SELECT file_id FROM removed_page_files WHERE page_id = ${pageId} AND placed_by = ${userId}
    )
    ON CONFLICT DO NOTHING
  `);
}

/** Makes the copy `pageId` grant only the files that `sourcePageId` grants. */
export async function restrictCopiedPageFiles(transaction, { pageId, sourcePageId }) {
  await transaction.execute(sql`
    DELETE FROM page_files WHERE page_id = ${pageId} AND (file_id, placed_by) NOT IN (
      SELECT file_id, placed_by FROM page_files WHERE page_id = ${sourcePageId}
    )
  `);
}
