import { StyleSheet, View } from 'react-native';
import { PROJECT_STAGES } from '../../constants/projects';
import { COLORS, RADII, SPACING } from '../../constants/theme';

const STAGES = Object.keys(PROJECT_STAGES);

/** One segment a stage, filled up to `nextStage`. Null fills them all. */
export default function StageBar({ nextStage }) {
  const filledCount = nextStage ? STAGES.indexOf(nextStage) : STAGES.length;
  return (
    <View aria-hidden style={styles.bar}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={[styles.segment, index < filledCount && styles.filledSegment]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs, marginVertical: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: COLORS.track },
  filledSegment: { backgroundColor: COLORS.success },
});
