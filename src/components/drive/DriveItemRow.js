import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { isFolder } from '../../utils/files';
import IconButton from '../ui/IconButton';
import { buildCheckboxRowProps } from './checkboxRowProps';
import FileRow from './FileRow';
import FolderRow from './FolderRow';

/** A file or folder. While `isSelecting`, it is a checkbox. */
export default function DriveItemRow({ item, isSelecting, isSelected, onToggle, onOpenMenu }) {
  const navigation = useNavigation();
  const isOwned = item.permission === 'owner';

  const rowProps = isSelecting
    ? {
        ...buildCheckboxRowProps(isSelected),
        label: item.name,
        isDisabled: !isOwned,
        onPress: onToggle,
      }
    : {
        action: (
          <IconButton
            icon={Ellipsis}
            label={`Options for ${item.name}`}
            variant="plain"
            size={36}
            onPress={onOpenMenu}
          />
        ),
        onLongPress: isOwned ? onToggle : undefined,
        onPress: () =>
          isFolder(item)
            ? navigation.push('Folder', { folderId: item.id })
            : navigation.push('File', { fileId: item.id }),
      };
  return isFolder(item) ? (
    <FolderRow folder={item} {...rowProps} />
  ) : (
    <FileRow file={item} {...rowProps} />
  );
}
