import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { getBlockLabel } from '../../utils/pages/blocks';
import { getIndentWidth } from '../../utils/pages/outline';
import AppText from '../ui/AppText';
import ChangedText from './ChangedText';

const TINTS = { added: COLORS.success, removed: COLORS.danger, changed: COLORS.highlight };
const TEXT_VARIANTS = { title: 'title', heading: 'subheading', sceneHeading: 'bodyStrong' };
const LABELLED_TYPES = ['table', 'kanban', 'graph', 'audio', 'image', 'divider'];

/** One block of a version, with the words that were added and removed. */
export default function VersionChange({ change }) {
  const { type, checked, depth, status, parts } = change;
  const marker = { bullet: '• ', numbered: '• ', checklist: checked ? '✓ ' : '○ ' }[type];
  const frameStyle = {
    marginLeft: getIndentWidth(depth),
    borderLeftColor: TINTS[status] ?? COLORS.background,
  };
  return (
    <View accessible accessibilityHint={status} style={[styles.block, frameStyle]}>
      {LABELLED_TYPES.includes(type) ? (
        <AppText variant="overline">{getBlockLabel(change)}</AppText>
      ) : null}
      <AppText variant={TEXT_VARIANTS[type] ?? 'body'} selectable>
        {marker}
        <ChangedText parts={parts} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingLeft: SPACING.md, borderLeftWidth: 3 },
});
