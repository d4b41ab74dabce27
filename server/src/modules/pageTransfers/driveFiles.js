import { buffer } from 'node:stream/consumers';
import { MAX_NAME_LENGTH } from '../../formats/limits.js';
import { renderMarkdownPage } from '../../formats/markdown/pages.js';
import { getFile, openFile } from '../files/service.js';
import { storeFile } from '../files/uploads.js';
import { getPage } from '../pages/service.js';
import * as queries from './queries.js';
import { assertImportSize, importPage } from './service.js';

const EXTENSION = '.md';

function buildFileName(title) {
  const baseName = title.replace(/[\s/\\]+/g, ' ').slice(0, MAX_NAME_LENGTH - EXTENSION.length);
  return (baseName.toWellFormed().trim() || 'Untitled') + EXTENSION;
}

/** Stores the page as Markdown under Drafts. Later saves add versions to that file. */
export async function savePageToDrive(context, { userId, pageId }) {
  const { database } = context;
  const page = await getPage(database, { userId, pageId });
  const file = await storeFile(context, {
    userId,
    fileId: await queries.selectDriveFileId(database, { userId, pageId }),
    folderName: 'Drafts',
    name: buildFileName(page.title),
    kind: 'draft',
    content: Buffer.from(renderMarkdownPage(page)),
  });
  await queries.upsertDriveFileId(database, { userId, pageId, fileId: file.id });
  return file;
}

export async function importDriveFile(context, { userId, fileId, pageId }) {
  const { sizeBytes, versionId } = await getFile(context, { userId, fileId });
  assertImportSize(sizeBytes);
  const { fileName, stream } = await openFile(context, { userId, fileId, versionId });
  return importPage(context, { userId, pageId, fileName, bytes: await buffer(stream) });
}
