import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Upload from 'lucide-react-native/icons/upload';
import { useCreateFolder } from '../../api/folders';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { usePickAndUpload } from '../../hooks/useUploads';
import IconButton from '../ui/IconButton';
import MenuSheet from '../ui/MenuSheet';
import PromptSheet from '../ui/PromptSheet';
import { buildUploadMenuItems } from './uploadMenuItems';

/** @param {ReturnType<typeof useSheet>} props.menu The parent's, so its empty state can open it. */
export default function AddToDriveButton({ folderId, menu, onPress = menu.open }) {
  const pickAndUpload = usePickAndUpload();
  const createFolder = useCreateFolder();
  const { showError } = useToast();
  const nameSheet = useSheet();
  const uploadFrom = (source) =>
    pickAndUpload({ source, isMultiple: true, destination: { folderId } }).catch(showError);

  return (
    <>
      <IconButton icon={Upload} label="Add to Drive" onPress={onPress} />
      <MenuSheet
        {...menu.props}
        title="Add to Drive"
        items={[
          ...buildUploadMenuItems(uploadFrom),
          {
            icon: FolderPlus,
            label: 'New folder',
            requiresConnection: true,
            onPress: nameSheet.open,
          },
        ]}
      />
      <PromptSheet
        {...nameSheet.props}
        title="New folder"
        label="Name"
        submitLabel="Create"
        onSubmit={(name) => createFolder.mutateAsync({ name, parentId: folderId })}
      />
    </>
  );
}
