import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Layers from 'lucide-react-native/icons/layers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCopyFile } from '../../api/files';
import { useMedia } from '../../contexts/MediaProviders';
import { useToast } from '../../contexts/ToastContext';
import { useOfflineFile } from '../../hooks/useDriveFile';
import { useExportFile } from '../../hooks/useExportFile';

/** Returns the MenuSheet items that a file or pending upload has and a folder does not. */
export function useFileMenuItems(file) {
  const navigation = useNavigation();
  const { offlineFiles, uploadQueue } = useMedia();
  const { showToast, showError } = useToast();
  const offlineFile = useOfflineFile(file.id);
  const exportFile = useExportFile();
  const copyFile = useCopyFile();

  async function toggleOfflineCopy() {
    if (offlineFile) {
      await offlineFiles.removeFile(file.id);
      return;
    }
    showToast(`Downloading “${file.name}”…`);
    await offlineFiles.keepFile(file);
    showToast(`“${file.name}” is available offline`);
  }

  const exportItem = {
    icon: ShareIcon,
    label: 'Send to another app',
    onPress: () => exportFile(file),
  };
  if (file.isPending) {
    const retryUpload = () => uploadQueue.retryUpload(file.id).catch(showError);
    return [exportItem, { icon: RotateCw, label: 'Try the upload again', onPress: retryUpload }];
  }
  return [
    exportItem,
    {
      icon: Smartphone,
      label: offlineFile ? 'Remove from this phone' : 'Keep offline',
      requiresConnection: !offlineFile,
      onPress: () => toggleOfflineCopy().catch(showError),
    },
    file.canSeeHistory && {
      icon: Layers,
      label: 'Version history',
      onPress: () => navigation.navigate('FileVersions', { fileId: file.id }),
    },
    file.permission !== 'owner' && {
      icon: CopyPlus,
      label: 'Save a copy to my Drive',
      requiresConnection: true,
      onPress: () =>
        copyFile.mutate(file.id, { onSuccess: () => showToast('Saved to your Drive') }),
    },
  ];
}
