import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

const AUTHOR = sql`(SELECT summary FROM users WHERE id = author_id) AS author`;

export function selectVersions(executor, { pageId, minVersion, maxVersion, cursor, limit }) {
  const statement = sql`
    SELECT version AS id, version, origin, is_merge, created_at, ${AUTHOR} FROM page_versions
    WHERE page_id = ${pageId} AND version BETWEEN ${minVersion} AND ${maxVersion}
  `;
  return queryList(executor, statement, { sortColumn: 'version', cursor, limit });
}

export function selectVersionGroups(executor, { pageId, currentVersion, cursor, limit }) {
  // LIMIT 1 makes the join a look-up for each listed group, instead of a pass over the history.
  const statement = sql`
    SELECT first_version AS id, first_version, version, origin, created_at, ${AUTHOR}
    FROM (
      SELECT version AS first_version FROM page_versions WHERE page_id = ${pageId} AND starts_group
    ) AS version_groups, LATERAL (
      SELECT version, origin, created_at, author_id FROM page_versions
      WHERE page_id = ${pageId} AND version = (
        SELECT coalesce(min(version) - 1, ${currentVersion}) FROM page_versions
        WHERE page_id = ${pageId} AND starts_group AND version > first_version
      )
      LIMIT 1
    ) AS last_versions
  `;
  return queryList(executor, statement, { sortColumn: 'first_version', cursor, limit });
}

export function selectVersionData(executor, { pageId, minVersion, maxVersion }) {
  return executor.queryRows(sql`
    SELECT version, created_at, data FROM page_versions
    WHERE page_id = ${pageId} AND version BETWEEN ${minVersion} AND ${maxVersion}
    ORDER BY version
  `);
}
