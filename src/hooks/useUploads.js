import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMedia } from '../contexts/MediaProviders';
import { useServices } from '../contexts/ServicesContext';
import { prependMissingItems } from '../utils/arrays';
import { classifyPickedFile } from '../utils/files';

/** Returns the unsent uploads, newest first, each with `isPending` and the server's `problem`. */
export function usePendingUploads() {
  const entries = useStore(useMedia().uploadQueue.store, (state) => state.entries);
  return useMemo(
    () =>
      entries.map(({ payload, problem }) => ({ ...payload, problem, isPending: true })).reverse(),
    [entries]
  );
}

/** Returns `files` below the pending uploads for which `isInList(upload)` is true. */
export function useFilesWithUploads(files = [], isInList) {
  return prependMissingItems(files, usePendingUploads().filter(isInList));
}

/** Returns the whole percent sent, or null while the upload waits. */
export function useUploadPercent(uploadId) {
  return useStore(useMedia().uploadQueue.progressStore, ({ [uploadId]: fraction }) =>
    fraction === undefined ? null : Math.floor(fraction * 100)
  );
}

/**
 * Returns a function that opens a system picker, queues what was picked and resolves to the `id` and
 * `name` of each. `source` is 'documents' or 'cameraRoll'; `destination` holds further Upload fields.
 */
export function usePickAndUpload() {
  const { deviceFileStore } = useServices();
  const { uploadQueue } = useMedia();
  return async ({ source, destination, ...pickerOptions }) => {
    const pickedFiles = await (source === 'cameraRoll'
      ? deviceFileStore.pickFromCameraRoll(pickerOptions)
      : deviceFileStore.pickDocuments(pickerOptions));
    const uploads = [];
    for (const { uri, name, mimeType } of pickedFiles) {
      const upload = { uri, name, ...classifyPickedFile({ name, mimeType }), ...destination };
      uploads.push({ id: await uploadQueue.addUpload(upload), name });
    }
    return uploads;
  };
}
