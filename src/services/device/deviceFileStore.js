import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { AppError } from '../../utils/errors';
import { sanitizeFileName } from '../../utils/files';
import { pickDocuments, pickFromCameraRoll } from './filePickers';

const TRANSFER_DIRECTORY_NAME = 'transfers';
// In the cache directory. The others are those of expo-document-picker, expo-image-picker,
// expo-print and the multipart bodies of expo-file-system on iOS.
const TEMPORARY_DIRECTORY_NAMES = [
  TRANSFER_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'Print',
  'uploads',
];

export function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createTemporaryFile(name) {
  return createParentDirectory(
    new File(Paths.cache, TRANSFER_DIRECTORY_NAME, randomUUID(), sanitizeFileName(name))
  );
}

async function downloadTo(file, { url, headers }) {
  try {
    await File.downloadFileAsync(url, file, { headers });
  } catch (cause) {
    deleteIfPresent(file);
    throw new AppError(
      { code: 'download_failed', detail: 'The download did not finish' },
      { cause }
    );
  }
}

export function runWithHandle(uri, callback) {
  const handle = new File(uri).open(FileMode.ReadWrite);
  try {
    return callback(handle);
  } finally {
    handle.close();
  }
}

async function importFile(uri, relativePath) {
  const destination = createParentDirectory(new File(Paths.document, relativePath));
  await new File(uri).move(destination, { overwrite: true });
}

/**
 * The phone's files. A `relativePath` is below the document directory, which the system never
 * purges. Only such paths may be stored, because an iOS update moves that directory.
 */
export const deviceFileStore = {
  pickDocuments,
  pickFromCameraRoll,
  /** Moves the file at `uri` to `relativePath`. */
  importFile,

  async copyFile(sourcePath, relativePath) {
    const destination = createParentDirectory(new File(Paths.document, relativePath));
    await new File(Paths.document, sourcePath).copy(destination, { overwrite: true });
  },

  getFileUri: (relativePath) => new File(Paths.document, relativePath).uri,

  /** Returns null for a URI outside the document directory. */
  getRelativePath(uri) {
    const directoryUri = Paths.document.uri;
    return uri.startsWith(directoryUri) ? decodeURI(uri.slice(directoryUri.length)) : null;
  },

  /** Resolves to 0 for a missing file. */
  getFileSize: async (uri) => new File(uri).size ?? 0,
  readBytes: (uri) => new File(uri).bytes(),
  readLeadingBytes: async (uri, byteCount) =>
    runWithHandle(uri, (handle) => handle.readBytes(byteCount)),
  writeLeadingBytes: async (uri, bytes) => runWithHandle(uri, (handle) => handle.writeBytes(bytes)),

  deleteFile: async (relativePath) => deleteIfPresent(new File(Paths.document, relativePath)),
  deleteDirectory: async (relativePath) =>
    deleteIfPresent(new Directory(Paths.document, relativePath)),
  /** Deletes a picker's copy, which importFile would otherwise move. */
  deletePickedFile: async (uri) => deleteIfPresent(new File(uri)),

  async deleteTemporaryFiles() {
    TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
  },

  /** Streams a multipart request from disk, `fields` first. Resolves to `{ status, body }`. */
  uploadFile: ({ uri, url, headers, fields, onProgress, signal }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  /** Nothing appears at `relativePath` until the download is complete. */
  async downloadFile({ url, headers, relativePath }) {
    const file = createTemporaryFile('download');
    await downloadTo(file, { url, headers });
    await importFile(file.uri, relativePath);
  },

  /** Opens the share sheet for a file called `name`, made of `bytes`, a local `uri` or a `url`. */
  async shareFile({ name, mimeType, bytes, uri, url, headers }) {
    const file = createTemporaryFile(name);
    if (uri) {
      await new File(uri).copy(file);
    } else if (url) {
      await downloadTo(file, { url, headers });
    } else {
      file.create();
      file.write(bytes);
    }
    // The file must outlive this call. Android resolves while the receiving app may be reading it,
    // and iOS when the user cancels one activity and returns to the share sheet to pick another.
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
