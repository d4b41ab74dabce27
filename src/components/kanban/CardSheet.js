import { usePageReaders } from '../../api/pages';
import { formatLongDay } from '../../utils/dates';
import { findCard } from '../../utils/pages/kanban';
import { useEditor, useEditorState } from '../editor/EditorContext';
import CommentComposer from '../pages/CommentComposer';
import CommentList from '../pages/CommentList';
import AppText from '../ui/AppText';
import SectionHeader from '../ui/SectionHeader';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import CardForm from './CardForm';

function ReadOnlyCard({ board, card }) {
  const readers = usePageReaders(useEditor().pageId).data ?? [];
  const assignees = readers.filter((user) => card.assigneeIds?.includes(user.id));
  const textsByLabel = {
    Title: card.title,
    Column: board.columns.find((column) => column.id === card.column).title,
    'Due date': card.dueDate && formatLongDay(card.dueDate),
    Labels: card.labels?.join(', '),
    Assignees: assignees.map((user) => user.displayName).join(', '),
    Notes: card.notes,
  };
  return Object.entries(textsByLabel)
    .filter(([, text]) => text)
    .map(([label, text]) => (
      <Stack key={label} gap="none">
        <AppText variant="caption">{label}</AppText>
        <AppText selectable>{text}</AppText>
      </Stack>
    ));
}

function CardDetails({ cardId, onDeleted }) {
  const { pageId, canEdit } = useEditor();
  const { board, card } = useEditorState(({ content }) => findCard(content.blocks, cardId));
  if (!card) {
    return <AppText variant="caption">This card isn’t on the page any more.</AppText>;
  }
  const Fields = canEdit ? CardForm : ReadOnlyCard;
  const target = { blockId: board.id, cardId };
  return (
    <>
      <Fields board={board} card={card} onDeleted={onDeleted} />
      <SectionHeader title="Comments" />
      <CommentList
        pageId={pageId}
        target={target}
        emptyState={<AppText variant="caption">No comments yet.</AppText>}
      />
      <CommentComposer pageId={pageId} target={target} />
    </>
  );
}

export default function CardSheet({ cardId, ...sheetProps }) {
  return (
    <Sheet title="Card" {...sheetProps}>
      <CardDetails cardId={cardId} onDeleted={sheetProps.onClose} />
    </Sheet>
  );
}
