import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { COLORS, SPACING } from '../../constants/theme';
import { usePageRecord } from '../../contexts/PagesContext';
import {
  describePage,
  findFirstLine,
  formatChecklistProgress,
  getPageTitle,
} from '../../utils/pages/pageLabels';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

// Below this width the chip goes under the text, which it would squeeze to a few letters a line.
const MIN_WIDTH_WITH_TRAILING_CHIP = 360;

/** @param {object} props.page A page summary. A search result's `excerpt` becomes the subtitle. */
export default function PageRow({ page, onOpenMenu, ...rowProps }) {
  const { icon, tint } = PAGE_KINDS[page.kind];
  const firstLine = usePageRecord(
    page.id,
    ({ content }) => content?.title.trim() === '' && findFirstLine(content.blocks)
  );
  const title = firstLine || getPageTitle(page);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_TRAILING_CHIP;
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
      title={title}
      subtitle={page.excerpt ?? describePage(page, progress)}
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
