import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import BetweenVerticalStart from 'lucide-react-native/icons/between-vertical-start';
import Trash from 'lucide-react-native/icons/trash';
import { MAX_COLUMN_COUNT } from '../../constants/blockTypes';
import {
  addColumnAfter,
  addRowBelow,
  deleteColumn,
  deleteRow,
} from '../../services/pages/tableCommands';
import { findBlock } from '../../utils/pages/blockTree';
import MenuSheet from '../ui/MenuSheet';
import { useEditor } from './EditorContext';

/** Row and column actions for the selected cell, `field`. */
export default function TableMenu({ field, ...sheetProps }) {
  const { editor } = useEditor();
  const columnCount = findBlock(editor.getState().content.blocks, field?.blockId)?.columns?.length;
  // The cell is gone when someone else has deleted it while the sheet was open.
  const bindCommand = (runCommand) => () => field && runCommand(editor, field);
  return (
    <MenuSheet
      {...sheetProps}
      title="Rows and columns"
      items={[
        { label: 'Add row below', icon: BetweenHorizontalStart, onPress: bindCommand(addRowBelow) },
        columnCount < MAX_COLUMN_COUNT && {
          label: 'Add column to the right',
          icon: BetweenVerticalStart,
          onPress: bindCommand(addColumnAfter),
        },
        field?.rowId && {
          label: 'Delete row',
          icon: Trash,
          isDestructive: true,
          onPress: bindCommand(deleteRow),
        },
        columnCount > 1 && {
          label: 'Delete column',
          icon: Trash,
          isDestructive: true,
          onPress: bindCommand(deleteColumn),
        },
      ]}
    />
  );
}
