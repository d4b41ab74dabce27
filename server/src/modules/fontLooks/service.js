import { assertOwnsFontLook } from '../../access/pages.js';
import { publishChange } from '../events/service.js';
import * as queries from './queries.js';

export function listFontLooks({ database }, options) {
  return queries.selectFontLooks(database, options);
}

/** Saving under a name that the user has already used replaces that look. */
export async function saveFontLook({ database }, { userId, name, fontLook }) {
  const savedLook = await queries.upsertFontLook(database, { userId, name: name.trim(), fontLook });
  publishChange(database, { userIds: [userId], resource: 'fontLooks' });
  return savedLook;
}

export async function deleteFontLook({ database }, { userId, fontLookId }) {
  await assertOwnsFontLook(database, { userId, fontLookId });
  await queries.deleteFontLook(database, fontLookId);
  publishChange(database, { userIds: [userId], resource: 'fontLooks' });
}
