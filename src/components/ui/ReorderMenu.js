import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import MenuSheet from './MenuSheet';

/** The menu of the item at `index` of a ReorderableList. `onMove` gets the same Move as a drag. */
export default function ReorderMenu({ index, itemCount, onMove, onRemove, ...sheetProps }) {
  const createMoveItem = (icon, label, toIndex) => ({
    icon,
    label,
    isDisabled: toIndex < 0 || toIndex >= itemCount,
    onPress: () => onMove({ fromIndex: index, toIndex }),
  });
  return (
    <MenuSheet
      {...sheetProps}
      items={[
        createMoveItem(ArrowUp, 'Move up', index - 1),
        createMoveItem(ArrowDown, 'Move down', index + 1),
        { icon: Trash, label: 'Remove', isDestructive: true, onPress: onRemove },
      ]}
    />
  );
}
