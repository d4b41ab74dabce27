import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import RowGroup from './RowGroup';
import Stack from './Stack';

/**
 * A first load: a spinner over the shape of the content.
 *
 * @param {number[]} [props.cardHeights] The heights of the cards above the rows.
 */
export default function Skeleton({ cardHeights = [], rowCount = 4 }) {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]} />
      ))}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Stack key={index} isRow style={styles.row}>
            <View style={styles.circle} />
            <Stack gap="sm" isFlexible>
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </Stack>
          </Stack>
        ))}
      </RowGroup>
      <ActivityIndicator
        aria-hidden
        size="large"
        color={COLORS.primaryText}
        style={StyleSheet.absoluteFill}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, backgroundColor: COLORS.surface },
  row: { paddingVertical: SPACING.md },
  circle: { width: 44, height: 44, borderRadius: RADII.pill, backgroundColor: COLORS.fill },
  line: { width: '35%', height: 10, borderRadius: RADII.pill, backgroundColor: COLORS.fill },
  titleLine: { width: '60%' },
});
