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

/** Resolves to false when this guest has already approved the version on this link. */
export async function upsertApproval(executor, { versionId, linkId, guestName }) {
  const rowCount = await executor.execute(sql`
    INSERT INTO file_approvals (version_id, review_link_id, guest_name)
    VALUES (${versionId}, ${linkId}, ${guestName})
    ON CONFLICT (version_id, guest_name) DO UPDATE SET review_link_id = excluded.review_link_id
      WHERE file_approvals.review_link_id IS DISTINCT FROM excluded.review_link_id
  `);
  return rowCount > 0;
}

export async function selectApproverNames(executor, { versionId, linkId }) {
  const rows = await executor.queryRows(sql`
    SELECT guest_name FROM file_approvals
    WHERE version_id = ${versionId} AND review_link_id = ${linkId} ORDER BY created_at
  `);
  return rows.map((row) => row.guestName);
}
