import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { AppError } from '../../utils/errors';
import { getExportName, writeExportFile } from './exportFiles';

/**
 * Renders the open mix to a file and hands it to the upload queue or the share sheet.
 *
 * @param {() => Promise<{ content: object, sourcesByFileId: object }>} options.loadInputs
 */
export function createMixExporter({ services, uploadQueue, directoryPath, loadInputs }) {
  const { audioContextFactory, deviceFileStore, scratchFiles } = services;
  const store = createStore(() => ({
    /** @type {number | null} From 0 to 1 during an export. */
    progress: null,
  }));
  let abortController;
  // A crash during an export leaves its file behind.
  scratchFiles.deleteDirectory(directoryPath);

  async function renderFile({ format, path, signal }) {
    const { content, sourcesByFileId } = await loadInputs();
    const { hasClipped } = await writeExportFile(content, {
      format,
      signal,
      audioContextFactory,
      sourcesByFileId,
      onProgress: (progress) => store.setState({ progress }),
      writeBytes(byteOffset, bytes) {
        try {
          scratchFiles.writeBytes(path, byteOffset, bytes);
        } catch (cause) {
          throw new AppError({ code: 'device_storage_failed', detail: `path=${path}` }, { cause });
        }
      },
    });
    return { name: getExportName(content, format), hasClipped };
  }

  function cancelExport() {
    abortController?.abort();
    store.setState({ progress: null });
  }

  return {
    store,
    cancelExport,

    /**
     * Resolves to `{ name, hasClipped }` and, for the drive, `fileId`. Null means cancelled.
     *
     * @param {object} request.format From EXPORT_FORMATS.
     * @param {'drive' | 'share'} request.target
     * @param {string} [request.fileId] The drive file of which the export becomes a new version.
     */
    async exportMix({ format, target, fileId }) {
      cancelExport();
      abortController = new AbortController();
      const { signal } = abortController;
      const path = `${directoryPath}/${randomUUID()}`;
      store.setState({ progress: 0 });
      try {
        const { name, hasClipped } = await renderFile({ format, path, signal });
        if (signal.aborted) {
          return null;
        }
        const { mediaType, mimeType } = format;
        const uri = scratchFiles.getFileUri(path);
        if (target === 'share') {
          await deviceFileStore.shareFile({ uri, name, mimeType });
          return { name, hasClipped };
        }
        // It never goes to the mix's session, whose members may not have access to every source.
        const upload = { uri, name, kind: 'other', mediaType, fileId };
        const uploadId = await uploadQueue.addUpload(upload);
        return { name, hasClipped, fileId: fileId ?? uploadId };
      } finally {
        scratchFiles.deleteFile(path);
        if (!signal.aborted) {
          store.setState({ progress: null });
        }
      }
    },
  };
}
