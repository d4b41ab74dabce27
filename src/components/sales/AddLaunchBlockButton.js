import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { LAUNCH_BLOCK_TYPES } from '../../constants/launchBlocks';
import { useSheet } from '../../hooks/useSheet';
import { createLaunchBlock, createMediaLaunchBlock } from '../../utils/launchBlocks';
import FilePickerSheet from '../drive/FilePickerSheet';
import Button from '../ui/Button';
import MenuSheet from '../ui/MenuSheet';

export default function AddLaunchBlockButton({ isDisabled, onAdd }) {
  const menu = useSheet();
  const filePicker = useSheet();

  const items = Object.entries(LAUNCH_BLOCK_TYPES).map(([type, { label, icon, tint }]) => ({
    label,
    icon,
    tint,
    onPress: ['image', 'audio'].includes(type)
      ? () => filePicker.openWith(type)
      : () => onAdd(createLaunchBlock({ id: randomUUID(), type })),
  }));

  return (
    <>
      <Button
        icon={Plus}
        label="Add a block"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={menu.open}
      />
      <MenuSheet {...menu.props} title="Add a block" items={items} />
      <FilePickerSheet
        {...filePicker.props}
        mediaType={filePicker.value}
        onSelect={(file) =>
          onAdd(createMediaLaunchBlock({ id: randomUUID(), type: filePicker.value, file }))
        }
      />
    </>
  );
}
