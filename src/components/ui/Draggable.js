import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Shorter than the long press that starts a native text selection (400 ms on Android).
const DEFAULT_LONG_PRESS_MS = 320;

/** An Android input claims each touch as it begins, which cancels the gestures around it. */
export const CAN_DRAG_FROM_INPUT = Platform.OS !== 'android';

/**
 * An item that a long press lifts. A nested one needs a shorter `longPressMs` than its ancestor.
 *
 * @param {object} props.controller From useDrag.
 */
export default function Draggable({
  itemId,
  controller: { translation, startDrag, endDrag },
  isDisabled,
  isLifted,
  longPressMs = DEFAULT_LONG_PRESS_MS,
  hitSlop = 0,
  ...viewProps
}) {
  // Window coordinates, because auto-scrolling moves this view under the pointer.
  const origin = useSharedValue({ x: 0, y: 0 });
  const gesture = Gesture.Pan()
    .withTestId(`drag-${itemId}`)
    .enabled(!isDisabled)
    .hitSlop(hitSlop)
    .activateAfterLongPress(longPressMs)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      origin.set({ x: absoluteX, y: absoluteY });
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(startDrag, itemId, { x, y });
    })
    .onUpdate(({ absoluteX, absoluteY }) =>
      translation.set({ x: absoluteX - origin.get().x, y: absoluteY - origin.get().y })
    )
    .onEnd((_event, isReleased) => scheduleOnRN(endDrag, isReleased));

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} {...viewProps} style={isLifted && styles.lifted} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.25 },
});
