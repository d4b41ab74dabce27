import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heading from 'lucide-react-native/icons/heading';
import ListChecks from 'lucide-react-native/icons/list-checks';
import IndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import IndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import Redo from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Table from 'lucide-react-native/icons/table';
import Undo from 'lucide-react-native/icons/undo-2';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SCREENPLAY_CHOICES, TEXT_CHOICES } from '../../constants/blockTypes';
import { COLORS, SPACING } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { addBlock, indentBlock, turnSelectionInto } from '../../services/pages/blockCommands';
import { focusNextCell } from '../../services/pages/tableCommands';
import { canShiftBlock } from '../../utils/pages/blockTree';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import AddBlockSheet from './AddBlockSheet';
import BlockChoiceSheet from './BlockChoiceSheet';
import { useEditor, useEditorState } from './EditorContext';
import MarkTools from './MarkTools';
import ScreenplayElementBar from './ScreenplayElementBar';
import TableMenu from './TableMenu';
import ToolButton from './ToolButton';

const QUICK_BLOCKS = [
  { label: 'Add a heading', icon: Heading, fields: { type: 'heading', level: 2 } },
  { label: 'Add a checklist', icon: ListChecks, fields: { type: 'checklist' } },
  { label: 'Add a table', icon: Table, fields: { type: 'table' } },
];

/** The bar above the keyboard. Its tools follow what the cursor is in. */
export default function EditorToolbar({ mainAction }) {
  const { editor, isScreenplay, openBlockMenu, openAssistant } = useEditor();
  const field = useEditorState((state) => state.selection?.field);
  const isTextSelected = useEditorState(({ selection }) => selection?.start < selection?.end);
  const canUndo = useEditorState((state) => state.undoStack.length > 0);
  const canRedo = useEditorState((state) => state.redoStack.length > 0);
  const addSheet = useSheet();
  const turnIntoSheet = useSheet();
  const tableMenu = useSheet();
  const recorderSheet = useSheet();
  const textChoices = isScreenplay ? [...SCREENPLAY_CHOICES, ...TEXT_CHOICES] : TEXT_CHOICES;
  const { blockId, rowId, columnId } = field ?? {};
  const [canOutdent, canIndent] = useEditorState(({ content }) =>
    [-1, 1].map((step) => canShiftBlock(content.blocks, blockId, step))
  );

  function listTools() {
    if (!field) {
      return [
        ...QUICK_BLOCKS.map(({ fields, ...tool }) => ({
          ...tool,
          onPress: () => addBlock(editor, fields),
        })),
        { label: 'Record in this page', icon: Mic, onPress: recorderSheet.open },
      ];
    }
    if (!blockId || isTextSelected) {
      return [];
    }
    if (columnId) {
      return [
        { label: 'Next cell', icon: ArrowRightToLine, onPress: () => focusNextCell(editor, field) },
        { label: 'Rows and columns', icon: Table, onPress: tableMenu.open },
      ];
    }
    return [
      { label: 'Turn into', icon: Repeat, onPress: turnIntoSheet.open },
      { label: 'Block actions', icon: Ellipsis, onPress: () => openBlockMenu(blockId) },
      {
        label: 'Outdent',
        icon: IndentDecrease,
        isDisabled: !canOutdent,
        onPress: () => indentBlock(editor, blockId, -1),
      },
      {
        label: 'Indent',
        icon: IndentIncrease,
        isDisabled: !canIndent,
        onPress: () => indentBlock(editor, blockId, 1),
      },
    ];
  }

  function finishTyping() {
    Keyboard.dismiss();
    editor.clearSelection();
  }

  const isColumnTitle = columnId && !rowId;
  const actionRow = (
    <Stack isRow gap="xl" style={styles.actionRow}>
      <IconButton icon={Plus} label="Add a block" onPress={addSheet.open} />
      {mainAction}
      <IconButton icon={Undo} label="Undo edit" isDisabled={!canUndo} onPress={editor.undo} />
    </Stack>
  );
  const toolRow = (
    <View role="toolbar" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.tools}
      >
        <ToolButton icon={Plus} label="Add a block" onPress={addSheet.open} />
        {listTools().map((tool) => (
          <ToolButton key={tool.label} {...tool} />
        ))}
        {field && !isColumnTitle ? <MarkTools /> : null}
      </ScrollView>
      <View style={styles.fixedTools}>
        {canRedo ? <ToolButton icon={Redo} label="Redo edit" onPress={editor.redo} /> : null}
        <ToolButton icon={Undo} label="Undo edit" isDisabled={!canUndo} onPress={editor.undo} />
        {field ? (
          <ToolButton
            icon={Check}
            color={COLORS.accent}
            label="Done typing"
            onPress={finishTyping}
          />
        ) : (
          <ToolButton
            icon={Sparkles}
            color={COLORS.success}
            label="Ask the assistant"
            onPress={() => openAssistant()}
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      {isScreenplay && blockId && !columnId ? <ScreenplayElementBar blockId={blockId} /> : null}
      {mainAction && !field ? actionRow : toolRow}
      <AddBlockSheet {...addSheet.props} textChoices={textChoices} recorderSheet={recorderSheet} />
      <BlockChoiceSheet
        {...turnIntoSheet.props}
        title="Turn into"
        choices={textChoices}
        onChoose={({ fields }) => turnSelectionInto(editor, fields)}
      />
      <TableMenu {...tableMenu.props} field={field} />
    </>
  );
}

const styles = StyleSheet.create({
  actionRow: { justifyContent: 'center' },
  bar: {
    flexDirection: 'row',
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.bar,
  },
  tools: { flexGrow: 1, justifyContent: 'space-around', paddingHorizontal: SPACING.xs },
  fixedTools: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: COLORS.border,
  },
});
