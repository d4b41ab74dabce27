import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet } from 'react-native';
import { LAUNCH_BLOCK_TYPES, MAX_LAUNCH_BLOCK_COUNT } from '../../constants/launchBlocks';
import { COLORS, SPACING } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { moveItem, spliceItems, updateItem } from '../../utils/arrays';
import { summarizeLaunchBlock } from '../../utils/launchBlocks';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import ReorderableList from '../ui/ReorderableList';
import ReorderMenu from '../ui/ReorderMenu';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import AddLaunchBlockButton from './AddLaunchBlockButton';
import LaunchBlockSheet from './LaunchBlockSheet';

/** The blocks of a launch page, to add, edit, reorder and remove. It fills a Screen. */
export default function LaunchBlockList({ blocks, onChange, header }) {
  const menu = useSheet();
  const editorSheet = useSheet();
  const { showToast } = useToast();
  const editedBlock = blocks.find(({ id }) => id === editorSheet.value);
  const menuIndex = blocks.findIndex(({ id }) => id === menu.value);

  function addBlock(block) {
    onChange((currentBlocks) => [...currentBlocks, block]);
    if (!block.fileId) {
      editorSheet.openWith(block.id);
    }
  }

  function removeBlock() {
    onChange(spliceItems(blocks, menuIndex, 1));
    const restoreBlock = () =>
      onChange((currentBlocks) => spliceItems(currentBlocks, menuIndex, 0, [blocks[menuIndex]]));
    showToast('Block removed', { label: 'Undo', onPress: restoreBlock });
  }

  const moveBlock = (move) => onChange(moveItem(blocks, move));

  function renderBlock(block, accessibilityProps) {
    const { label, icon, tint } = LAUNCH_BLOCK_TYPES[block.type];
    const title = block.title || label;
    return (
      <Card style={styles.block}>
        <Row
          {...accessibilityProps}
          leadingAction={<GripVertical size={18} color={COLORS.textMuted} />}
          icon={icon}
          tint={tint}
          title={title}
          subtitle={summarizeLaunchBlock(block)}
          onPress={() => editorSheet.openWith(block.id)}
          // With this handler, releasing a drag does not count as a press.
          onLongPress={() => {}}
          action={
            <IconButton
              icon={Ellipsis}
              label={`Options for ${title}`}
              variant="plain"
              onPress={() => menu.openWith(block.id)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <>
      <ReorderableList
        items={blocks}
        renderItem={renderBlock}
        onMove={moveBlock}
        ListHeaderComponent={
          <Stack style={styles.header}>
            {header}
            <AppText variant="caption">
              {blocks.length > 0
                ? 'Hold a block and drag it to reorder.'
                : 'Tell people more with text, pictures, a preview, a schedule or a line-up.'}
            </AppText>
          </Stack>
        }
        ListFooterComponent={
          <AddLaunchBlockButton
            isDisabled={blocks.length >= MAX_LAUNCH_BLOCK_COUNT}
            onAdd={addBlock}
          />
        }
      />
      <ReorderMenu
        {...menu.props}
        title="Block"
        index={menuIndex}
        itemCount={blocks.length}
        onMove={moveBlock}
        onRemove={removeBlock}
      />
      {editedBlock ? (
        <LaunchBlockSheet
          {...editorSheet.props}
          block={editedBlock}
          onChange={(block) => onChange(updateItem(blocks, block.id, block))}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  block: { marginBottom: SPACING.sm, paddingVertical: 0, paddingLeft: SPACING.sm, paddingRight: 0 },
});
