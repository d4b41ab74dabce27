import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';

/** One row's slice of a card, so that a virtualized list can look like a single card. */
export default function RowFrame({ isFirst, isLast, children }) {
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {isLast ? null : <View style={styles.divider} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1, backgroundColor: COLORS.border },
});
