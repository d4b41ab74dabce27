import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, runWithHandle } from './deviceFileStore';

/**
 * Synchronous random access to files that can be made again. The system may purge them.
 *
 * @typedef {object} ScratchFiles
 * @property {(path: string, byteOffset: number, byteCount: number) => Uint8Array} readBytes
 * @property {(path: string, byteOffset: number, bytes: Uint8Array) => void} writeBytes Creates the
 *   file if it is missing. `byteOffset` is at most its size.
 * @property {(path: string) => number} getFileSize 0 for a missing file.
 * @property {(path: string) => string} getFileUri
 * @property {(path: string) => void} deleteFile
 * @property {(path: string) => void} deleteDirectory
 */

const getFile = (path) => new File(Paths.cache, path);

function runAtOffset(file, byteOffset, callback) {
  return runWithHandle(file.uri, (handle) => {
    handle.offset = byteOffset;
    return callback(handle);
  });
}

/** @type {ScratchFiles} */
export const nativeScratchFiles = {
  readBytes: (path, byteOffset, byteCount) =>
    runAtOffset(getFile(path), byteOffset, (handle) => handle.readBytes(byteCount)),

  writeBytes(path, byteOffset, bytes) {
    const file = getFile(path);
    if (!file.exists) {
      file.create({ intermediates: true });
    }
    runAtOffset(file, byteOffset, (handle) => handle.writeBytes(bytes));
  },

  getFileSize: (path) => getFile(path).size ?? 0,
  getFileUri: (path) => getFile(path).uri,
  deleteFile: (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: (path) => deleteIfPresent(new Directory(Paths.cache, path)),
};
