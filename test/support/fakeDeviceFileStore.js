import { randomUUID } from 'node:crypto';
import { fakeFileSystem } from './fakeFileSystem';
import { createUploadForm } from './files';

const getFileUri = (relativePath) => fakeFileSystem.documentUri + relativePath;
const readBytes = async (uri) => fakeFileSystem.bytesByUri.get(uri);

async function deleteByPrefix(relativePath) {
  const { bytesByUri } = fakeFileSystem;
  [...bytesByUri.keys()]
    .filter((uri) => uri.startsWith(getFileUri(relativePath)))
    .forEach((uri) => bytesByUri.delete(uri));
}

/** A DeviceFileStore in memory, whose transfers reach the real server through `network`. */
export function createFakeDeviceFileStore(network) {
  const pickedFiles = [];
  const sharedFiles = [];
  const takePickedFiles = async () => pickedFiles.splice(0);

  async function downloadBytes({ url, headers }) {
    const response = await network.fetch(new Request(url, { headers }));
    if (!response.ok) {
      throw new Error(`The download answered status=${response.status}`);
    }
    return Buffer.from(await response.arrayBuffer());
  }

  return {
    /** What the share sheet has been given, as `{ name, bytes }`. */
    sharedFiles,

    /** Adds a file to what the next picker returns. `content` is a string or bytes. */
    addPickedFile({ name, mimeType, content }) {
      const uri = `file:///cache/${randomUUID()}`;
      const bytes = Buffer.from(content);
      fakeFileSystem.bytesByUri.set(uri, bytes);
      pickedFiles.push({ uri, name, mimeType, size: bytes.length });
    },

    pickDocuments: takePickedFiles,
    pickFromCameraRoll: takePickedFiles,
    getFileUri,
    readBytes,
    getRelativePath: (uri) => uri.split(fakeFileSystem.documentUri)[1] ?? null,
    getFileSize: async (uri) => (await readBytes(uri))?.length ?? 0,
    readLeadingBytes: async (uri, byteCount) => (await readBytes(uri)).subarray(0, byteCount),
    writeLeadingBytes: async (uri, bytes) => (await readBytes(uri)).set(bytes),
    deleteFile: deleteByPrefix,
    deleteDirectory: deleteByPrefix,
    deletePickedFile: async (uri) => fakeFileSystem.bytesByUri.delete(uri),
    deleteTemporaryFiles: async () => {},

    async importFile(uri, relativePath) {
      fakeFileSystem.bytesByUri.set(getFileUri(relativePath), await readBytes(uri));
      fakeFileSystem.bytesByUri.delete(uri);
    },

    async copyFile(sourcePath, relativePath) {
      fakeFileSystem.bytesByUri.set(
        getFileUri(relativePath),
        await readBytes(getFileUri(sourcePath))
      );
    },

    async uploadFile({ uri, url, headers, fields, signal }) {
      const body = createUploadForm(fields, await readBytes(uri));
      const response = await network.fetch(
        new Request(url, { method: 'POST', headers, body, signal })
      );
      return { status: response.status, body: await response.text() };
    },

    async downloadFile({ relativePath, ...source }) {
      fakeFileSystem.bytesByUri.set(getFileUri(relativePath), await downloadBytes(source));
    },

    async shareFile({ name, bytes, uri, ...source }) {
      const content = bytes ?? (await (uri ? readBytes(uri) : downloadBytes(source)));
      sharedFiles.push({ name, bytes: Buffer.from(content) });
    },
  };
}
