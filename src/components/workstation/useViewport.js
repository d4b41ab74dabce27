import { createContext, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedReaction, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_MIX_FRAME_COUNT, SAMPLE_RATE } from '../../constants/mixing';
import { getMixEndFrame } from '../../utils/mixing/mixContent';
import { clampValue } from '../../utils/mixing/units';
import { usePositionValue, useWorkstation } from './WorkstationContext';

export const TRACK_HEADER_WIDTH = 112;
export const TRACK_HEIGHT = 72;

const MAX_POINTS_PER_FRAME = 400 / SAMPLE_RATE;
const MIN_INITIAL_FRAME_COUNT = 20 * SAMPLE_RATE;
// Waveforms and labels are drawn for the visible tiles and one more on each side.
const TILE_WIDTH = 160;

export const ViewportContext = createContext(null);

const selectFrame = ({ frame }) => frame;

function useScrollGesture({ scrollX, maxScrollX }) {
  return useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeOffsetX([-10, 10])
        .failOffsetY([-10, 10])
        .onChange(({ changeX }) => scrollX.set(clamp(scrollX.get() - changeX, 0, maxScrollX)))
        .onEnd(({ velocityX }) =>
          scrollX.set(withDecay({ velocity: -velocityX, clamp: [0, maxScrollX] }))
        ),
    [scrollX, maxScrollX]
  );
}

/** The zoom and horizontal scroll of the timeline. `viewport` is the value of ViewportContext. */
export function useViewport(laneWidth) {
  const { editor, transport } = useWorkstation();
  const [visibleFrameCount, setVisibleFrameCount] = useState(
    () => 1.05 * Math.max(MIN_INITIAL_FRAME_COUNT, getMixEndFrame(editor.store.getState().content))
  );
  const [tileIndex, setTileIndex] = useState(0);
  const scrollX = useSharedValue(0);
  const playheadFrame = usePositionValue(selectFrame);
  const [pinchStart, setPinchStart] = useState(null);
  const pointsPerFrame = laneWidth / visibleFrameCount;
  const maxScrollX = Math.max(0, MAX_MIX_FRAME_COUNT * pointsPerFrame - laneWidth);
  const scrollGesture = useScrollGesture({ scrollX, maxScrollX });

  useAnimatedReaction(
    () => Math.floor(scrollX.get() / TILE_WIDTH),
    (index, previousIndex) => index !== previousIndex && scheduleOnRN(setTileIndex, index)
  );
  // The view turns a page when the playhead leaves it or jumps back, and otherwise stays put.
  useAnimatedReaction(
    () => playheadFrame.get(),
    (frame, previousFrame) => {
      const x = frame * pointsPerFrame - scrollX.get();
      const previousX = (previousFrame ?? frame) * pointsPerFrame - scrollX.get();
      if ((x > laneWidth && previousX <= laneWidth) || (x < 0 && x < previousX)) {
        scrollX.set(Math.min(frame * pointsPerFrame, maxScrollX));
      }
    }
  );

  useEffect(
    () =>
      transport.store.subscribe(({ status }) => {
        const playheadX = playheadFrame.get() * pointsPerFrame;
        const isHidden = playheadX < scrollX.get() || playheadX > scrollX.get() + laneWidth;
        if (status === 'loading' && isHidden) {
          scrollX.set(Math.min(playheadX, maxScrollX));
        }
      }),
    [transport, playheadFrame, pointsPerFrame, scrollX, laneWidth, maxScrollX]
  );

  /** Zooms so that `anchorFrame` is `anchorX` points from the left edge of the lanes. */
  function zoomTo(requestedFrameCount, { anchorFrame, anchorX }) {
    const frameCount = clampValue(
      requestedFrameCount,
      laneWidth / MAX_POINTS_PER_FRAME,
      MAX_MIX_FRAME_COUNT
    );
    const nextScrollX = Math.max(0, (anchorFrame * laneWidth) / frameCount - anchorX);
    setVisibleFrameCount(frameCount);
    setTileIndex(Math.floor(nextScrollX / TILE_WIDTH));
    scrollX.set(nextScrollX);
  }

  const getAnchor = (anchorX) => ({
    anchorX,
    anchorFrame: (scrollX.get() + anchorX) / pointsPerFrame,
  });

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX }) =>
      setPinchStart({ ...getAnchor(focalX - TRACK_HEADER_WIDTH), visibleFrameCount })
    )
    .onUpdate(({ scale }) => pinchStart && zoomTo(pinchStart.visibleFrameCount / scale, pinchStart))
    .onFinalize(() => setPinchStart(null));

  const viewport = useMemo(
    () => ({
      pointsPerFrame,
      scrollX,
      scrollGesture,
      playheadFrame,
      startX: Math.max(0, tileIndex - 1) * TILE_WIDTH,
      endX: (tileIndex + 2) * TILE_WIDTH + laneWidth,
    }),
    [pointsPerFrame, scrollX, scrollGesture, playheadFrame, tileIndex, laneWidth]
  );

  return {
    viewport,
    gesture: Gesture.Simultaneous(pinchGesture, scrollGesture),
    zoomBy(factor) {
      const playheadX = playheadFrame.get() * pointsPerFrame - scrollX.get();
      zoomTo(visibleFrameCount / factor, getAnchor(clampValue(playheadX, 0, laneWidth)));
    },
  };
}
