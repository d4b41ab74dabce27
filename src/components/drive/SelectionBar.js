import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';

export default function SelectionBar({ selectedCount, onMove, onDelete, onDone }) {
  useBackButton(onDone);
  const actionProps = { isDisabled: selectedCount === 0, requiresConnection: true };
  return (
    <Stack isRow gap="sm" style={styles.bar}>
      <AppText variant="bodyStrong" aria-live="polite" style={styles.count}>
        {selectedCount} selected
      </AppText>
      <IconButton {...actionProps} icon={FolderInput} label="Move selected" onPress={onMove} />
      <IconButton
        {...actionProps}
        icon={Trash}
        label="Delete selected"
        color={COLORS.danger}
        onPress={onDelete}
      />
      <Button label="Done" isCompact onPress={onDone} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.border,
  },
  count: { flex: 1 },
});
