import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { INDENT_WIDTH } from '../../constants/blockTypes';
import { SPACING } from '../../constants/theme';
import { dropBlock, focusPageEnd, stepBlock } from '../../services/pages/blockCommands';
import { readField, TITLE_FIELD } from '../../utils/pages/fields';
import { findDropPosition, getIndentWidth } from '../../utils/pages/outline';
import { getTitleLook } from '../../utils/pages/typography';
import { CAN_DRAG_FROM_INPUT } from '../ui/Draggable';
import ReorderableList from '../ui/ReorderableList';
import BlockRow from './BlockRow';
import { PageViewportContext, useEditor, useEditorState } from './EditorContext';
import RichTextField from './RichTextField';
import { ELEMENT_BAR_HEIGHT } from './ScreenplayElementBar';
import { usePageViewport } from './usePageViewport';

// The toolbar's height and one more line.
const CURSOR_CLEARANCE = 88;

function CursorAwareScrollView(scrollViewProps) {
  const bottomOffset = CURSOR_CLEARANCE + (useEditor().isScreenplay ? ELEMENT_BAR_HEIGHT : 0);
  return <KeyboardAwareScrollView bottomOffset={bottomOffset} {...scrollViewProps} />;
}

const renderRow = (row, accessibilityProps) => (
  <BlockRow row={row} accessibilityProps={accessibilityProps} />
);

function PageTitle() {
  const { look } = useEditor();
  const richText = useEditorState(({ content }) => readField(content, TITLE_FIELD));
  return (
    <View style={styles.title}>
      <RichTextField
        field={TITLE_FIELD}
        richText={richText}
        look={getTitleLook(look)}
        label="Title"
        placeholder="Untitled"
        enterKeyHint="next"
      />
    </View>
  );
}

function PageEnd() {
  const { editor, canEdit, isScreenplay } = useEditor();
  return canEdit ? (
    <Pressable
      role="button"
      aria-label="Write at the end"
      onPress={() => focusPageEnd(editor, isScreenplay ? 'action' : 'text')}
      style={styles.pageEnd}
    />
  ) : null;
}

export default function BlockList({ header, hasTitle }) {
  const { editor, canEdit } = useEditor();
  const listRef = useRef(null);
  const pageViewport = usePageViewport(editor, listRef);
  const { rows, scrollRequest, focusedBlockId } = useEditorState((state) => ({
    rows: state.rows,
    scrollRequest: state.scrollRequest,
    focusedBlockId: state.isFocused ? state.selection?.field.blockId : undefined,
  }));

  useEffect(() => {
    const index = editor.getState().rows.findIndex((row) => row.id === scrollRequest?.blockId);
    if (index >= 0) {
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      if (index < startIndex || index > endIndex) {
        listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
      }
    }
  }, [editor, scrollRequest]);

  const handleStep = useCallback((blockId, step) => stepBlock(editor, blockId, step), [editor]);
  const listHeader = useMemo(
    () => (
      <>
        {header}
        {hasTitle ? <PageTitle /> : null}
      </>
    ),
    [header, hasTitle]
  );

  return (
    <PageViewportContext value={pageViewport}>
      <ReorderableList
        ref={listRef}
        items={rows}
        renderItem={renderRow}
        onMove={(move) => dropBlock(editor, move)}
        onStep={handleStep}
        getDropIndent={(move) =>
          rows[move.fromIndex] && INDENT_WIDTH + getIndentWidth(findDropPosition(rows, move).depth)
        }
        isDisabled={!canEdit}
        lockedItemId={CAN_DRAG_FROM_INPUT ? focusedBlockId : undefined}
        renderScrollComponent={CursorAwareScrollView}
        ListHeaderComponent={listHeader}
        ListFooterComponent={PageEnd}
      />
    </PageViewportContext>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  pageEnd: { height: 200 },
});
