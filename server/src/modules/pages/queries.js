import sql from 'sql-template-tag';
import { buildPagePermission, buildReadablePages, PAGE_READER_IDS } from '../../access/pages.js';
import { queryList } from '../../http/pagination.js';

// Past this size the folds of deleted blocks have piled up, and the state starts afresh.
const MAX_FOLD_STATE_LENGTH = 500_000;

function buildOtherUserSummary(otherUserId, userId) {
  return sql`CASE WHEN ${otherUserId} <> ${userId}
    THEN (SELECT summary FROM users WHERE id = ${otherUserId}) END`;
}

function buildViewColumn(column, userId) {
  return sql`(SELECT ${column} FROM page_views WHERE page_id = pages.id AND user_id = ${userId})`;
}

function buildSummaryColumns(userId) {
  const lastSeenVersion = sql`coalesce(${buildViewColumn(sql`last_seen_version`, userId)}, 0)`;
  return sql`
    id, owner_id, title, kind, hidden, is_session_plan, version, updated_at, updated_by,
    ${buildPagePermission(userId)} AS permission,
    ${buildOtherUserSummary(sql`pages.owner_id`, userId)} AS owner,
    ${buildOtherUserSummary(sql`pages.updated_by`, userId)} AS editor,
    CASE WHEN updated_by = ${userId}
      THEN other_author_version > 0 AND other_author_version > ${lastSeenVersion}
      ELSE version > ${lastSeenVersion}
    END AS is_updated,
    to_json(ARRAY(
      SELECT (SELECT summary FROM users WHERE id = user_id) FROM shares
      WHERE resource_type = 'page' AND resource_id = pages.id
    )) AS shared_with
  `;
}

export function selectPages(executor, { userId, includePlans = false, cursor, limit }) {
  const statement = sql`
    SELECT ${buildSummaryColumns(userId)} FROM ${buildReadablePages(userId)}
    WHERE ${includePlans} OR NOT is_session_plan
  `;
  return queryList(executor, statement, { sortColumn: 'updated_at', cursor, limit });
}

/** `contentJson` is null when the page is still at `knownVersion`. */
export function selectPage(executor, { userId, pageId, knownVersion = 0 }) {
  return executor.queryRow(sql`
    SELECT ${buildSummaryColumns(userId)},
      coalesce(${buildViewColumn(sql`fold_state`, sql`pages.owner_id`)}, '{}')
        || coalesce(${buildViewColumn(sql`fold_state`, userId)}, '{}') AS fold_state,
      CASE WHEN version <> ${knownVersion} THEN content END AS content_json
    FROM pages WHERE id = ${pageId}
  `);
}

export async function selectReaders(executor, { readerIds, cursor, limit }) {
  const statement = sql`SELECT id, display_name, summary FROM users WHERE id = ANY(${readerIds})`;
  const options = { sortColumn: 'display_name', isAscending: true, cursor, limit };
  const { items, nextCursor } = await queryList(executor, statement, options);
  return { items: items.map((item) => item.summary), nextCursor };
}

/** Returns the `readerIds` after the change. */
export function updateHidden(executor, { pageId, hidden }) {
  return executor.queryRow(sql`
    UPDATE pages SET hidden = ${hidden} WHERE id = ${pageId}
    RETURNING ${PAGE_READER_IDS} AS reader_ids
  `);
}

/** Returns the `id` of each deleted page and the `readerIds` that it had. */
export function deletePages(executor, pageIds) {
  return executor.queryRows(sql`
    DELETE FROM pages WHERE id = ANY(${pageIds}) RETURNING id, ${PAGE_READER_IDS} AS reader_ids
  `);
}

export async function upsertView(executor, { pageId, userId, lastSeenVersion, foldState }) {
  await executor.execute(sql`
    INSERT INTO page_views (page_id, user_id, last_seen_version, fold_state)
    SELECT id, ${userId}, least(${lastSeenVersion}, version), ${JSON.stringify(foldState)}
    FROM pages WHERE id = ${pageId} FOR KEY SHARE
    ON CONFLICT (page_id, user_id) DO UPDATE SET
      last_seen_version = greatest(page_views.last_seen_version, excluded.last_seen_version),
      fold_state = CASE WHEN length(page_views.fold_state::text) < ${MAX_FOLD_STATE_LENGTH}
        THEN page_views.fold_state ELSE '{}' END || excluded.fold_state
  `);
}
