import sql from 'sql-template-tag';
import { ForbiddenError, NotFoundError } from '../http/errors.js';
import { hashToken } from '../http/secrets.js';

/** Returns the link's `id`, `allowsDownload` and `file`. An expired link reads as a missing one. */
export async function assertReviewAccess({ database, clock }, { token, isDownload }) {
  const link = await database.queryRow(sql`
    SELECT review_links.id, allows_download,
      json_build_object('id', files.id, 'name', name, 'ownerId', owner_id) AS file
    FROM review_links JOIN files ON files.id = file_id
    WHERE token_hash = ${hashToken(token)}
      AND (expires_at IS NULL OR expires_at > ${clock.getCurrentTime()})
  `);
  if (!link) {
    throw new NotFoundError('token is unknown, revoked or expired');
  }
  if (isDownload && !link.allowsDownload) {
    throw new ForbiddenError(`reviewLinkId=${link.id} has allowsDownload=false`);
  }
  return link;
}
