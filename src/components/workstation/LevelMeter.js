import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS } from '../../constants/theme';
import { convertToLevel } from '../../services/audio/microphone';
import { usePositionValue } from './WorkstationContext';

// About -3 dBFS.
const WARNING_LEVEL = 0.945;

/** A vertical peak meter. It moves without a React render. */
export default function LevelMeter({ channelId, style }) {
  const level = usePositionValue(
    useCallback(
      ({ levels }) => convertToLevel(20 * Math.log10(levels[channelId] ?? 0)),
      [channelId]
    )
  );
  const barStyle = useAnimatedStyle(() => ({
    backgroundColor: level.get() > WARNING_LEVEL ? COLORS.highlight : COLORS.accent,
    transform: [{ scaleY: level.get() }],
  }));
  return (
    <View aria-hidden style={[styles.meter, style]}>
      <Animated.View style={[styles.bar, barStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    width: 4,
    borderRadius: 2,
    backgroundColor: COLORS.fill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { flex: 1, transformOrigin: 'bottom' },
});
