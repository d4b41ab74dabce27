import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useEditor } from '../editor/EditorContext';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import { CARD_GAP, COLUMN_HEADER_HEIGHT, COLUMN_PADDING, COLUMN_WIDTH } from './boardLayout';

export default function KanbanColumn({ title, cards, renderCard, onOpenMenu, onAddCard }) {
  const { canEdit } = useEditor();
  return (
    <View style={[styles.column, !canEdit && styles.readOnlyColumn]}>
      <Stack isRow gap="sm" style={[styles.header, !canEdit && styles.readOnlyHeader]}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText color={COLORS.textMuted} style={styles.count}>
          {cards.length}
        </AppText>
        {canEdit ? (
          <IconButton
            icon={Ellipsis}
            label={`${title} column actions`}
            variant="plain"
            onPress={onOpenMenu}
          />
        ) : null}
      </Stack>
      <View style={styles.cards}>{cards.map(renderCard)}</View>
      {canEdit ? (
        <Button
          variant="link"
          icon={Plus}
          label="Add a card"
          accessibilityLabel={`Add a card to ${title}`}
          onPress={onAddCard}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, borderRadius: RADII.card, backgroundColor: COLORS.surface },
  readOnlyColumn: { paddingBottom: COLUMN_PADDING },
  header: { height: COLUMN_HEADER_HEIGHT, paddingLeft: SPACING.lg },
  readOnlyHeader: { paddingRight: SPACING.lg },
  title: { flexShrink: 1 },
  count: { flexGrow: 1 },
  cards: { gap: CARD_GAP, paddingHorizontal: COLUMN_PADDING },
});
