import { renderMarkdownPage } from '../../formats/markdown/pages.js';
import { createZipArchive } from '../../formats/zipArchive.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { getAvatarStream } from '../avatars/service.js';
import { getVersionFileName } from '../files/versions.js';
import { generateVersions, readVersionContent } from '../pages/versionStorage.js';
import * as queries from './exportQueries.js';

const EXPORT_LIMIT = { name: 'account_exports', maxCount: 10, windowSeconds: 86_400 };

async function* generateHistoryLines(database, { pageId, lastVersion }) {
  for await (const pageVersion of generateVersions(database, { pageId, lastVersion })) {
    yield `${JSON.stringify(pageVersion)}\n`;
  }
}

async function listPageEntries({ database }, userId) {
  const pages = await queries.selectPages(database, userId);
  return pages.flatMap(({ id: pageId, title, version }) => [
    {
      pathSegments: ['Pages', `${title || 'Untitled'}.md`],
      readContent: async () =>
        renderMarkdownPage(await readVersionContent(database, { pageId, version })),
    },
    {
      pathSegments: ['Page history', `${title || 'Untitled'}.jsonl`],
      readContent: async () => generateHistoryLines(database, { pageId, lastVersion: version }),
    },
  ]);
}

async function listFileEntries({ database, objectStore }, userId) {
  const fileVersions = await queries.selectFileVersions(database, userId);
  return fileVersions.map(({ name, folderNames, isCurrent, sizeBytes, ...fileVersion }) => {
    const fileName = getVersionFileName(name, fileVersion);
    return {
      pathSegments: isCurrent
        ? ['Drive', ...folderNames, fileName]
        : ['Drive history', ...folderNames, `v${fileVersion.version} ${fileName}`],
      sizeBytes,
      readContent: () => objectStore.getObjectStream(fileVersion.storageKey),
    };
  });
}

async function listRecordEntries(context, userId) {
  const { database } = context;
  const entries = Object.entries(queries.buildRecordStatements(userId)).map(
    ([name, statement]) => ({
      pathSegments: ['Records', `${name}.json`],
      readContent: async () => JSON.stringify(await database.queryRows(statement), null, 2),
    })
  );
  const avatarId = await queries.selectAvatarId(database, userId);
  if (avatarId) {
    entries.push({
      pathSegments: ['Records', 'picture.jpg'],
      readContent: () => getAvatarStream(context, avatarId),
    });
  }
  return entries;
}

/** Returns a stream of a zip with every page, file version and record of the user. */
export async function createExportArchive(context, { userId }) {
  await consumeRateLimit(context, EXPORT_LIMIT, userId);
  return createZipArchive([
    ...(await listRecordEntries(context, userId)),
    ...(await listPageEntries(context, userId)),
    ...(await listFileEntries(context, userId)),
  ]);
}
