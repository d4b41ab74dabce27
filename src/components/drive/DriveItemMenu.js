import FolderInput from 'lucide-react-native/icons/folder-input';
import PenLine from 'lucide-react-native/icons/pen-line';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useUpdateDriveItem } from '../../api/driveItems';
import { FILE_KINDS } from '../../constants/fileKinds';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useSheet } from '../../hooks/useSheet';
import { getExtension, isFolder, removeExtension } from '../../utils/files';
import { canEdit } from '../../utils/permissions';
import AddToProjectSheet, { ADD_TO_PROJECT_ITEM } from '../projects/AddToProjectSheet';
import ShareSheet from '../sharing/ShareSheet';
import MenuSheet from '../ui/MenuSheet';
import PromptSheet from '../ui/PromptSheet';
import DeleteItemsSheet from './DeleteItemsSheet';
import MoveItemsSheet from './MoveItemsSheet';
import { useFileMenuItems } from './useFileMenuItems';

function RenameSheet({ item, ...sheetProps }) {
  const updateItem = useUpdateDriveItem();
  const extension = isFolder(item) ? '' : getExtension(item.name);
  const addExtension = (name) =>
    name.toLowerCase().endsWith(extension.toLowerCase()) ? name : name + extension;
  return (
    <PromptSheet
      {...sheetProps}
      title="Rename"
      label="Name"
      initialValue={item.name.slice(0, item.name.length - extension.length)}
      maxLength={MAX_NAME_LENGTH - extension.length}
      onSubmit={(name) => updateItem.mutateAsync({ item, name: addExtension(name) })}
    />
  );
}

function KindSheet({ item, ...sheetProps }) {
  const updateItem = useUpdateDriveItem();
  const items = Object.entries(FILE_KINDS).map(([kind, appearance]) => ({
    ...appearance,
    isSelected: kind === item.kind,
    onPress: () => updateItem.mutate({ item, kind }),
  }));
  return <MenuSheet {...sheetProps} title="File under" items={items} />;
}

/** The actions on one file, folder or pending upload, with the sheets that they open. */
export default function DriveItemMenu({ item, onDeleted, ...sheetProps }) {
  const fileItems = useFileMenuItems(item);
  const actionSheet = useSheet();
  const isOwned = item.permission === 'owner';

  const buildItem = (action, icon, label) => ({
    icon,
    label,
    requiresConnection: !item.isPending,
    isDestructive: action === 'delete',
    onPress: () => actionSheet.openWith(action),
  });
  const getSheetProps = (action) => ({
    isOpen: actionSheet.props.isOpen && actionSheet.value === action,
    onClose: actionSheet.close,
  });

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={item.name}
        items={[
          isOwned && buildItem('share', UserPlus, 'Share with people'),
          ...(isFolder(item) ? [] : fileItems),
          !isFolder(item) &&
            !item.isPending && {
              ...ADD_TO_PROJECT_ITEM,
              onPress: () => actionSheet.openWith('project'),
            },
          canEdit(item) && buildItem('rename', PenLine, 'Rename'),
          canEdit(item) && !isFolder(item) && buildItem('kind', Tag, 'File under…'),
          isOwned && buildItem('move', FolderInput, 'Move'),
          (isOwned || item.isPending) && buildItem('delete', Trash, 'Delete'),
        ]}
      />
      <ShareSheet
        {...getSheetProps('share')}
        resourceType={isFolder(item) ? 'folder' : 'file'}
        resourceId={item.id}
      />
      <AddToProjectSheet
        {...getSheetProps('project')}
        type="file"
        itemId={item.id}
        itemName={removeExtension(item.name)}
      />
      <RenameSheet {...getSheetProps('rename')} item={item} />
      <KindSheet {...getSheetProps('kind')} item={item} />
      <MoveItemsSheet {...getSheetProps('move')} items={[item]} />
      <DeleteItemsSheet {...getSheetProps('delete')} items={[item]} onDeleted={onDeleted} />
    </>
  );
}
