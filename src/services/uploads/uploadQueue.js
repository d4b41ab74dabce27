import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { AppError, isPermanentError } from '../../utils/errors';
import { getExtension, truncateFileName } from '../../utils/files';
import { createPersistentQueue } from '../sync/persistentQueue';
import { fitsQuota, sendUpload } from './sendUpload';

/**
 * @typedef {object} Upload
 * @property {string} id The idempotency key, and the id that a new file gets on the server.
 * @property {string} name
 * @property {'take' | 'stem' | 'roll' | 'draft' | 'other'} kind
 * @property {'audio' | 'video' | 'image' | 'other'} mediaType
 * @property {string} relativePath
 * @property {number} sizeBytes
 * @property {string} [sessionId]
 * @property {string} [folderId]
 * @property {string} [fileId] The file of which this is a new version.
 * @property {boolean} [usesOtherQuota] True when that file belongs to someone else.
 */

/** @param {(upload: Upload, result: { file?: object, error?: AppError }) => void} options.onSettled */
export async function createUploadQueue({ account, services, directoryPath, onSettled }) {
  const { deviceFileStore } = services;
  // Takes have their own queue, so that none waits behind a large file.
  const queues = await Promise.all(
    ['uploadQueue', 'takeQueue'].map((name) =>
      createPersistentQueue({ name, storage: account.storage })
    )
  );
  const [fileQueue, takeQueue] = queues;
  const progressStore = createStore(() => ({}));
  const waitersByUploadId = new Map();
  const abortControllersByUploadId = new Map();

  const getQueue = (upload) => (upload.kind === 'take' ? takeQueue : fileQueue);
  const getEntries = () => queues.flatMap((queue) => queue.store.getState().entries);
  const retryEntry = (entry) => getQueue(entry.payload).retryEntry(entry);
  const resumeSending = () => queues.forEach((queue) => queue.resumeSending());
  const findEntry = (uploadId) => getEntries().find((entry) => entry.payload.id === uploadId);

  function removeWaiter(uploadId) {
    const waiter = waitersByUploadId.get(uploadId);
    waitersByUploadId.delete(uploadId);
    return waiter;
  }

  async function completeUpload(entry, file) {
    const upload = entry.payload;
    account.queryClient.setQueryData(['files', file.id], file);
    // The entry stays visible as pending until the refetched lists include the file.
    await account.invalidateResources(['files', 'me']);
    await getQueue(upload).removeEntry(entry.id);
    removeWaiter(upload.id)?.resolve(file);
    onSettled(upload, { file });
    await deviceFileStore.deleteFile(upload.relativePath);
  }

  async function sendEntry(upload, entry) {
    const abortController = new AbortController();
    abortControllersByUploadId.set(upload.id, abortController);
    const onProgress = (sentBytes) =>
      progressStore.setState({
        [upload.id]: Math.min(sentBytes / upload.sizeBytes, 1) || 0,
      });
    try {
      const { signal } = abortController;
      const file = await sendUpload({ account, services }, upload, { onProgress, signal });
      await completeUpload(entry, file);
    } catch (error) {
      if (isPermanentError(error)) {
        removeWaiter(upload.id)?.reject(error);
        onSettled(upload, { error });
      }
      throw error;
    } finally {
      abortControllersByUploadId.delete(upload.id);
      progressStore.setState({ [upload.id]: undefined });
    }
  }

  const store = createStore(() => ({ entries: getEntries() }));
  for (const queue of queues) {
    queue.store.subscribe(() => store.setState({ entries: getEntries() }));
    queue.registerHandler('upload', sendEntry);
  }

  async function retryUploadsThatFit() {
    const listBlockedEntries = () =>
      getEntries().filter((entry) => entry.problem?.code === 'storage_quota_exceeded');
    if (listBlockedEntries().length === 0) {
      return;
    }
    try {
      const usage = await account.api.get('/me');
      const entries = listBlockedEntries().filter((entry) => fitsQuota(usage, entry.payload));
      await Promise.all(entries.map(retryEntry));
    } catch {
      // The check runs again when the change stream reconnects.
    }
  }

  const unsubscribe = account.changeStream.subscribe({
    onChange: ({ resource }) => resource === 'me' && retryUploadsThatFit(),
    onOpen() {
      resumeSending();
      retryUploadsThatFit();
    },
  });
  retryUploadsThatFit();

  return {
    /** A zustand store of `{ entries }`, whose payloads are Uploads. */
    store,
    /** A zustand store of the sent fraction of each running upload, by id. */
    progressStore,
    listUploads: () => getEntries().map((entry) => entry.payload),

    /**
     * Takes over the file at `uri`, which is deleted once the server has it. Resolves to the
     * upload's id when it is safe on the device.
     */
    async addUpload({ id = randomUUID(), uri, name, ...fields }) {
      if (findEntry(id)) {
        return id;
      }
      const sizeBytes = await deviceFileStore.getFileSize(uri);
      let relativePath = deviceFileStore.getRelativePath(uri);
      if (!relativePath) {
        relativePath = `${directoryPath}/${id}${getExtension(name)}`;
        await deviceFileStore.importFile(uri, relativePath);
      }
      const payload = {
        ...fields,
        id,
        name: truncateFileName(name, MAX_NAME_LENGTH),
        relativePath,
        sizeBytes,
      };
      await getQueue(payload).addEntry({ type: 'upload', label: name, payload });
      return id;
    },

    /** Resolves to the stored file. Call it straight after addUpload. */
    waitForUpload: (uploadId) =>
      new Promise((resolve, reject) => waitersByUploadId.set(uploadId, { resolve, reject })),

    async retryUpload(uploadId) {
      const entry = findEntry(uploadId);
      if (entry?.problem) {
        await retryEntry(entry);
      }
      resumeSending();
    },

    /** Stops the upload and deletes its file from the device. */
    async cancelUpload(uploadId) {
      const entry = findEntry(uploadId);
      if (!entry) {
        return;
      }
      await getQueue(entry.payload).removeEntry(entry.id);
      abortControllersByUploadId.get(uploadId)?.abort();
      const problem = { code: 'upload_cancelled', detail: `uploadId=${uploadId} was cancelled` };
      removeWaiter(uploadId)?.reject(new AppError(problem));
      await deviceFileStore.deleteFile(entry.payload.relativePath);
    },

    close() {
      unsubscribe();
      queues.forEach((queue) => queue.stop());
      abortControllersByUploadId.forEach((abortController) => abortController.abort());
    },
  };
}
