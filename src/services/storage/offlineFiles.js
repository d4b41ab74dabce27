import { createStore } from 'zustand';
import { isAccessError } from '../../utils/errors';
import { getExtension } from '../../utils/files';
import { compareText } from '../../utils/text';

const STORAGE_PREFIX = 'offlineFile:';

function sortByName(records) {
  return records.sort((first, second) => compareText(first.file.name, second.file.name));
}

/** The drive files that the user keeps on the device, each as `{ file, relativePath }`. */
export async function createOfflineFiles({ account, services, directoryPath }) {
  const { api, storage, changeStream } = account;
  const { apiUrl, deviceFileStore } = services;
  const storedRecords = await storage.readAll(STORAGE_PREFIX);
  const store = createStore(() => ({ records: sortByName(storedRecords) }));

  const getRecords = () => store.getState().records;
  const findRecord = (fileId) => getRecords().find((record) => record.file.id === fileId);

  async function saveRecord(record) {
    await storage.write(STORAGE_PREFIX + record.file.id, record);
    const otherRecords = getRecords().filter(({ file }) => file.id !== record.file.id);
    store.setState({ records: sortByName([record, ...otherRecords]) });
  }

  async function removeFile(fileId) {
    const record = findRecord(fileId);
    if (record) {
      store.setState({ records: getRecords().filter((otherRecord) => otherRecord !== record) });
      await storage.remove(STORAGE_PREFIX + fileId);
      await deviceFileStore.deleteFile(record.relativePath);
    }
  }

  async function keepFile(file) {
    // The streaming copy plays on every phone, which an Ogg or AIFF original does not.
    const isOriginal = file.streamPath === file.downloadPath;
    const extension = isOriginal ? getExtension(file.name) : '.mp4';
    const relativePath = `${directoryPath}/${file.versionId}${extension}`;
    await deviceFileStore.downloadFile({
      url: apiUrl + file.streamPath,
      headers: api.headers,
      relativePath,
    });
    if (findRecord(file.id)?.relativePath !== relativePath) {
      await removeFile(file.id);
    }
    await saveRecord({ file, relativePath, isOriginal });
  }

  /** Follows a new name or version, and drops a file that was deleted or is no longer shared. */
  async function refreshFile({ id, versionId }) {
    try {
      const file = await api.get('/files/{id}/details', { params: { path: { id } } });
      const record = findRecord(id);
      if (record) {
        await (file.versionId === versionId ? saveRecord({ ...record, file }) : keepFile(file));
      }
    } catch (error) {
      if (isAccessError(error)) {
        await removeFile(id);
      }
    }
  }

  const refreshFiles = () =>
    Promise.allSettled(getRecords().map((record) => refreshFile(record.file)));

  return {
    store,
    refreshFiles,
    keepFile,
    removeFile,
    findRecord,
    findVersion: (versionId) => getRecords().find((record) => record.file.versionId === versionId),
    close: changeStream.subscribe({
      onOpen: refreshFiles,
    }),
  };
}
