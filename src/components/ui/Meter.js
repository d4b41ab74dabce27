import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';

/**
 * A bar filled to `fraction` (0 to 1), or by several coloured `segments`.
 *
 * @param {{ fraction: number, color: string }[]} [props.segments]
 */
export default function Meter({
  label,
  fraction,
  color = COLORS.accent,
  segments = [{ fraction, color }],
  style,
}) {
  const totalFraction = segments.reduce((sum, segment) => sum + segment.fraction, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(totalFraction, 1) * 100)}
      style={[styles.track, style]}
    >
      {segments
        .filter((segment) => segment.fraction > 0)
        .map((segment) => (
          <View
            key={segment.color}
            style={[
              styles.segment,
              { width: `${Math.min(segment.fraction, 1) * 100}%`, backgroundColor: segment.color },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.track,
    overflow: 'hidden',
  },
  segment: { minWidth: 3 },
});
