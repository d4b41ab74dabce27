import sql from 'sql-template-tag';
import { buildPagePermission } from '../../access/pages.js';
import { queryList } from '../../http/pagination.js';

export function selectAttachedPages(executor, { userId, sessionId, cursor, limit }) {
  const statement = sql`
    SELECT pages.id, title, kind, hidden, users.summary AS owner
    FROM session_pages JOIN pages ON pages.id = page_id JOIN users ON users.id = pages.owner_id
    WHERE session_id = ${sessionId} AND ${buildPagePermission(userId)} IS NOT NULL
  `;
  return queryList(executor, statement, { sortColumn: 'title', isAscending: true, cursor, limit });
}

export async function insertAttachment(executor, { sessionId, pageId }) {
  await executor.execute(sql`
    INSERT INTO session_pages (session_id, page_id, host_id)
    SELECT sessions.id, pages.id, nullif(sessions.owner_id, pages.owner_id) FROM sessions, pages
    WHERE sessions.id = ${sessionId} AND pages.id = ${pageId} FOR KEY SHARE
    ON CONFLICT DO NOTHING
  `);
}

export async function deleteAttachment(executor, { sessionId, pageId }) {
  await executor.execute(sql`
    DELETE FROM session_pages WHERE session_id = ${sessionId} AND page_id = ${pageId}
  `);
}

/** Copies only the pages of `ownerId`: other authors chose the readers of the source session. */
export async function copyAttachments(executor, { ownerId, sourceSessionId, sessionId }) {
  await executor.execute(sql`
    INSERT INTO session_pages (session_id, page_id)
    SELECT ${sessionId}, page_id FROM session_pages JOIN pages ON pages.id = page_id
    WHERE session_id = ${sourceSessionId} AND owner_id = ${ownerId}
  `);
}
