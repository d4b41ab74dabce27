import { assertCanSeeFileHistory } from '../../access/files.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { chargeStorage } from '../storage/quota.js';
import { releaseStoredObjects } from '../storedObjects/service.js';
import { lockFile, publishFileChanges } from './changes.js';
import { addMediaPaths } from './mediaPaths.js';
import { updateFile } from './queries.js';
import * as queries from './versionQueries.js';

const EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,7}$/i;

/** Returns `fileName` with the extension of a version, whose format may differ from the others'. */
export function getVersionFileName(fileName, { uploadedName }) {
  const extension = uploadedName.match(EXTENSION_PATTERN)?.[0];
  return extension ? fileName.replace(EXTENSION_PATTERN, '') + extension : fileName;
}

/** Returns the version with `versionId`, or the current one. The caller has checked access. */
export async function getVersion(executor, { fileId, versionId }) {
  const version = await queries.selectVersion(executor, { fileId, versionId });
  if (!version) {
    throw new NotFoundError(`fileId=${fileId} has no versionId=${versionId}`);
  }
  return version;
}

/** Makes the newest version current, and charges or frees the difference in stored bytes. */
async function applyVersionChange(transaction, fileId) {
  const newestVersion = await queries.selectVersion(transaction, { fileId });
  if (!newestVersion) {
    throw new ConflictError('only_version', `fileId=${fileId} must keep one version`);
  }
  const file = await queries.selectFileCharge(transaction, fileId);
  const deltaBytes = file.storedBytes - file.chargedBytes;
  await chargeStorage(transaction, { ownerId: file.ownerId, deltaBytes });
  await updateFile(transaction, fileId, {
    name: getVersionFileName(file.name, newestVersion),
    version: newestVersion.version,
    storedObjectId: newestVersion.storedObjectId,
    sizeBytes: newestVersion.sizeBytes,
    updatedAt: newestVersion.createdAt,
    chargedBytes: file.storedBytes,
  });
  await publishFileChanges(transaction, [fileId]);
}

/** The caller holds the row lock of the file's owner. */
export async function appendVersion(transaction, version) {
  await queries.insertVersion(transaction, version);
  await applyVersionChange(transaction, version.fileId);
}

export async function listVersions(context, options) {
  await assertCanSeeFileHistory(context.database, options);
  const { items, nextCursor } = await queries.selectVersions(context.database, options);
  return { items: items.map((item) => addMediaPaths(context, options, item)), nextCursor };
}

/** Adds a version with the bytes of an older one, which takes no further space. */
export function restoreVersion({ database }, { userId, fileId, versionId }) {
  return database.runTransaction(async (transaction) => {
    await lockFile(transaction, { userId, fileId, permission: 'edit' });
    const version = await getVersion(transaction, { fileId, versionId });
    await appendVersion(transaction, { ...version, userId });
  });
}

export function deleteVersion({ database }, { userId, fileId, versionId }) {
  return database.runTransaction(async (transaction) => {
    await lockFile(transaction, { userId, fileId, permission: 'owner' });
    const { storedObjectId } = await getVersion(transaction, { fileId, versionId });
    await queries.deleteVersion(transaction, versionId);
    await applyVersionChange(transaction, fileId);
    await releaseStoredObjects(transaction, [storedObjectId]);
  });
}
