/**
 * ScratchFiles in memory.
 *
 * @param {(bytes: Uint8Array) => string} createUri Returns a URI that the DeviceFileStore can read.
 */
export function createMemoryScratchFiles(createUri) {
  const bytesByPath = new Map();
  const listPaths = () => [...bytesByPath.keys()];
  const getFileSize = (path) => bytesByPath.get(path)?.length ?? 0;
  const deleteFile = (path) => bytesByPath.delete(path);

  return {
    listPaths,
    getFileSize,
    deleteFile,
    getFileUri: (path) => createUri(bytesByPath.get(path)),
    readBytes: (path, byteOffset, byteCount) =>
      bytesByPath.get(path).slice(byteOffset, byteOffset + byteCount),

    writeBytes(path, byteOffset, bytes) {
      const content = new Uint8Array(Math.max(getFileSize(path), byteOffset + bytes.length));
      content.set(bytesByPath.get(path) ?? []);
      content.set(bytes, byteOffset);
      bytesByPath.set(path, content);
    },

    deleteDirectory: (directoryPath) =>
      listPaths()
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .forEach(deleteFile),
  };
}
