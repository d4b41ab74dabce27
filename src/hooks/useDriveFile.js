import { useStore } from 'zustand';
import { useFile } from '../api/files';
import { useMedia } from '../contexts/MediaProviders';
import { getAccessibleData } from '../utils/errors';
import { usePendingUploads } from './useUploads';

export function useOfflineFiles() {
  return useStore(useMedia().offlineFiles.store).records.map((record) => record.file);
}

export function useOfflineFile(fileId) {
  return useStore(
    useMedia().offlineFiles.store,
    ({ records }) => records.find((record) => record.file.id === fileId)?.file
  );
}

/** The query of a file that may be on the server, still in the upload queue or kept offline. */
export function useDriveFile(fileId) {
  const upload = usePendingUploads().find(({ id }) => id === fileId);
  const offlineFile = useOfflineFile(fileId);
  const { data, error, isFetching, refetch } = useFile(fileId, { enabled: !upload });
  if (upload) {
    return { data: upload, error: null };
  }
  return {
    data: getAccessibleData({ data: data ?? offlineFile, error }),
    error,
    isFetching,
    refetch,
  };
}
