import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { turnSelectionInto } from '../../services/pages/blockCommands';
import { findBlock } from '../../utils/pages/blockTree';
import Segments from '../ui/Segments';
import { useEditor, useEditorState } from './EditorContext';

export const ELEMENT_BAR_HEIGHT = TOUCH_TARGET_SIZE + SPACING.sm;

// Four fit a narrow phone. "Turn into" has the other elements.
const ELEMENT_OPTIONS = [
  { value: 'sceneHeading', label: 'Scene' },
  { value: 'action', label: 'Action' },
  { value: 'character', label: 'Character' },
  { value: 'dialogue', label: 'Dialogue' },
];

/** Shows which screenplay element has the cursor, and changes it in one tap. */
export default function ScreenplayElementBar({ blockId }) {
  const { editor } = useEditor();
  const blockType = useEditorState(({ content }) => findBlock(content.blocks, blockId)?.type);
  return (
    <View style={styles.bar}>
      <Segments
        options={ELEMENT_OPTIONS}
        value={blockType}
        onChange={(type) => turnSelectionInto(editor, { type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, backgroundColor: COLORS.bar },
});
