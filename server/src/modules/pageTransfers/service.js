import { renderFountainPage } from '../../formats/fountain.js';
import { renderMarkdownPage } from '../../formats/markdown/pages.js';
import { getTitleKey } from '../../formats/pageContent.js';
import { reuseBlockIds } from '../../formats/reuseIds.js';
import { ConflictError, HttpError, NotFoundError } from '../../http/errors.js';
import { createPage, getPage, savePage } from '../pages/service.js';
import { lockUser } from '../users/service.js';
import { parseImportedFile } from './parsing.js';
import * as queries from './queries.js';

export const MAX_IMPORT_BYTES = 1024 * 1024;

export function assertImportSize(sizeBytes) {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    const detail = `sizeBytes=${sizeBytes} exceeds the import limit of 1 MB`;
    throw new HttpError(413, 'import_too_large', detail);
  }
}

/** Returns the id of the page that an import updates, or undefined when there is none. */
async function findMatchingPageId(executor, { userId, title, pageId }) {
  const titleKey = getTitleKey(title);
  const candidates = await queries.selectPagesByTitle(executor, { userId, titleKey });
  if (pageId && !candidates.some((candidate) => candidate.id === pageId)) {
    throw new NotFoundError(`pageId=${pageId} is not one of the user's pages with this title`);
  }
  if (!pageId && candidates.length > 1) {
    const detail = `${candidates.length} pages have this title; choose one with pageId`;
    throw new ConflictError('ambiguous_title', detail, { candidates });
  }
  return pageId ?? candidates[0]?.id;
}

/** Returns the version that the import replaced. A file without a font look keeps the page's. */
async function replaceContent(transaction, { content, ...save }) {
  const page = await getPage(transaction, save);
  await savePage(transaction, {
    ...save,
    baseVersion: page.version,
    content: {
      ...content,
      kind: content.kind === 'screenplay' ? content.kind : page.kind,
      fontLook: content.fontLook ?? page.fontLook,
      blocks: reuseBlockIds(page.blocks, content.blocks),
    },
  });
  return page.version;
}

/** Creates a page from a file, or updates the one with its title. `pageId` picks among several. */
export async function importPage({ database, clock }, { userId, bytes, fileName, pageId }) {
  const content = await parseImportedFile({ bytes, fileName });
  const save = { userId, content, origin: 'import', savedAt: clock.getCurrentTime() };

  return database.runTransaction(async (transaction) => {
    // Without the lock, two imports of one new title would both create a page.
    await lockUser(transaction, userId);
    const matchId = await findMatchingPageId(transaction, { userId, title: content.title, pageId });
    const previousVersion = matchId
      ? await replaceContent(transaction, { ...save, pageId: matchId })
      : null;
    const importedId = matchId ?? (await createPage(transaction, save));
    return { page: await getPage(transaction, { userId, pageId: importedId }), previousVersion };
  });
}

export async function exportMarkdown({ database }, options) {
  return renderMarkdownPage(await getPage(database, options));
}

export async function exportFountain({ database }, options) {
  return renderFountainPage(await getPage(database, options));
}
