import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { COLORS, SPACING } from '../../constants/theme';
import { usePageRecord } from '../../contexts/PagesContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import {
  describePage,
  findFirstLine,
  formatChecklistProgress,
  getPageTitle,
} from '../../utils/pages/pageLabels';
import HighlightedText from '../search/HighlightedText';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

/**
 * @param {object} props.page A page summary. A search result's `excerpt` becomes the subtitle.
 * @param {string} [props.query] Search text to highlight.
 */
export default function PageRow({ page, query = '', onOpenMenu, ...rowProps }) {
  const { icon, tint } = PAGE_KINDS[page.kind];
  const firstLine = usePageRecord(
    page.id,
    ({ content }) => content?.title.trim() === '' && findFirstLine(content.blocks)
  );
  const title = firstLine || getPageTitle(page);
  const isNarrow = useIsNarrow();
  const progress = usePageRecord(
    page.id,
    ({ content }) => content?.kind === 'checklist' && formatChecklistProgress(content.blocks)
  );
  const menuButton = onOpenMenu && (
    <IconButton
      icon={Ellipsis}
      label={`Actions for ${title}`}
      variant="plain"
      onPress={onOpenMenu}
      style={styles.menuButton}
    />
  );
  const updatedChip = page.isUpdated ? <Chip label="Updated" tint={COLORS.accent} /> : null;
  const trailingChip = isNarrow ? null : updatedChip;
  const marks = (trailingChip || page.hidden) && (
    <Stack isRow gap="sm">
      {trailingChip}
      {page.hidden ? <Lock size={17} color={COLORS.highlight} /> : null}
    </Stack>
  );

  return (
    <Row
      icon={icon}
      tint={tint}
      title={<HighlightedText text={title} query={query} />}
      subtitle={
        page.excerpt ? (
          <HighlightedText text={page.excerpt} query={query} />
        ) : (
          describePage(page, progress)
        )
      }
      trailing={marks}
      action={menuButton}
      onLongPress={onOpenMenu}
      {...rowProps}
    >
      {isNarrow ? updatedChip : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -SPACING.lg, marginRight: -14 },
});
