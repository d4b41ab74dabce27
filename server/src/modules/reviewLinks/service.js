import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { assertFilePermission } from '../../access/files.js';
import { hashToken, signValue } from '../../http/secrets.js';
import { publishChange } from '../events/service.js';
import * as queries from './queries.js';

/** Derived from a random id, so the owner can copy a link again although only its hash is stored. */
function deriveToken(settings, linkId) {
  return signValue(settings, 'review-link', linkId);
}

function addUrl(settings, link) {
  return { ...link, url: `${settings.publicUrl}/web/reviews/${deriveToken(settings, link.id)}` };
}

export async function listReviewLinks({ database, settings }, options) {
  await assertFilePermission(database, { ...options, permission: 'owner' });
  const { items, nextCursor } = await queries.selectLinks(database, options);
  return { items: items.map((link) => addUrl(settings, link)), nextCursor };
}

export async function createReviewLink({ database, settings, clock }, options) {
  const { userId, fileId, expiresInDays, allowsDownload = false } = options;
  await assertFilePermission(database, { userId, fileId, permission: 'owner' });
  const linkId = randomUUID();
  const link = await queries.insertLink(database, {
    linkId,
    fileId,
    tokenHash: hashToken(deriveToken(settings, linkId)),
    allowsDownload,
    expiresAt: expiresInDays ? addHours(clock.getCurrentTime(), expiresInDays * 24) : null,
  });
  publishChange(database, { userIds: [userId], resource: 'reviewLinks' });
  return addUrl(settings, link);
}

export async function revokeReviewLink({ database }, { userId, fileId, linkId }) {
  await assertFilePermission(database, { userId, fileId, permission: 'owner' });
  await queries.deleteLink(database, { fileId, linkId });
  publishChange(database, { userIds: [userId], resource: 'reviewLinks' });
}
