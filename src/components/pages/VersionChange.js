import { StyleSheet, View } from 'react-native';
import { SCREENPLAY_ELEMENTS } from '../../constants/blockTypes';
import { COLORS, SPACING } from '../../constants/theme';
import { getBlockLabel } from '../../utils/pages/blocks';
import { getIndentWidth } from '../../utils/pages/outline';
import { getBlockLook, getTextStyle, getTitleLook } from '../../utils/pages/typography';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import ChangedText from './ChangedText';

const TINTS = { added: COLORS.success, removed: COLORS.danger, changed: COLORS.highlight };
const LABELLED_TYPES = ['table', 'kanban', 'graph', 'audio', 'image', 'divider'];

function getBlockStyle(look, change) {
  const { leftInset = 0, textAlign } = SCREENPLAY_ELEMENTS[change.type] ?? {};
  const blockLook = change.type === 'title' ? getTitleLook(look) : getBlockLook(look, change);
  return { ...getTextStyle(blockLook), marginLeft: `${leftInset}%`, textAlign };
}

/**
 * One block of a version, with the words that were added and removed.
 *
 * @param {object | null} props.look From usePageLook.
 */
export default function VersionChange({ change, look }) {
  const { type, checked, depth, status, parts } = change;
  const isLabelled = LABELLED_TYPES.includes(type);
  const marker = { bullet: '• ', numbered: '• ', checklist: checked ? '✓ ' : '○ ' }[type];
  const frameStyle = {
    marginLeft: getIndentWidth(depth),
    borderLeftColor: TINTS[status] ?? COLORS.background,
  };
  return (
    <View accessible accessibilityHint={status} style={[styles.block, frameStyle]}>
      {isLabelled ? <Chip label={getBlockLabel(change)} /> : null}
      {parts.some((part) => part.text) ? (
        <AppText selectable style={look && !isLabelled && getBlockStyle(look, change)}>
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
