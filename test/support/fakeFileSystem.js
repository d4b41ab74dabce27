import { randomUUID } from 'node:crypto';

/** The files of the test phone, which the fake recorder and the fake DeviceFileStore share. */
export const fakeFileSystem = {
  documentUri: 'file:///documents/',
  bytesByUri: new Map(),

  /** Purges the cache and moves the document directory, as an iOS update may. */
  moveContainer() {
    const { documentUri, bytesByUri } = fakeFileSystem;
    fakeFileSystem.documentUri = `file:///documents-${randomUUID()}/`;
    fakeFileSystem.bytesByUri = new Map(
      [...bytesByUri]
        .filter(([uri]) => uri.startsWith(documentUri))
        .map(([uri, bytes]) => [uri.replace(documentUri, fakeFileSystem.documentUri), bytes])
    );
  },
};
