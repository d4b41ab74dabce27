import { pickDocuments, pickFromCameraRoll } from '../../src/services/device/filePickers';
import { AppError } from '../../src/utils/errors';

async function fetchBlob(url, headers) {
  const response = await fetch(url, { headers }).catch(() => null);
  if (!response?.ok) {
    throw new AppError({ code: 'download_failed', detail: `status=${response?.status}` });
  }
  return response.blob();
}

// Unlike fetch, XMLHttpRequest reports upload progress.
async function uploadFile({ uri, url, headers, fields, onProgress, signal }) {
  const form = new FormData();
  Object.entries({ ...fields, file: await fetchBlob(uri) }).forEach((part) => form.append(...part));
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach((header) => request.setRequestHeader(...header));
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onloadend = () => reject(new Error('The upload got no response'));
    signal.addEventListener('abort', () => request.abort());
    signal.throwIfAborted();
    request.send(form);
  });
}

async function shareFile({ name, bytes, uri, url, headers }) {
  const blob = (uri ?? url) ? await fetchBlob(uri ?? url, headers) : new Blob([bytes]);
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: name,
  }).click();
}

/** The DeviceFileStore of the preview: files live in Cache Storage, and sharing downloads them. */
export function createBrowserFileStore() {
  const urisByPath = new Map();

  async function openCache() {
    const cache = await caches.open('documents');
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request)).blob();
      urisByPath.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
    }
    return cache;
  }
  const cachePromise = openCache();

  async function writeFile(relativePath, blob) {
    await (await cachePromise).put(`/${relativePath}`, new Response(blob));
    urisByPath.set(relativePath, URL.createObjectURL(blob));
  }

  async function deleteByPrefix(pathPrefix) {
    const cache = await cachePromise;
    for (const path of [...urisByPath.keys()].filter((key) => key.startsWith(pathPrefix))) {
      urisByPath.delete(path);
      await cache.delete(`/${path}`);
    }
  }

  return {
    pickDocuments,
    pickFromCameraRoll,
    uploadFile,
    shareFile,
    getFileUri: (relativePath) => urisByPath.get(relativePath) ?? '',
    getRelativePath: () => null,
    getFileSize: async (uri) => (uri ? (await fetchBlob(uri)).size : 0),
    readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
    importFile: async (uri, relativePath) => writeFile(relativePath, await fetchBlob(uri)),
    copyFile: async (sourcePath, relativePath) =>
      writeFile(relativePath, await fetchBlob(urisByPath.get(sourcePath))),
    downloadFile: async ({ url, headers, relativePath }) =>
      writeFile(relativePath, await fetchBlob(url, headers)),
    deleteFile: deleteByPrefix,
    deleteDirectory: deleteByPrefix,
    deletePickedFile: async (uri) => URL.revokeObjectURL(uri),
    deleteTemporaryFiles: async () => {},
  };
}
