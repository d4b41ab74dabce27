import { ScrollView, StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { createValueScale } from '../../utils/pages/graphGeometry';
import { formatGraphValue } from '../../utils/pages/graphValues';
import AppText from '../ui/AppText';

const PLOT_HEIGHT = 120;
const LABEL_HEIGHT = 22;
const MIN_POINT_WIDTH = 40;
const DOT_SIZE = 9;

/** A bar or line chart. It scrolls sideways when its points do not fit. */
export default function AxisChart({ points, chartType }) {
  const values = points.map((point) => point.value);
  const getY = createValueScale(points, { top: LABEL_HEIGHT, height: PLOT_HEIGHT });
  const getX = (index) => `${((index + 0.5) / points.length) * 100}%`;

  function getMarkStyle(value) {
    const [top, bottom] = [getY(Math.max(value, 0)), getY(Math.min(value, 0))];
    return chartType === 'bar'
      ? [styles.bar, { top, height: Math.max(bottom - top, 2) }]
      : [styles.dot, { top: getY(value) - DOT_SIZE / 2 }];
  }

  const getLabelTop = (value) =>
    getY(chartType === 'bar' ? Math.max(value, 0) : value) - LABEL_HEIGHT;

  return (
    <ScrollView
      horizontal
      contentContainerStyle={[styles.chart, { width: points.length * MIN_POINT_WIDTH }]}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line x1="0" x2="100%" y1={getY(0)} y2={getY(0)} stroke={COLORS.borderStrong} />
        {(chartType === 'line' ? values.slice(1) : []).map((value, index) => (
          <Line
            key={index}
            x1={getX(index)}
            y1={getY(values[index])}
            x2={getX(index + 1)}
            y2={getY(value)}
            stroke={COLORS.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {points.map(({ id, label, value }) => (
        <View key={id} accessible role="img" aria-label={`${label}: ${value}`} style={styles.point}>
          <View style={getMarkStyle(value)} />
          <AppText
            variant="label"
            isTabular
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={[styles.value, { top: getLabelTop(value) }]}
          >
            {formatGraphValue(value)}
          </AppText>
          <AppText variant="label" color={COLORS.textMuted} isCentered numberOfLines={2}>
            {label}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
  point: { flex: 1, alignItems: 'center', paddingTop: LABEL_HEIGHT + PLOT_HEIGHT + SPACING.sm },
  value: { position: 'absolute' },
  bar: {
    position: 'absolute',
    width: '60%',
    maxWidth: 44,
    borderRadius: 5,
    backgroundColor: COLORS.accent,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
});
