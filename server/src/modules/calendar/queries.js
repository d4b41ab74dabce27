import sql from 'sql-template-tag';
import { buildReadablePageIds } from '../../access/pages.js';
import { buildManagedProductCondition } from '../../access/products.js';
import { buildReadableSessions } from '../../access/sessions.js';
import { queryList } from '../../http/pagination.js';

/** Due cards match the inclusive dates, and timed items the half-open range of instants. */
export function selectCalendarItems(executor, options) {
  const { userId, startDate, endDate, startAt, endAt, cursor, limit } = options;
  const statement = sql`
    SELECT id::text, 'session' AS type, id AS source_id, NULL AS card_id, name AS title,
      (SELECT name FROM rooms WHERE id = room_id) AS location,
      start_at, end_at, NULL::date AS due_date, revision
    FROM ${buildReadableSessions(userId)}
    WHERE is_scheduled AND tstzrange(start_at, end_at) && tstzrange(${startAt}, ${endAt})
    UNION ALL
    SELECT id::text, 'launch', id, NULL, title, nullif(venue, ''), date, NULL, NULL, 0
    FROM products
    WHERE ${buildManagedProductCondition(userId)} AND cancelled_at IS NULL
      AND date >= ${startAt} AND date < ${endAt}
    UNION ALL
    SELECT page_id || ':' || card_id, 'dueCard', page_id, card_id, cards.title, pages.title,
      NULL, NULL, due_date, 0
    FROM page_due_cards AS cards JOIN pages ON pages.id = page_id
    WHERE page_id IN ${buildReadablePageIds(userId)} AND due_date BETWEEN ${startDate} AND ${endDate}
  `;
  const sortColumn = 'coalesce(start_at, due_date)';
  return queryList(executor, statement, { sortColumn, isAscending: true, cursor, limit });
}

export function selectFeed(executor, userId) {
  return executor.queryRow(sql`SELECT created_at FROM calendar_feeds WHERE user_id = ${userId}`);
}

export function selectFeedByTokenHash(executor, tokenHash) {
  return executor.queryRow(sql`SELECT user_id FROM calendar_feeds WHERE token_hash = ${tokenHash}`);
}

export async function upsertFeed(executor, { userId, tokenHash }) {
  await executor.execute(sql`
    INSERT INTO calendar_feeds (user_id, token_hash) VALUES (${userId}, ${tokenHash})
    ON CONFLICT (user_id) DO UPDATE SET token_hash = excluded.token_hash, created_at = now()
  `);
}

export async function deleteFeed(executor, userId) {
  await executor.execute(sql`DELETE FROM calendar_feeds WHERE user_id = ${userId}`);
}
