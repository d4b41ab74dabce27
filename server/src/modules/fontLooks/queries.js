import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

export function selectFontLooks(executor, { userId, cursor, limit }) {
  const statement = sql`SELECT id, name, font_look FROM font_looks WHERE user_id = ${userId}`;
  return queryList(executor, statement, { sortColumn: 'name', isAscending: true, cursor, limit });
}

export function upsertFontLook(executor, { userId, name, fontLook }) {
  return executor.queryRow(sql`
    INSERT INTO font_looks (user_id, name, font_look)
    VALUES (${userId}, ${name}, ${JSON.stringify(fontLook)})
    ON CONFLICT (user_id, name) DO UPDATE SET font_look = excluded.font_look
    RETURNING id, name, font_look
  `);
}

export async function deleteFontLook(executor, fontLookId) {
  await executor.execute(sql`DELETE FROM font_looks WHERE id = ${fontLookId}`);
}
