import sql, { raw } from 'sql-template-tag';
import { buildReadableFileIds } from '../../access/files.js';
import { buildReadablePageIds } from '../../access/pages.js';
import { buildSearchableProductCondition } from '../../access/projects.js';
import { buildReadableSessions } from '../../access/sessions.js';
import { buildContainsCondition } from '../../database/fragments.js';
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

/** LIKE ALL cannot use a trigram index, so the first word also gets a condition of its own. */
function buildWordsCondition(column, [firstWord, ...otherWords]) {
  return sql`(
    ${buildContainsCondition(column, firstWord)}
    AND (${otherWords.length === 0} OR fold_text(${raw(column)}) LIKE ALL (${buildPatterns(otherWords)}))
  )`;
}

/**
 * A title match comes first, because its sort_key starts with "true". A plan has its session's
 * name, so a plan whose title matches is left to the session results.
 */
function buildPageStatement({ userId, words, phrase }) {
  const isTitleMatch = buildWordsCondition('title', words);
  const excerptTerms = [phrase, ...words].filter(Boolean);
  return sql`
    SELECT ${buildPageColumns(sql`find_excerpt(plain_text, folded_text, ${excerptTerms})`)},
      ${isTitleMatch}::text || to_char(updated_at, 'YYYYMMDDHH24MISSUS') AS sort_key
    FROM pages JOIN page_search_texts ON page_id = pages.id
    WHERE page_id = ANY(ARRAY${buildReadablePageIds(userId)})
      AND folded_text LIKE ALL (${buildPatterns(words)})
      AND NOT (is_session_plan AND ${isTitleMatch})
  `;
}

const STATEMENT_BUILDERS = {
  page: buildPageStatement,
  project: ({ userId, words }) => sql`
    SELECT ${PROJECT_COLUMNS}, updated_at AS sort_key FROM projects
    WHERE owner_id = ${userId} AND ${buildWordsCondition('name', words)}
  `,
  file: ({ userId, words }) => sql`
    SELECT ${FILE_COLUMNS}, updated_at AS sort_key FROM files
    WHERE id IN (${buildReadableFileIds(userId)}) AND ${buildWordsCondition('name', words)}
  `,
  session: ({ userId, words }) => sql`
    SELECT ${SESSION_COLUMNS}, coalesce(start_at, created_at) AS sort_key
    FROM ${buildReadableSessions(userId)} WHERE ${buildWordsCondition('name', words)}
  `,
  product: ({ userId, words, isOwnLaunchesOnly = false }) => sql`
    SELECT ${buildProductColumns(userId)},
      (owner_id = ${userId})::text || to_char(date, 'YYYYMMDDHH24MI') AS sort_key
    FROM products
    WHERE ${buildSearchableProductCondition(userId)} AND ${buildWordsCondition('title', words)}
      AND ${isOwnLaunchesOnly ? sql`owner_id = ${userId}` : sql`TRUE`}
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
