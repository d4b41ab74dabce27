import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { COLORS } from '../../constants/theme';
import { isFolder } from '../../utils/files';
import IconButton from '../ui/IconButton';
import FileRow from './FileRow';
import FolderRow from './FolderRow';

/** A file or folder. While `isSelecting`, it is a checkbox. */
export default function DriveItemRow({ item, isSelecting, isSelected, onToggle, onOpenMenu }) {
  const navigation = useNavigation();
  const isOwned = item.permission === 'owner';
  const SelectionIcon = isSelected ? CircleCheck : Circle;

  const rowProps = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        label: item.name,
        isDisabled: !isOwned,
        trailing: <SelectionIcon size={22} color={isSelected ? COLORS.accent : COLORS.textMuted} />,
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
