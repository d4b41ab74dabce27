import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import IndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import IndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { REFINABLE_TYPES } from '../../constants/blockTypes';
import { AREA_TINTS } from '../../constants/theme';
import {
  addBlock,
  deleteBlock,
  duplicateBlock,
  indentBlock,
  stepBlock,
} from '../../services/pages/blockCommands';
import { getBlockLabel } from '../../utils/pages/blocks';
import { canShiftBlock, findBlock } from '../../utils/pages/blockTree';
import { findStepPosition } from '../../utils/pages/outline';
import MenuSheet from '../ui/MenuSheet';
import { useEditor } from './EditorContext';
import { useUndoToast } from './useUndoToast';

export default function BlockMenu({ blockId, ...sheetProps }) {
  const { editor, canEdit, openComments, openAssistant } = useEditor();
  const showUndoToast = useUndoToast();
  const { content, rows } = editor.getState();
  const block = findBlock(content.blocks, blockId);

  const createMoveItem = (label, icon, step) =>
    findStepPosition(rows, blockId, step) && {
      label,
      icon,
      onPress: () => stepBlock(editor, blockId, step),
    };
  const createIndentItem = (label, icon, step) =>
    canShiftBlock(content.blocks, blockId, step) && {
      label,
      icon,
      onPress: () => indentBlock(editor, blockId, step),
    };

  function deleteWithUndo() {
    deleteBlock(editor, blockId);
    showUndoToast('Block deleted');
  }

  const editingItems = [
    REFINABLE_TYPES.includes(block?.type) &&
      block.text.trim() !== '' && {
        label: 'Refine',
        description: 'Tighten, warm or more visual',
        icon: Sparkles,
        tint: AREA_TINTS.assistant,
        onPress: () => openAssistant(blockId),
      },
    {
      label: 'Write below',
      icon: Plus,
      onPress: () => addBlock(editor, { type: 'text' }, blockId),
    },
    createMoveItem('Move up', ArrowUp, -1),
    createMoveItem('Move down', ArrowDown, 1),
    createIndentItem('Indent', IndentIncrease, 1),
    createIndentItem('Outdent', IndentDecrease, -1),
    { label: 'Duplicate', icon: Copy, onPress: () => duplicateBlock(editor, blockId) },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteWithUndo },
  ];
  return (
    <MenuSheet
      {...sheetProps}
      title={block && getBlockLabel(block)}
      items={[
        { label: 'Comment', icon: MessageCircle, onPress: () => openComments(blockId) },
        ...(canEdit ? editingItems : []),
      ]}
    />
  );
}
