import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { usePageReaders } from '../../api/pages';
import { COLORS, FONTS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { updateBlock } from '../../services/pages/blockCommands';
import { removeItem, updateItem } from '../../utils/arrays';
import { listColumnCards, moveCard } from '../../utils/pages/kanban';
import { useEditor } from '../editor/EditorContext';
import { useUndoToast } from '../editor/useUndoToast';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ChoicePills from '../ui/ChoicePills';
import DateField from '../ui/DateField';
import IconButton from '../ui/IconButton';
import LoadMoreButton from '../ui/LoadMoreButton';
import PromptSheet from '../ui/PromptSheet';
import Stack from '../ui/Stack';
import SwitchRow from '../ui/SwitchRow';
import TextField from '../ui/TextField';
import CardChoices from './CardChoices';

/** Every change is applied to the page at once, so closing the sheet loses nothing. */
export default function CardForm({ board, card, onDeleted }) {
  const { editor, pageId } = useEditor();
  const showUndoToast = useUndoToast();
  const readersQuery = usePageReaders(pageId);
  const labelPrompt = useSheet();
  const boardLabels = [...new Set(board.cards.flatMap(({ labels = [] }) => labels))].sort();
  const siblings = listColumnCards(board.cards, card.column);

  const changeCards = (getCards, undoKey) =>
    updateBlock(editor, board.id, ({ cards }) => ({ cards: getCards(cards) }), { undoKey });
  const changeCard = (changes) =>
    changeCards((cards) => updateItem(cards, card.id, changes), card.id);
  const moveTo = (position) => changeCards((cards) => moveCard(cards, card.id, position));

  function deleteWithUndo() {
    onDeleted();
    changeCards((cards) => removeItem(cards, card.id));
    showUndoToast('Card deleted');
  }

  function renderMoveButton(label, icon, step) {
    const index = siblings.indexOf(card) + step;
    return (
      <Button
        icon={icon}
        label={label}
        accessibilityLabel={`Move card ${label.toLowerCase()}`}
        variant="secondary"
        isCompact
        isFlexible
        isDisabled={!siblings[index]}
        onPress={() => moveTo({ columnId: card.column, index })}
      />
    );
  }

  return (
    <>
      <TextField
        accessibilityLabel="Card title"
        placeholder="Title"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        inputStyle={styles.title}
        value={card.title}
        onChangeText={(title) => changeCard({ title })}
      />
      <ChoicePills
        options={board.columns.map(({ id, title }) => ({ value: id, label: title }))}
        value={card.column}
        onChange={(columnId) => moveTo({ columnId })}
      />
      <DateField
        label="Due date"
        value={card.dueDate ?? null}
        onChange={(dueDate) => changeCard({ dueDate })}
        onClear={() => changeCard({ dueDate: null })}
      />
      <CardChoices
        title="Labels"
        options={boardLabels.map((label) => ({ value: label, label }))}
        values={card.labels}
        onChange={(labels) => changeCard({ labels })}
      >
        <IconButton icon={Plus} label="New label" onPress={labelPrompt.open} />
      </CardChoices>
      <CardChoices
        title="Assignees"
        options={(readersQuery.data ?? []).map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
        values={card.assigneeIds}
        onChange={(assigneeIds) => changeCard({ assigneeIds })}
      >
        <LoadMoreButton query={readersQuery} />
        {readersQuery.data ? null : (
          <AppText variant="caption">
            {readersQuery.isFetching ? 'Loading…' : 'People show here once you’re connected.'}
          </AppText>
        )}
      </CardChoices>
      <TextField
        label="Notes"
        multiline
        value={card.notes ?? ''}
        onChangeText={(notes) => changeCard({ notes })}
      />
      <SwitchRow
        title="Finished"
        value={Boolean(card.checked)}
        onChange={(checked) => changeCard({ checked })}
      />
      <Stack isRow gap="sm">
        {renderMoveButton('Up', ArrowUp, -1)}
        {renderMoveButton('Down', ArrowDown, 1)}
        <IconButton
          icon={Trash}
          label="Delete card"
          color={COLORS.danger}
          onPress={deleteWithUndo}
        />
      </Stack>
      <PromptSheet
        {...labelPrompt.props}
        title="New label"
        label="Label"
        submitLabel="Add label"
        onSubmit={(label) => changeCard({ labels: [...new Set([...(card.labels ?? []), label])] })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 0, fontFamily: FONTS.semiBold },
});
