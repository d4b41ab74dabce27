import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/**
 * Lays children out in a column, or in a vertically centred row.
 *
 * @param {keyof typeof SPACING | 'none'} [props.gap]
 * @param {boolean} [props.isFlexible] Takes the remaining space of its parent.
 */
export default function Stack({ gap = 'md', isRow, isWrapping, isFlexible, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: SPACING[gap] },
        isRow && styles.row,
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
