import sql, { raw } from 'sql-template-tag';
import { buildReadableFiles } from '../../access/files.js';
import { buildReadablePageIds, buildReadablePages } from '../../access/pages.js';
import { buildSearchableProductCondition } from '../../access/projects.js';
import { buildReadableSessions } from '../../access/sessions.js';
import { buildFoldedContainsCondition } from '../../database/fragments.js';
import { queryList } from '../../http/pagination.js';
import {
  buildPageColumns,
  buildProductColumns,
  FILE_COLUMNS,
  PROJECT_COLUMNS,
  SESSION_COLUMNS,
} from './itemQueries.js';

const TITLE_MATCH_WEIGHT = 3;

function buildPatterns(words) {
  return sql`ARRAY(SELECT build_contains_pattern(word) FROM unnest(${words}::text[]) AS word)`;
}

function buildWordsCondition(foldedColumn, words) {
  if (words.length === 0) {
    return sql`TRUE`;
  }
  // LIKE ALL cannot use a trigram index, so the first word also gets a condition of its own.
  return sql`(
    ${buildFoldedContainsCondition(foldedColumn, words[0])}
    AND (${words.length === 1} OR ${raw(foldedColumn)} LIKE ALL (${buildPatterns(words.slice(1))}))
  )`;
}

/**
 * A title match comes first, because its sort_key starts with "true". A plan has its session's
 * name, so a plan whose title matches is left to the session results.
 */
function buildPageStatement({ userId, words, phrase }) {
  if (words.length === 0) {
    return sql`
      SELECT ${buildPageColumns()}, updated_at AS sort_key
      FROM ${buildReadablePages(userId)} WHERE NOT is_session_plan
    `;
  }
  const isTitleMatch = buildWordsCondition('fold_text(title)', words);
  const excerptTerms = [phrase, ...words];
  return sql`
    SELECT ${buildPageColumns(sql`find_excerpt(plain_text, folded_text, ${excerptTerms})`)},
      ${isTitleMatch}::text || to_char(updated_at, 'YYYYMMDDHH24MISSUS') AS sort_key
    FROM pages JOIN page_search_texts ON page_id = pages.id
    WHERE page_id = ANY(ARRAY${buildReadablePageIds(userId)})
      AND folded_text LIKE ALL (${buildPatterns(words)})
      AND NOT (is_session_plan AND ${isTitleMatch})
  `;
}

function buildProductStatement({ userId, words, isOwnLaunchesOnly }) {
  const isOwnLaunch = sql`owner_id = ${userId}`;
  const sortKey = isOwnLaunchesOnly
    ? sql`date`
    : sql`(${isOwnLaunch})::text || to_char(date, 'YYYYMMDDHH24MI')`;
  return sql`
    SELECT ${buildProductColumns(userId)}, ${sortKey} AS sort_key FROM products
    WHERE ${buildSearchableProductCondition(userId)}
      AND ${buildWordsCondition('fold_text(title)', words)}
      AND ${isOwnLaunchesOnly ? isOwnLaunch : sql`TRUE`}
  `;
}

const STATEMENT_BUILDERS = {
  page: buildPageStatement,
  product: buildProductStatement,
  project: ({ userId, words }) => sql`
    SELECT ${PROJECT_COLUMNS}, updated_at AS sort_key FROM projects
    WHERE owner_id = ${userId} AND ${buildWordsCondition('folded_name', words)}
  `,
  file: ({ userId, words }) => sql`
    SELECT ${FILE_COLUMNS}, updated_at AS sort_key
    FROM ${buildReadableFiles(userId)} WHERE ${buildWordsCondition('folded_name', words)}
  `,
  session: ({ userId, words }) => sql`
    SELECT ${SESSION_COLUMNS}, coalesce(start_at, created_at) AS sort_key
    FROM ${buildReadableSessions(userId)} WHERE ${buildWordsCondition('folded_name', words)}
  `,
};

export async function selectMatchingItems(executor, { type, cursor, limit, ...search }) {
  const options = { sortColumn: 'sort_key', cursor, limit };
  const { items, nextCursor } = await queryList(
    executor,
    STATEMENT_BUILDERS[type](search),
    options
  );
  return { items: items.map(({ sortKey: _sortKey, ...item }) => item), nextCursor };
}

/** Folds the text of each page that the user can read and that has changed since it was folded. */
export async function refreshPageTexts(executor, userId) {
  // The fixed order keeps concurrent refreshes from deadlocking.
  await executor.execute(sql`
    INSERT INTO page_search_texts (page_id, page_version, folded_text)
    SELECT id, version, fold_text(plain_text || chr(10) || title)
    FROM pages LEFT JOIN page_search_texts ON page_id = id
    WHERE id = ANY(ARRAY${buildReadablePageIds(userId)}) AND page_version IS DISTINCT FROM version
    ORDER BY id FOR KEY SHARE OF pages
    ON CONFLICT (page_id) DO UPDATE
    SET page_version = excluded.page_version, folded_text = excluded.folded_text
    WHERE page_search_texts.page_version < excluded.page_version
  `);
}

/** A word counts less the more candidates contain it, and more when it is in the title. */
export function selectRankedPages(executor, { userId, pageIds = null, words, limit }) {
  return executor.queryRows(sql`
    WITH candidates AS (
      SELECT id, fold_text(title) AS folded_title, folded_text, updated_at
      FROM pages JOIN page_search_texts ON page_id = id
      WHERE id = ANY(ARRAY${buildReadablePageIds(userId)})
        AND (${pageIds}::uuid[] IS NULL OR id = ANY(${pageIds}))
    ), matches AS (
      SELECT id,
        CASE WHEN folded_title LIKE pattern THEN ${TITLE_MATCH_WEIGHT}::real ELSE 1 END
          / count(*) OVER (PARTITION BY pattern) AS weight
      FROM candidates JOIN unnest(${buildPatterns(words)}) AS pattern ON folded_text LIKE pattern
    )
    SELECT id FROM candidates LEFT JOIN matches USING (id)
    GROUP BY id, updated_at ORDER BY coalesce(sum(weight), 0) DESC, updated_at DESC LIMIT ${limit}
  `);
}
