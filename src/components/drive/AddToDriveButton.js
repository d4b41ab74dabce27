import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Upload from 'lucide-react-native/icons/upload';
import { useSheet } from '../../hooks/useSheet';
import IconButton from '../ui/IconButton';
import NewFolderSheet from './NewFolderSheet';
import UploadMenu from './UploadMenu';

const NEW_FOLDER_ITEM = { icon: FolderPlus, label: 'New folder', requiresConnection: true };

/** @param {ReturnType<typeof useSheet>} props.menu The parent's, so its empty state can open it. */
export default function AddToDriveButton({ folderId, menu, onPress = menu.open }) {
  const folderSheet = useSheet();
  return (
    <>
      <IconButton icon={Upload} label="Add to Drive" onPress={onPress} />
      <UploadMenu
        {...menu.props}
        title="Add to Drive"
        destination={{ folderId }}
        isMultiple
        extraItems={[{ ...NEW_FOLDER_ITEM, onPress: folderSheet.open }]}
      />
      <NewFolderSheet {...folderSheet.props} parentId={folderId} />
    </>
  );
}
