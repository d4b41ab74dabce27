import { StyleSheet, View } from 'react-native';
import { SCREENPLAY_ELEMENTS } from '../../constants/blockTypes';
import { COLORS, SPACING } from '../../constants/theme';
import { usePageFontFamily } from '../../hooks/usePageFontFamily';
import { getBlockLabel } from '../../utils/pages/blocks';
import { getIndentWidth } from '../../utils/pages/outline';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import ChangedText from './ChangedText';

const TINTS = { added: COLORS.success, removed: COLORS.danger, changed: COLORS.highlight };
const TEXT_VARIANTS = { title: 'title', heading: 'subheading', sceneHeading: 'bodyStrong' };
const LABELLED_TYPES = ['table', 'kanban', 'graph', 'audio', 'image', 'divider'];

/** One block of a version, with the words that were added and removed. */
export default function VersionChange({ pageId, change }) {
  const { type, checked, depth, status, parts } = change;
  const fontFamily = usePageFontFamily(pageId, TEXT_VARIANTS[type] ? 'bold' : 'regular');
  const { leftInset = 0, textAlign } = SCREENPLAY_ELEMENTS[type] ?? {};
  const marker = { bullet: '• ', numbered: '• ', checklist: checked ? '✓ ' : '○ ' }[type];
  const frameStyle = {
    marginLeft: getIndentWidth(depth),
    borderLeftColor: TINTS[status] ?? COLORS.background,
  };
  return (
    <View accessible accessibilityHint={status} style={[styles.block, frameStyle]}>
      {LABELLED_TYPES.includes(type) ? <Chip label={getBlockLabel(change)} /> : null}
      {parts.some((part) => part.text) ? (
        <AppText
          variant={TEXT_VARIANTS[type] ?? 'body'}
          selectable
          style={{ fontFamily, marginLeft: `${leftInset}%`, textAlign }}
        >
          {marker}
          <ChangedText parts={parts} />
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, paddingLeft: SPACING.md, borderLeftWidth: 3 },
});
