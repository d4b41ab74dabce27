import { useContext } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { playHaptic } from '../../services/device/haptics';
import { snapToBeat } from '../../utils/mixing/timeline';
import { ViewportContext } from './useViewport';
import { useMixContent, usePreference } from './WorkstationContext';

/**
 * A view whose horizontal drag moves a `frame` of the timeline.
 *
 * @param {(frame: number | null) => void} props.onPreview Gets null when the drag is over.
 * @param {(frame: number) => void} props.onCommit
 * @param {object} [props.parentGesture] Another gesture, besides scrolling, that yields to it.
 */
export default function FrameDragArea({ frame, parentGesture, onPreview, onCommit, ...viewProps }) {
  const { pointsPerFrame, scrollGesture } = useContext(ViewportContext);
  const tempoBpm = useMixContent((content) => content.tempoBpm);
  const [isSnapOn] = usePreference('isSnapOn');

  function getDraggedFrame({ translationX }) {
    const draggedFrame = Math.round(frame + translationX / pointsPerFrame);
    return isSnapOn ? snapToBeat(draggedFrame, { tempoBpm, pointsPerFrame }) : draggedFrame;
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .blocksExternalGesture(...[scrollGesture, parentGesture].filter(Boolean))
    .onStart(() => playHaptic('selection'))
    .onUpdate((event) => onPreview(getDraggedFrame(event)))
    .onEnd((event, isCompleted) => isCompleted && onCommit(getDraggedFrame(event)))
    .onFinalize(() => onPreview(null));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
