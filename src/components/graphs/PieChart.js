import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { COLORS, RADII } from '../../constants/theme';
import { buildSlices, PIE_RADIUS } from '../../utils/pages/graphGeometry';
import { formatGraphValue } from '../../utils/pages/graphValues';
import AppText from '../ui/AppText';
import Stack from '../ui/Stack';

const RING = { cx: 21, cy: 21, r: PIE_RADIUS, fill: 'none', strokeWidth: 10 };

export default function PieChart({ points }) {
  const slices = buildSlices(points);
  return (
    <Stack isRow isWrapping gap="lg" style={styles.chart}>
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
      <Stack gap="xs" style={styles.legend}>
        {slices.map(({ id, label, value, color }) => (
          <Stack key={id} accessible isRow gap="sm">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption" numberOfLines={2} style={styles.label}>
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
  chart: { justifyContent: 'center' },
  // With less room than this, the legend goes below the ring.
  legend: { flexGrow: 1, flexBasis: 150 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
  label: { flex: 1 },
});
