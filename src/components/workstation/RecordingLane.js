import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { applyOpacity, COLORS, RADII, SPACING, TINT_OPACITY } from '../../constants/theme';
import AppText from '../ui/AppText';
import ScrolledLayer from './ScrolledLayer';
import { TRACK_HEADER_WIDTH, TRACK_HEIGHT, ViewportContext } from './useViewport';

/** The take that is being recorded, from `startFrame` to the playhead. */
export default function RecordingLane({ startFrame }) {
  const { playheadFrame, pointsPerFrame } = useContext(ViewportContext);
  const widthStyle = useAnimatedStyle(() => ({
    width: Math.max(0, playheadFrame.get() - startFrame) * pointsPerFrame,
  }));
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <AppText variant="captionStrong">New take</AppText>
      </View>
      <View style={styles.lane}>
        <ScrolledLayer>
          <Animated.View style={[styles.take, { left: startFrame * pointsPerFrame }, widthStyle]} />
        </ScrolledLayer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: TRACK_HEIGHT, flexDirection: 'row' },
  header: {
    width: TRACK_HEADER_WIDTH,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    backgroundColor: applyOpacity(COLORS.recording, TINT_OPACITY),
  },
  lane: { flex: 1, overflow: 'hidden' },
  take: {
    flex: 1,
    marginVertical: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: applyOpacity(COLORS.recording, 0.5),
  },
});
