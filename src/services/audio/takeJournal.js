import { AppError } from '../../utils/errors';
import { getExtension, getNextTakeName } from '../../utils/files';
import { inspectWavHeader } from '../../utils/wavHeader';
import { listCachedItems } from '../storage/queryCache';

const STORAGE_PREFIX = 'openTake:';
// iOS pads the header of a WAV file to 4,096 bytes.
const MAX_WAV_HEADER_SIZE = 8192;

/**
 * Notes each take on the device before recording starts, and forgets it only once it is in the
 * upload queue. A note that is left at launch is a take that a crash cut short.
 */
export function createTakeJournal({ account, deviceFileStore, uploadQueue }) {
  const { storage, queryClient } = account;

  function listKnownNames(sessionId) {
    const storedFiles = listCachedItems(queryClient, ['files', 'list']);
    return [...storedFiles, ...uploadQueue.listUploads()]
      .filter((file) => !sessionId || file.sessionId === sessionId)
      .map((file) => file.name);
  }

  /** Repairs an unfinished WAV header. Resolves to false when the file holds no audio. */
  async function finalizeAudioFile(uri) {
    const sizeBytes = await deviceFileStore.getFileSize(uri);
    if (sizeBytes === 0 || getExtension(uri) !== '.wav') {
      return sizeBytes > 0;
    }
    const byteCount = Math.min(sizeBytes, MAX_WAV_HEADER_SIZE);
    const wav = inspectWavHeader(await deviceFileStore.readLeadingBytes(uri, byteCount), sizeBytes);
    if (wav?.repairedHeader) {
      await deviceFileStore.writeLeadingBytes(uri, wav.repairedHeader);
    }
    return wav?.sampleByteCount !== 0;
  }

  /** Queues the take and resolves to its name. */
  async function commitTake({
    relativePath,
    uri = deviceFileStore.getFileUri(relativePath),
    ...take
  }) {
    if (!(await finalizeAudioFile(uri))) {
      await storage.remove(STORAGE_PREFIX + take.id);
      if (relativePath) {
        await deviceFileStore.deleteFile(relativePath);
      }
      throw new AppError({ code: 'empty_recording', detail: `takeId=${take.id} has no samples` });
    }
    const name = getNextTakeName(listKnownNames(take.sessionId));
    const fileName = name + getExtension(uri);
    await uploadQueue.addUpload({ ...take, uri, name: fileName, kind: 'take', mediaType: 'audio' });
    await storage.remove(STORAGE_PREFIX + take.id);
    return name;
  }

  const writeTake = (take) => storage.write(STORAGE_PREFIX + take.id, take);

  return {
    commitTake,
    writeTake,

    /** `uri` is the file that the recorder is about to write, if it has named one. */
    async openTake({ uri, ...fields }) {
      const take = { ...fields, relativePath: uri && deviceFileStore.getRelativePath(uri) };
      await writeTake(take);
      return take;
    },

    /** Resolves to the number of recovered takes. One that fails is tried at the next launch. */
    async recoverTakes() {
      const takes = await storage.readAll(STORAGE_PREFIX);
      const results = await Promise.allSettled(takes.map(commitTake));
      return results.filter((result) => result.status === 'fulfilled').length;
    },
  };
}
