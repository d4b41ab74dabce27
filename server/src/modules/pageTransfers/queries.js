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
