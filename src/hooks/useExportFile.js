import { useAccount } from '../contexts/AccountContext';
import { useMedia } from '../contexts/MediaProviders';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/**
 * Returns a function that hands `{ name, downloadPath }`, or a pending upload, to the share sheet,
 * from where it can be saved or sent to another app. A failure is shown in a toast.
 */
export function useExportFile() {
  const { apiUrl, deviceFileStore } = useServices();
  const { api } = useAccount();
  const { offlineFiles } = useMedia();
  const { showToast, showError } = useToast();

  return async ({ name, downloadPath, versionId, relativePath }) => {
    const offlineRecord = offlineFiles.findVersion(versionId);
    const localPath = offlineRecord?.isOriginal ? offlineRecord.relativePath : relativePath;
    if (!localPath) {
      showToast(`Downloading “${name}”…`);
    }
    const source = localPath
      ? { uri: deviceFileStore.getFileUri(localPath) }
      : { url: apiUrl + downloadPath, headers: api.headers };
    await deviceFileStore.shareFile({ name, ...source }).catch(showError);
  };
}
