import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

const BAR_WIDTH = 2.5;
const BAR_PITCH = 4;

function buildBarsPath(peaks, width, height) {
  const barCount = Math.floor(width / BAR_PITCH);
  return Array.from({ length: barCount }, (_, index) => {
    const startIndex = Math.floor((index * peaks.length) / barCount);
    const endIndex = Math.max(Math.floor(((index + 1) * peaks.length) / barCount), startIndex + 1);
    const barHeight = Math.max(0.01, ...peaks.slice(startIndex, endIndex)) * (height - BAR_WIDTH);
    const top = (height - barHeight) / 2;
    return `M${(index + 0.5) * BAR_PITCH} ${top.toFixed(1)}v${barHeight.toFixed(1)}`;
  }).join('');
}

/**
 * Bars for `peaks` (amplitudes from 0 to 1), as wide as its container. No peaks give a flat line.
 *
 * @param {import('react-native-reanimated').SharedValue<number>} [props.progress] The fraction
 *   drawn in `playedColor`. It moves without a React render.
 */
export default function Waveform({
  peaks,
  progress,
  height = 32,
  color = COLORS.track,
  playedColor = COLORS.accent,
  style,
}) {
  const [width, setWidth] = useState(0);
  const pathData = useMemo(() => buildBarsPath(peaks ?? [], width, height), [peaks, width, height]);
  const playedStyle = useAnimatedStyle(() => ({ width: (progress?.get() ?? 0) * width }));

  const renderBars = (stroke) => (
    <Svg width={width} height={height} style={styles.layer}>
      <Path d={pathData} stroke={stroke} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.waveform, { height }, style]}
    >
      {renderBars(color)}
      {progress ? (
        <Animated.View style={[styles.layer, { height }, playedStyle]}>
          {renderBars(playedColor)}
        </Animated.View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { pointerEvents: 'none' },
  layer: { position: 'absolute', overflow: 'hidden' },
});
