import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useMoveDriveItems } from '../../api/driveItems';
import { useFolders } from '../../api/folders';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { isFolder } from '../../utils/files';
import { canEdit } from '../../utils/permissions';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import Row from '../ui/Row';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import FolderRow from './FolderRow';
import NewFolderSheet from './NewFolderSheet';

const SCOPE_OPTIONS = [
  { value: 'root', label: 'My Drive' },
  { value: 'shared', label: 'Shared with me' },
];

function FolderChoices({ items, path, onChangePath }) {
  const [scope, setScope] = useState('root');
  const parent = path.at(-1);
  const foldersQuery = useFolders({ scope, parentId: parent?.id });
  const folders = foldersQuery.data?.filter(
    (folder) => canEdit(folder) && !items.some((item) => item.id === folder.id)
  );
  // A folder stays in its owner's drive; only files move into other people's folders.
  const scopeControl = items.some(isFolder) ? null : (
    <Segments options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
  );
  return (
    <PagedList
      query={foldersQuery}
      items={folders}
      header={
        parent ? (
          <Row
            icon={ChevronLeft}
            title={parent.name}
            label={`Leave ${parent.name}`}
            onPress={() => onChangePath(path.slice(0, -1))}
          />
        ) : (
          scopeControl
        )
      }
      renderItem={(folder) => (
        <FolderRow
          folder={folder}
          label={folder.name}
          hasChevron
          onPress={() => onChangePath([...path, folder])}
        />
      )}
      emptyState={
        <EmptyState isCompact icon={FolderOpen} tint={COLORS.blue} title="No folders in here" />
      }
    />
  );
}

export default function MoveItemsSheet({ items, onMoved, ...sheetProps }) {
  const [path, setPath] = useState([]);
  const moveItems = useMoveDriveItems();
  const { showToast } = useToast();
  const folderSheet = useSheet();
  const destination = path.at(-1) ?? { id: null, name: 'My Drive' };

  function handleMoved() {
    sheetProps.onClose();
    showToast(`Moved to ${destination.name}`);
    onMoved?.();
  }

  return (
    <Sheet
      {...sheetProps}
      title="Move"
      headerAction={
        <Button variant="link" label="New folder" requiresConnection onPress={folderSheet.open} />
      }
      isTall
      isScrollable={false}
      onDismissed={() => setPath([])}
      footer={
        <Button
          label={`Move to ${destination.name}`}
          isLoading={moveItems.isPending}
          requiresConnection
          onPress={() =>
            moveItems.mutate({ items, folderId: destination.id }, { onSuccess: handleMoved })
          }
        />
      }
    >
      <FolderChoices items={items} path={path} onChangePath={setPath} />
      <NewFolderSheet
        {...folderSheet.props}
        parentId={path.at(-1)?.id}
        onCreated={(folder) => setPath([...path, folder])}
      />
    </Sheet>
  );
}
