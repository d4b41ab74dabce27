import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useMedia } from '../../contexts/MediaProviders';
import { useDurationMs, usePositionMs, useTrackProgress } from '../../hooks/usePlayback';
import { formatDuration } from '../../utils/dates';
import Waveform from '../ui/Waveform';

const ACCESSIBILITY_STEPS_MS = { increment: 5000, decrement: -5000 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS_MS).map((name) => ({ name }));

/** A track's waveform, which seeks on a tap or a drag. */
export default function Scrubber({ track, height }) {
  const { player } = useMedia();
  const [width, setWidth] = useState(1);
  const positionMs = usePositionMs(track);
  const durationMs = useDurationMs(track);
  const playedFraction = useTrackProgress(track);
  const draggedFraction = useSharedValue(null);
  const progress = useDerivedValue(() => draggedFraction.get() ?? playedFraction.get());

  function seekToOffset(offset) {
    player.seekTrack(track, (offset / width) * durationMs);
    draggedFraction.set(null);
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-6, 6])
    .onUpdate(({ x }) => draggedFraction.set(Math.min(Math.max(x / width, 0), 1)))
    .onEnd(({ x }) => scheduleOnRN(seekToOffset, x));
  const tapGesture = Gesture.Tap().onEnd(({ x }) => scheduleOnRN(seekToOffset, x));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        // iOS maps role="slider" to no trait.
        accessibilityRole="adjustable"
        aria-label={`Position in ${track.title}`}
        aria-valuetext={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          player.seekTrack(track, positionMs + ACCESSIBILITY_STEPS_MS[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <Waveform peaks={track.peaks} progress={progress} height={height} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
