import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { COLORS, RADII, VARIANTS } from '../../constants/theme';
import { formatGraphValue } from '../../utils/pages/graphValues';
import AppText from '../ui/AppText';
import Stack from '../ui/Stack';

const SLICE_COLORS = [...VARIANTS.map((variant) => variant.tint), COLORS.success, COLORS.danger];
// With this radius the circumference is 100, so a dash length is a percentage.
const RING = { cx: 21, cy: 21, r: 50 / Math.PI, fill: 'none', strokeWidth: 10 };

/** A negative value has no slice, and appears only in the legend. */
function buildSlices(points) {
  const total = points.reduce((sum, { value }) => sum + Math.max(value, 0), 0) || 1;
  let endPercent = 0;
  return points.map((point, index) => {
    const percent = (Math.max(point.value, 0) / total) * 100;
    endPercent += percent;
    const color = SLICE_COLORS[index % SLICE_COLORS.length];
    return { ...point, percent, startAngle: (endPercent - percent) * 3.6 - 90, color };
  });
}

export default function PieChart({ points }) {
  const slices = buildSlices(points);
  return (
    <Stack isRow gap="lg">
      <Svg width={104} height={104} viewBox="0 0 42 42">
        <Circle {...RING} stroke={COLORS.track} />
        {slices.map(({ id, percent, startAngle, color }) => (
          <Circle
            key={id}
            {...RING}
            stroke={color}
            strokeDasharray={[percent, 100]}
            transform={`rotate(${startAngle} ${RING.cx} ${RING.cy})`}
          />
        ))}
      </Svg>
      <Stack gap="xs" isFlexible>
        {slices.map(({ id, label, value, color }) => (
          <Stack key={id} accessible isRow gap="sm">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption" numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label" isTabular>
              {formatGraphValue(value)}
            </AppText>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
  label: { flex: 1 },
});
