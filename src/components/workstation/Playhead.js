import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { TRACK_HEADER_WIDTH, TRACK_HEIGHT, ViewportContext } from './useViewport';

const RULER_OVERLAP = 12;

export default function Playhead({ trackCount }) {
  const { playheadFrame, pointsPerFrame, scrollX } = useContext(ViewportContext);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadFrame.get() * pointsPerFrame - scrollX.get() }],
  }));
  return (
    <View style={[styles.area, { height: RULER_OVERLAP + trackCount * TRACK_HEIGHT }]}>
      <Animated.View style={[styles.line, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: TOUCH_TARGET_SIZE - RULER_OVERLAP,
    right: 0,
    left: TRACK_HEADER_WIDTH,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: COLORS.text },
});
