import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePageReaders } from '../../api/pages';
import { MAX_COLUMN_COUNT } from '../../constants/blockTypes';
import { SPACING } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { updateBlock } from '../../services/pages/blockCommands';
import { createColumn } from '../../utils/pages/blocks';
import { createCard, listColumnCards, moveCard } from '../../utils/pages/kanban';
import { useEditor } from '../editor/EditorContext';
import Button from '../ui/Button';
import Draggable from '../ui/Draggable';
import DragOverlay from '../ui/DragOverlay';
import PromptSheet from '../ui/PromptSheet';
import { COLUMN_GAP } from './boardLayout';
import ColumnMenu from './ColumnMenu';
import KanbanCard from './KanbanCard';
import KanbanColumn from './KanbanColumn';
import { useCardDrag } from './useCardDrag';

// Shorter than the long press that lifts the whole board.
const CARD_LONG_PRESS_MS = 220;

export default function KanbanBlock({ block }) {
  const { editor, pageId, canEdit } = useEditor();
  const readers = usePageReaders(pageId).data ?? [];
  const columnMenu = useSheet();
  const cardPrompt = useSheet();
  const columnPrompt = useSheet();

  const changeBoard = (getChanges) => updateBlock(editor, block.id, getChanges);
  const { controller, source, target, previewStyle, recordCardHeight, scrollViewProps } =
    useCardDrag(block, (cardId, position) =>
      changeBoard(({ cards }) => ({ cards: moveCard(cards, cardId, position) }))
    );

  function addCard(title) {
    const column = cardPrompt.value;
    changeBoard(({ columns, cards }) => ({
      // Someone else may have deleted the column while the title was being typed.
      columns: columns.some(({ id }) => id === column.id) ? columns : [...columns, column],
      cards: [...cards, createCard(column.id, title)],
    }));
  }

  const renderCard = (card) => (
    <Draggable
      key={card.id}
      itemId={card.id}
      controller={controller}
      isDisabled={!canEdit}
      isLifted={card.id === source?.card.id}
      longPressMs={CARD_LONG_PRESS_MS}
      onLayout={({ nativeEvent }) => recordCardHeight(card.id, nativeEvent.layout.height)}
    >
      <KanbanCard card={card} readers={readers} isLifted={card.id === source?.card.id} />
    </Draggable>
  );

  return (
    <View style={styles.board}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.columns}
        {...scrollViewProps}
      >
        {block.columns.map((column) => (
          <KanbanColumn
            key={column.id}
            title={column.title}
            cards={listColumnCards(block.cards, column.id)}
            renderCard={renderCard}
            onOpenMenu={() => columnMenu.openWith(column.id)}
            onAddCard={() => cardPrompt.openWith(column)}
          />
        ))}
        {canEdit && block.columns.length < MAX_COLUMN_COUNT ? (
          <Button
            icon={Plus}
            label="Add a column"
            variant="secondary"
            isCompact
            onPress={columnPrompt.open}
          />
        ) : null}
      </ScrollView>
      {source ? (
        <DragOverlay
          previewStyle={[source.frame, target && { top: target.previewTop }, previewStyle]}
          dropLineStyle={target && { ...source.frame, left: target.left, top: target.top }}
        >
          <KanbanCard card={source.card} readers={readers} />
        </DragOverlay>
      ) : null}
      <ColumnMenu
        {...columnMenu.props}
        board={block}
        columnId={columnMenu.value}
        onChangeBoard={changeBoard}
      />
      <PromptSheet
        {...cardPrompt.props}
        title="New card"
        label="Card title"
        submitLabel="Add card"
        onSubmit={addCard}
      />
      <PromptSheet
        {...columnPrompt.props}
        title="New column"
        label="Name"
        submitLabel="Add column"
        onSubmit={(title) =>
          changeBoard(({ columns }) => ({ columns: [...columns, createColumn(title)] }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  board: { marginRight: -SPACING.gutter },
  columns: { alignItems: 'flex-start', gap: COLUMN_GAP, paddingRight: SPACING.gutter },
});
