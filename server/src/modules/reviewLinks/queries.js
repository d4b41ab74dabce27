import sql from 'sql-template-tag';
import { queryList } from '../../http/pagination.js';

const LINK_COLUMNS = sql`id, allows_download, expires_at, created_at`;

export function selectLinks(executor, { fileId, cursor, limit }) {
  const statement = sql`SELECT ${LINK_COLUMNS} FROM review_links WHERE file_id = ${fileId}`;
  return queryList(executor, statement, { sortColumn: 'created_at', cursor, limit });
}

export function insertLink(executor, { linkId, fileId, tokenHash, allowsDownload, expiresAt }) {
  return executor.queryRow(sql`
    INSERT INTO review_links (id, file_id, token_hash, allows_download, expires_at)
    VALUES (${linkId}, ${fileId}, ${tokenHash}, ${allowsDownload}, ${expiresAt})
    RETURNING ${LINK_COLUMNS}
  `);
}

export async function deleteLink(executor, { fileId, linkId }) {
  await executor.execute(
    sql`DELETE FROM review_links WHERE id = ${linkId} AND file_id = ${fileId}`
  );
}

/** Resolves to false when this guest has already approved the version. */
export async function insertApproval(executor, { versionId, guestName }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO file_approvals (version_id, guest_name) VALUES (${versionId}, ${guestName})
    ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}
