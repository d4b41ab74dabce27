import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { INDENT_WIDTH, SCREENPLAY_ELEMENTS } from '../../constants/blockTypes';
import { COLORS, SPACING } from '../../constants/theme';
import { getBlockLabel, hasText, isFrontMatter } from '../../utils/pages/blocks';
import { findBlock } from '../../utils/pages/blockTree';
import { getIndentWidth } from '../../utils/pages/outline';
import { getBlockLook, getTextStyle } from '../../utils/pages/typography';
import { formatCount } from '../../utils/text';
import FileImage from '../drive/FileImage';
import GraphBlock from '../graphs/GraphBlock';
import KanbanBlock from '../kanban/KanbanBlock';
import AudioFilePlayer from '../player/AudioFilePlayer';
import Chip from '../ui/Chip';
import { CAN_DRAG_FROM_INPUT } from '../ui/Draggable';
import Touchable from '../ui/Touchable';
import { useEditor, useEditorState, useOpenCommentCount } from './EditorContext';
import FrontMatterBlock from './FrontMatterBlock';
import TableBlock from './TableBlock';
import TextBlock from './TextBlock';

const GUTTER_HIT_SLOP = { top: 10, bottom: 10, left: SPACING.gutter };

const COMPONENTS_BY_TYPE = {
  table: TableBlock,
  kanban: KanbanBlock,
  graph: GraphBlock,
  audio: ({ block }) => <AudioFilePlayer fileId={block.fileId} />,
  image: ({ block }) => <FileImage fileId={block.fileId} />,
  divider: () => <View role="separator" style={styles.divider} />,
};

function GutterButton({ icon: Icon, height, ...touchableProps }) {
  return (
    <Touchable hitSlop={GUTTER_HIT_SLOP} {...touchableProps} style={[styles.button, { height }]}>
      <Icon size={18} color={COLORS.textMuted} />
    </Touchable>
  );
}

function CommentCount({ blockId }) {
  const { openComments } = useEditor();
  const commentCount = useOpenCommentCount({ blockId });
  return commentCount > 0 ? (
    <Chip
      icon={MessageCircle}
      label={formatCount(commentCount, 'comment')}
      tint={COLORS.highlight}
      onPress={() => openComments(blockId)}
      style={styles.commentCount}
    />
  ) : null;
}

function getSpacingStyle({ type }) {
  if (SCREENPLAY_ELEMENTS[type]) {
    return !SCREENPLAY_ELEMENTS[type].continuesSpeech && styles.screenplaySpacing;
  }
  return type === 'heading' ? styles.headingSpacing : styles.defaultSpacing;
}

/** One block with its gutter. It reads its own block, so typing in another does not render it. */
export default function BlockRow({ row, accessibilityProps }) {
  const { editor, look: pageLook, canEdit, canComment, openBlockMenu } = useEditor();
  const block = useEditorState(({ content }) => findBlock(content.blocks, row.id));
  const { fontScale } = useWindowDimensions();
  if (!block) {
    return null;
  }
  const Content =
    COMPONENTS_BY_TYPE[block.type] ?? (isFrontMatter(block) ? FrontMatterBlock : TextBlock);
  const look = getBlockLook(pageLook, block);
  const lineHeight = getTextStyle(look).lineHeight * fontScale;
  const isFolded = row.hiddenLineCount > 0;
  const needsDragHandle = canEdit && !CAN_DRAG_FROM_INPUT && !row.isFoldable;
  const hasMenuButton = hasText(block) ? needsDragHandle : canComment;
  const toggleFold = () => editor.setFolded(block.id, !isFolded);

  return (
    <View style={[styles.row, getSpacingStyle(block), { paddingLeft: getIndentWidth(row.depth) }]}>
      <View style={styles.gutter}>
        {row.isFoldable ? (
          <GutterButton
            icon={isFolded ? ChevronRight : ChevronDown}
            label={`${isFolded ? 'Unfold' : 'Fold'} ${block.text || getBlockLabel(block)}`}
            height={lineHeight}
            onPress={toggleFold}
          />
        ) : null}
        {hasMenuButton ? (
          <GutterButton
            icon={canEdit ? GripVertical : MessageCircle}
            label={`${getBlockLabel(block)} actions`}
            height={lineHeight}
            onPress={() => openBlockMenu(block.id)}
            {...accessibilityProps}
          />
        ) : null}
      </View>
      <View style={styles.content}>
        <Content
          block={block}
          number={row.number}
          look={look}
          accessibilityProps={accessibilityProps}
        />
        <CommentCount blockId={block.id} />
      </View>
      {isFolded ? (
        <Chip label={formatCount(row.hiddenLineCount, 'line')} onPress={toggleFold} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  defaultSpacing: { paddingVertical: 6 },
  headingSpacing: { paddingTop: SPACING.md, paddingBottom: 2 },
  screenplaySpacing: { paddingTop: SPACING.lg },
  gutter: { width: INDENT_WIDTH, gap: SPACING.gutter },
  button: { justifyContent: 'center' },
  content: { flex: 1 },
  divider: { height: 1, marginVertical: SPACING.md, backgroundColor: COLORS.borderStrong },
  commentCount: { marginTop: 6 },
});
