import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatDay, formatIsoDate } from '../../utils/dates';
import { getLabelTint } from '../../utils/pages/kanban';
import { getPageTitle } from '../../utils/pages/pageLabels';
import { useEditor, useOpenCommentCount } from '../editor/EditorContext';
import AppText from '../ui/AppText';
import AvatarStack from '../ui/AvatarStack';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

function CardDetail({ icon: Icon, text, color = COLORS.textMuted }) {
  return (
    <Stack isRow gap="xs">
      <Icon size={14} color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Stack>
  );
}

export default function KanbanCard({ card, readers, isLifted }) {
  const { openCard } = useEditor();
  const { id, dueDate, checked, labels = [], assigneeIds = [] } = card;
  const commentCount = useOpenCommentCount({ cardId: id });
  const assignees = readers.filter((user) => assigneeIds.includes(user.id));
  const isOverdue = !checked && Boolean(dueDate) && dueDate < formatIsoDate(new Date());

  return (
    <Touchable disabled={isLifted} onPress={() => openCard(id)} style={styles.card}>
      {labels.length > 0 ? (
        <Stack isRow isWrapping gap="xs">
          {labels.map((label, index) => (
            <Chip key={index} label={label} tint={getLabelTint(label)} />
          ))}
        </Stack>
      ) : null}
      <AppText variant="bodyStrong" numberOfLines={4} style={checked && styles.doneTitle}>
        {getPageTitle(card)}
      </AppText>
      {dueDate || commentCount > 0 || assignees.length > 0 ? (
        <Stack isRow gap="sm">
          <Stack isRow isWrapping isFlexible gap="sm">
            {dueDate ? (
              <CardDetail
                icon={isOverdue ? CalendarX : CalendarIcon}
                text={formatDay(dueDate)}
                color={isOverdue ? COLORS.danger : undefined}
              />
            ) : null}
            {commentCount > 0 ? <CardDetail icon={MessageCircle} text={commentCount} /> : null}
          </Stack>
          {assignees.length > 0 ? <AvatarStack users={assignees} size={26} /> : null}
        </Stack>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: COLORS.surfaceRaised,
  },
  doneTitle: { color: COLORS.textMuted, textDecorationLine: 'line-through' },
});
