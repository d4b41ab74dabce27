import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteFileVersion, useRestoreFileVersion } from '../../api/files';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import ConfirmSheet from '../ui/ConfirmSheet';
import MenuSheet from '../ui/MenuSheet';

export default function VersionMenu({ file, version: { id, version }, ...sheetProps }) {
  const restoreVersion = useRestoreFileVersion(file.id);
  const deleteVersion = useDeleteFileVersion(file.id);
  const { showToast } = useToast();
  const deleteSheet = useSheet();
  const onSuccess = () => showToast(`Version ${version} is the latest again`);

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={`Version ${version}`}
        items={[
          {
            icon: RotateCcw,
            label: 'Restore',
            description: 'Makes it the latest and keeps the others.',
            isDisabled: id === file.versionId,
            requiresConnection: true,
            onPress: () => restoreVersion.mutate(id, { onSuccess }),
          },
          file.permission === 'owner' && {
            icon: Trash,
            label: 'Delete',
            isDestructive: true,
            requiresConnection: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title={`Delete version ${version}?`}
        message="It can’t be brought back. The other versions and all comments stay."
        confirmLabel="Delete version"
        onConfirm={() => deleteVersion.mutateAsync(id)}
      />
    </>
  );
}
