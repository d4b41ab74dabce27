import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';
import { STUDIO_BLOCK_TYPES } from '../../constants/studio';
import { AREA_TINTS, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { moveItem, removeItem } from '../../utils/arrays';
import ConfirmSheet from '../ui/ConfirmSheet';
import EmptyState from '../ui/EmptyState';
import ReorderableList from '../ui/ReorderableList';
import ReorderMenu from '../ui/ReorderMenu';
import DraftBlock from './DraftBlock';

/**
 * The draft's blocks, to edit, reorder and remove. It fills a Screen.
 *
 * @param {ReturnType<typeof import('../../hooks/useStudioEditor').useStudioEditor>} props.editor
 */
export default function DraftBlockList({ draft, editor, footer }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showError } = useToast();
  const menu = useSheet();
  const removeSheet = useSheet();
  const { blocks, saveChanges } = editor;
  const menuIndex = blocks.findIndex(({ id }) => id === menu.value);
  const moveBlock = (move) => saveChanges({ blocks: moveItem(blocks, move) }).catch(showError);

  return (
    <>
      <ReorderableList
        items={blocks}
        isDisabled={!isOnline || editor.isSaving}
        onMove={(move) => move.fromIndex !== move.toIndex && moveBlock(move)}
        renderItem={(block, accessibilityProps) => (
          <View style={styles.block}>
            <DraftBlock
              draft={draft}
              block={block}
              accessibilityProps={accessibilityProps}
              onEdit={() =>
                navigation.navigate('StudioBlock', {
                  ownerId: draft.owner.id,
                  type: block.type,
                  blockId: block.id,
                })
              }
              onOpenMenu={() => menu.openWith(block.id)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={Layers}
            tint={AREA_TINTS.studio}
            title="A blank page"
            message="Stack blocks from the bar below."
          />
        }
        ListFooterComponent={footer}
      />
      {menuIndex >= 0 ? (
        <ReorderMenu
          {...menu.props}
          title={STUDIO_BLOCK_TYPES[blocks[menuIndex].type].label}
          index={menuIndex}
          itemCount={blocks.length}
          onMove={moveBlock}
          onRemove={removeSheet.open}
        />
      ) : null}
      <ConfirmSheet
        {...removeSheet.props}
        title="Remove this block?"
        message="Its text and links leave the draft. Files and launches stay where they are."
        confirmLabel="Remove block"
        onConfirm={() => saveChanges({ blocks: removeItem(blocks, menu.value) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  block: { marginBottom: SPACING.md },
});
