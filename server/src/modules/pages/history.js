import { assertPagePermission } from '../../access/pages.js';
import { compareContent } from '../../formats/compareContent.js';
import { renderMarkdownPage } from '../../formats/markdown/pages.js';
import { getPage, savePage } from './service.js';
import { selectVersionGroups, selectVersions } from './versionQueries.js';
import { readVersionContent } from './versionStorage.js';

export async function listVersions({ database }, options) {
  const page = await assertPagePermission(database, { ...options, permission: 'view' });
  return selectVersions(database, { minVersion: 1, maxVersion: page.version, ...options });
}

/** A group is a run of edits by one author without a long pause, or one import or restore. */
export async function listVersionGroups({ database }, options) {
  const page = await assertPagePermission(database, { ...options, permission: 'view' });
  return selectVersionGroups(database, { ...options, currentVersion: page.version });
}

/** With `compareTo`, the result also lists the `changes` since that version. */
export async function getVersion(context, { userId, pageId, version, compareTo }) {
  const range = { minVersion: version, maxVersion: version };
  const { items } = await listVersions(context, { userId, pageId, ...range });
  const content = await readVersionContent(context.database, { pageId, version });
  const result = { ...items[0], ...content, markdown: renderMarkdownPage(content) };
  if (compareTo === undefined) {
    return result;
  }
  const oldContent = await readVersionContent(context.database, { pageId, version: compareTo });
  return { ...result, changes: compareContent(oldContent, content) };
}

/** An undo names the version being undone as `baseVersion`, so that later edits are kept. */
export async function restoreVersion(
  { database, clock },
  { userId, pageId, version, baseVersion }
) {
  const page = await assertPagePermission(database, { userId, pageId, permission: 'edit' });
  await savePage(database, {
    userId,
    pageId,
    content: await readVersionContent(database, { pageId, version }),
    baseVersion: baseVersion ?? page.version,
    origin: 'restore',
    savedAt: clock.getCurrentTime(),
  });
  return getPage(database, { userId, pageId });
}
