import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useSheet } from '../../hooks/useSheet';
import { moveItem, removeItem, updateItem } from '../../utils/arrays';
import { useUndoToast } from '../editor/useUndoToast';
import MenuSheet from '../ui/MenuSheet';
import PromptSheet from '../ui/PromptSheet';

export default function ColumnMenu({ board, columnId, onChangeBoard, ...sheetProps }) {
  const showUndoToast = useUndoToast();
  const renamePrompt = useSheet();
  const fromIndex = board.columns.findIndex((column) => column.id === columnId);
  const title = board.columns[fromIndex]?.title;

  function createMoveItem(label, icon, step) {
    const move = { fromIndex, toIndex: fromIndex + step };
    const onPress = () => onChangeBoard(({ columns }) => ({ columns: moveItem(columns, move) }));
    return fromIndex >= 0 && board.columns[move.toIndex] && { label, icon, onPress };
  }

  function renameColumn(newTitle) {
    onChangeBoard(({ columns }) => ({
      columns: updateItem(columns, columnId, { title: newTitle }),
    }));
  }

  function deleteWithUndo() {
    onChangeBoard(({ columns, cards }) => ({
      columns: removeItem(columns, columnId),
      cards: cards.filter((card) => card.column !== columnId),
    }));
    showUndoToast(`“${title}” and its cards deleted`);
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={title}
        items={[
          { label: 'Rename', icon: PenLine, onPress: renamePrompt.open },
          createMoveItem('Move left', ArrowLeft, -1),
          createMoveItem('Move right', ArrowRight, 1),
          { label: 'Delete column', icon: Trash, isDestructive: true, onPress: deleteWithUndo },
        ]}
      />
      <PromptSheet
        {...renamePrompt.props}
        title="Rename column"
        label="Name"
        initialValue={title}
        onSubmit={renameColumn}
      />
    </>
  );
}
