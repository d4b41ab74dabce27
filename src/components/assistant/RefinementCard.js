import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useUndoRefinement } from '../../api/assistant';
import { usePageLook } from '../../hooks/usePageLook';
import { getPageTitle } from '../../utils/pages/pageLabels';
import { getTextStyle } from '../../utils/pages/typography';
import { formatCount } from '../../utils/text';
import ChangedText from '../pages/ChangedText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Stack from '../ui/Stack';

const INITIAL_CHANGE_COUNT = 3;

export default function RefinementCard({ message }) {
  const { refinement, pages, isUndone, modelName } = message;
  const undoRefinement = useUndoRefinement();
  const look = usePageLook(refinement.pageId);
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = refinement.changes.slice(0, isExpanded ? undefined : INITIAL_CHANGE_COUNT);
  const hiddenCount = refinement.changes.length - changes.length;

  return (
    <Card>
      <AppText variant="overline" numberOfLines={2}>
        {[getPageTitle(pages[0]), refinement.sectionTitle].filter(Boolean).join(' · ')}
      </AppText>
      {changes.map(({ id, parts }) => (
        <AppText key={id} selectable style={look && getTextStyle(look)}>
          <ChangedText parts={parts} />
        </AppText>
      ))}
      {hiddenCount > 0 ? (
        <Button
          variant="link"
          label={`Show ${formatCount(hiddenCount, 'more change')}`}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
      <Stack isRow>
        <AppText variant="caption" aria-live="polite" style={styles.status}>
          {isUndone ? 'Undone' : 'Applied'} · 1 credit · {modelName}
        </AppText>
        {isUndone ? null : (
          <Button
            icon={Undo}
            label="Undo"
            variant="secondary"
            isCompact
            isLoading={undoRefinement.isPending}
            requiresConnection
            onPress={() => undoRefinement.mutate(message)}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
