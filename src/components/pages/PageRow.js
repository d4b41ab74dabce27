import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { COLORS, SPACING } from '../../constants/theme';
import { usePageRecord } from '../../contexts/PagesContext';
import { describePage, formatChecklistProgress, getPageTitle } from '../../utils/pages/pageLabels';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

/** @param {object} props.page A page summary. A search result's `excerpt` becomes the subtitle. */
export default function PageRow({ page, onOpenMenu, ...rowProps }) {
  const { icon, tint } = PAGE_KINDS[page.kind];
  const title = getPageTitle(page);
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
  const marks = (page.isUpdated || page.hidden) && (
    <Stack isRow gap="sm">
      {page.isUpdated ? <Chip label="Updated" tint={COLORS.accent} /> : null}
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
    />
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -SPACING.lg, marginRight: -14 },
});
