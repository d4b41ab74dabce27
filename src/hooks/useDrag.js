import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { playHaptic } from '../services/device/haptics';

const AUTO_SCROLL_ZONE_SIZE = 72;
const MAX_AUTO_SCROLL_STEP = 16;

/** Returns the points to scroll in one frame for a pointer at `position` in a viewport. */
export function getAutoScrollStep(position, viewportSize) {
  const startOverlap = Math.max(AUTO_SCROLL_ZONE_SIZE - position, 0);
  const endOverlap = Math.max(position - (viewportSize - AUTO_SCROLL_ZONE_SIZE), 0);
  const fraction = (endOverlap - startOverlap) / AUTO_SCROLL_ZONE_SIZE;
  return Math.max(-1, Math.min(fraction, 1)) * MAX_AUTO_SCROLL_STEP;
}

/**
 * The state of a drag among Draggable items, each of which is given `controller`.
 *
 * @param {(itemId: string, pointer: { x: number, y: number }) => object} options.measureSource
 *   Memoized. Describes the lifted item; `pointer` is relative to it.
 * @param {(source: object, translation: object) => object} options.findTarget Runs every frame.
 * @param {(source: object, translation: object) => void} options.autoScroll Runs every frame.
 * @param {(source: object, target: object) => void} options.onDrop
 */
export function useDrag({ measureSource, findTarget, autoScroll, onDrop }) {
  const translation = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState(null);
  const isDragging = drag !== null;

  const startDrag = useCallback(
    (itemId, pointer) => {
      Keyboard.dismiss();
      playHaptic('impact');
      setDrag({ source: measureSource(itemId, pointer) });
    },
    [measureSource]
  );
  const endDrag = useCallback(
    (isReleased) => setDrag((state) => (state && isReleased ? { ...state, isReleased } : null)),
    []
  );

  const advanceFrame = useEffectEvent(() => {
    if (!drag) {
      return false;
    }
    const target = findTarget(drag.source, translation.get());
    if (drag.isReleased) {
      setDrag(null);
      playHaptic('impact');
      onDrop(drag.source, target);
      return false;
    }
    autoScroll(drag.source, translation.get());
    if (!shallow(target, drag.target)) {
      setDrag((state) => state && { ...state, target });
    }
    return true;
  });
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    let frameId = requestAnimationFrame(function runFrame() {
      if (advanceFrame()) {
        frameId = requestAnimationFrame(runFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  const previewStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }],
  }));
  const controller = useMemo(
    () => ({ translation, startDrag, endDrag }),
    [translation, startDrag, endDrag]
  );
  return { controller, previewStyle, source: drag?.source, target: drag?.target };
}
