import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { AppError } from '../../utils/errors';
import { writeExportFile } from './exportFiles';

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
    return { name: content.name + format.nameSuffix, hasClipped };
  }

  function cancelExport() {
    abortController?.abort();
    store.setState({ progress: null });
  }

  return {
    store,
    cancelExport,

    /**
     * Resolves to `{ name, hasClipped }`, or to null when it was cancelled.
     *
     * @param {{ format: object, target: 'drive' | 'share' }} request `format` is from EXPORT_FORMATS.
     */
    async exportMix({ format, target }) {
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
        // It never goes to the mix's session, whose members may not have access to every source.
        await (target === 'drive'
          ? uploadQueue.addUpload({ uri, name, kind: 'other', mediaType })
          : deviceFileStore.shareFile({ uri, name, mimeType }));
        return { name, hasClipped };
      } finally {
        scratchFiles.deleteFile(path);
        if (!signal.aborted) {
          store.setState({ progress: null });
        }
      }
    },
  };
}
