import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useFolder } from '../../api/folders';
import AddToDriveButton from '../../components/drive/AddToDriveButton';
import DriveBrowser from '../../components/drive/DriveBrowser';
import DriveItemMenu from '../../components/drive/DriveItemMenu';
import MiniPlayer from '../../components/player/MiniPlayer';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { getAccessibleData } from '../../utils/errors';
import { canEdit } from '../../utils/permissions';

export default function FolderScreen({ navigation, route }) {
  const { folderId } = route.params;
  const folderQuery = useFolder(folderId);
  const folder = getAccessibleData(folderQuery);
  const isEditable = Boolean(folder) && canEdit(folder);
  const isShared = Boolean(folder) && folder.permission !== 'owner';
  const addMenu = useSheet();
  const menu = useSheet();

  return (
    <Screen
      header={
        <Header
          title={folder?.name ?? 'Folder'}
          subtitle={isShared ? `Shared by ${folder.owner.displayName}` : null}
        >
          {isEditable ? (
            <>
              <AddToDriveButton folderId={folderId} menu={addMenu} />
              <IconButton icon={Ellipsis} label="Folder options" onPress={menu.open} />
              <DriveItemMenu {...menu.props} item={folder} onDeleted={() => navigation.goBack()} />
            </>
          ) : null}
        </Header>
      }
    >
      <DriveBrowser
        filter={{ folderId }}
        emptyState={
          <EmptyState
            icon={FolderOpen}
            tint={COLORS.blue}
            title="This folder is empty"
            action={isEditable && { label: 'Add files', onPress: addMenu.open }}
          />
        }
      />
      <MiniPlayer />
    </Screen>
  );
}
