import { MAX_LEAD_IN_FRAME_COUNT, MAX_MIX_FRAME_COUNT } from '../../constants/mixing';
import { GIGABYTE } from '../../utils/byteSizes';
import { AppError, isAccessError } from '../../utils/errors';
import { getExtension } from '../../utils/files';
import { convertMsToFrames } from '../../utils/mixing/units';
import { openPcmFile, writePcmFile } from './pcmFiles';

const STORAGE_PREFIX = 'mixSource:';
// Decoded audio of mixes that are not open. It is decoded again from the original when needed.
const MAX_IDLE_PCM_BYTES = GIGABYTE;
// The native decoder selects FFmpeg by extension, and a drive file can have any name.
const EXTENSIONS_BY_CONTENT_TYPE = {
  'audio/mp4': '.m4a',
  'audio/x-m4a': '.m4a',
  'video/mp4': '.mp4',
  'audio/aac': '.aac',
};

/**
 * @typedef {object} SourceRecord
 * @property {string} fileId
 * @property {string} [versionId] Missing for a take that was copied before its upload.
 * @property {string} relativePath The encoded original, in the document directory.
 * @property {{ frameCount: number, channelCount: number }} [format] Known once it was decoded.
 */

function createSourceError(code, fileId, cause) {
  return new AppError({ code, detail: `fileId=${fileId} cannot be mixed` }, { cause });
}

function assertSourceLength(fileId, frameCount) {
  if (frameCount > MAX_MIX_FRAME_COUNT + MAX_LEAD_IN_FRAME_COUNT) {
    throw createSourceError('source_too_long', fileId);
  }
}

function isCurrentVersion({ versionId }, file) {
  return !file.versionId || (versionId ? versionId === file.versionId : file.version === 1);
}

/**
 * Keeps the audio of mixes on the device: each original where the system never purges it, and its
 * decoded samples in the cache directory.
 */
export function createSourceCache({ account, services, uploadQueue, offlineFiles, directoryPath }) {
  const { api, storage } = account;
  const { apiUrl, deviceFileStore, scratchFiles, audioContextFactory } = services;
  let lastTask = Promise.resolve();

  const getPcmPath = (fileId) => `${directoryPath}/${fileId}.pcm`;
  const readRecord = (fileId) => storage.read(STORAGE_PREFIX + fileId);
  const findUpload = (fileId) => uploadQueue.listUploads().find(({ id }) => id === fileId);

  /** One task runs at a time, because a source takes up to 230 MB while it is being decoded. */
  function runExclusively(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  async function removeSource(fileId) {
    const record = await readRecord(fileId);
    if (record) {
      scratchFiles.deleteFile(getPcmPath(fileId));
      await storage.remove(STORAGE_PREFIX + fileId);
      await deviceFileStore.deleteFile(record.relativePath);
    }
  }

  /** Resolves to the pending upload, the drive file, or offline to what the device knows of it. */
  async function findFile(id) {
    try {
      return findUpload(id) ?? (await api.get('/files/{id}/details', { params: { path: { id } } }));
    } catch (error) {
      if (isAccessError(error)) {
        await runExclusively(() => removeSource(id));
        throw createSourceError(error.status === 403 ? 'source_forbidden' : 'source_missing', id);
      }
      const file = (await readRecord(id)) ? { id } : offlineFiles.findRecord(id)?.file;
      if (!file) {
        throw createSourceError('source_offline', id, error);
      }
      return file;
    }
  }

  async function storeOriginal({ id, name, contentType, versionId, durationMs }) {
    assertSourceLength(id, convertMsToFrames(durationMs ?? 0));
    await removeSource(id);
    const extension = EXTENSIONS_BY_CONTENT_TYPE[contentType] ?? getExtension(name).toLowerCase();
    const relativePath = `${directoryPath}/${id}${extension}`;
    const offlineRecord = offlineFiles.findVersion(versionId);
    const localFile = offlineRecord?.isOriginal ? offlineRecord : findUpload(id);
    if (localFile) {
      await deviceFileStore.copyFile(localFile.relativePath, relativePath);
    } else {
      const url = `${apiUrl}/files/${id}${versionId ? `?versionId=${versionId}` : ''}`;
      await deviceFileStore.downloadFile({ url, headers: api.headers, relativePath });
    }
    const record = { fileId: id, versionId, relativePath };
    await storage.write(STORAGE_PREFIX + id, record);
    return record;
  }

  async function decodeOriginal(record) {
    const { fileId, relativePath } = record;
    const buffer = await audioContextFactory
      .decodeFile(deviceFileStore.getFileUri(relativePath))
      .catch((cause) => Promise.reject(createSourceError('source_undecodable', fileId, cause)));
    assertSourceLength(fileId, buffer.length);
    if (buffer.numberOfChannels > 2) {
      throw createSourceError('source_multichannel', fileId);
    }
    await writePcmFile(scratchFiles, getPcmPath(fileId), buffer).catch((cause) => {
      scratchFiles.deleteFile(getPcmPath(fileId));
      throw createSourceError('device_storage_failed', fileId, cause);
    });
    const format = { frameCount: buffer.length, channelCount: buffer.numberOfChannels };
    await storage.write(STORAGE_PREFIX + fileId, { ...record, format });
    return openPcmFile(scratchFiles, getPcmPath(fileId), format);
  }

  async function openSource(file) {
    let record = await readRecord(file.id);
    if (!record || !isCurrentVersion(record, file)) {
      record = await storeOriginal(file);
    }
    const source = record.format && openPcmFile(scratchFiles, getPcmPath(file.id), record.format);
    return source ?? decodeOriginal(record);
  }

  async function pruneSources({ usedFileIds, openFileIds }) {
    let idleByteCount = 0;
    for (const { fileId } of await storage.readAll(STORAGE_PREFIX)) {
      if (!usedFileIds.includes(fileId)) {
        await removeSource(fileId);
      } else if (!openFileIds.includes(fileId)) {
        idleByteCount += scratchFiles.getFileSize(getPcmPath(fileId));
        if (idleByteCount > MAX_IDLE_PCM_BYTES) {
          scratchFiles.deleteFile(getPcmPath(fileId));
        }
      }
    }
  }

  return {
    /** Resolves to the PcmSource of a file's current version, or to null if `signal` was aborted. */
    async loadSource(fileId, signal) {
      const file = await findFile(fileId);
      return runExclusively(() => (signal.aborted ? null : openSource(file)));
    },

    /** Deletes the audio that no mix uses, and decoded audio beyond the budget. */
    pruneSources: (fileIds) => runExclusively(() => pruneSources(fileIds)),
    waitUntilIdle: () => lastTask,
  };
}
