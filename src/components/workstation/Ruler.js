import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { listBarLabels } from '../../utils/mixing/timeline';
import { formatPosition, getBarFrameCount, getBeatFrameCount } from '../../utils/mixing/units';
import AppText from '../ui/AppText';
import LoopRegion from './LoopRegion';
import ScrolledLayer from './ScrolledLayer';
import { ViewportContext } from './useViewport';
import { useMixContent, useWorkstation } from './WorkstationContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Bar numbers and the loop. A tap or a drag on it moves the playhead. */
export default function Ruler() {
  const { transport } = useWorkstation();
  const viewport = useContext(ViewportContext);
  const barFrameCount = useMixContent(getBarFrameCount);
  const beatFrameCount = useMixContent(getBeatFrameCount);
  const isPlaying = useStore(transport.store, ({ status }) => status === 'playing');
  const valueText = useStore(transport.positionStore, ({ frame }) =>
    isPlaying ? 'Playing' : formatPosition(frame)
  );

  function seekToTouch({ x }) {
    transport.seekTo((Math.max(0, x) + viewport.scrollX.get()) / viewport.pointsPerFrame);
  }

  function seekByBeat({ nativeEvent: { actionName } }) {
    const { frame } = transport.positionStore.getState();
    transport.seekTo(frame + (actionName === 'increment' ? beatFrameCount : -beatFrameCount));
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .blocksExternalGesture(viewport.scrollGesture)
    .onStart(() => transport.setIsScrubbing(true))
    .onUpdate(seekToTouch)
    .onEnd(() => transport.setIsScrubbing(false));
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(seekToTouch);

  return (
    <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)}>
      <View
        accessible
        // iOS maps role="slider" to no trait.
        accessibilityRole="adjustable"
        aria-label="Playhead"
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={seekByBeat}
        style={styles.ruler}
      >
        <ScrolledLayer>
          {listBarLabels(barFrameCount, viewport).map(({ barNumber, x }) => (
            <View key={barNumber} style={[styles.bar, { left: x }]}>
              <AppText
                variant="label"
                color={COLORS.textMuted}
                isTabular
                maxFontSizeMultiplier={1.2}
              >
                {barNumber}
              </AppText>
            </View>
          ))}
          <LoopRegion scrubGesture={scrubGesture} />
        </ScrolledLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { flex: 1, height: TOUCH_TARGET_SIZE, overflow: 'hidden' },
  bar: {
    position: 'absolute',
    bottom: 0,
    height: 24,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 1,
    borderColor: COLORS.borderStrong,
  },
});
