import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useMedia } from '../contexts/MediaProviders';
import { isTrackLoaded } from '../services/audio/player';

/** Selects from the player's state while `track` is loaded, and returns undefined otherwise. */
export function useTrackState(track, selectValue) {
  return useStore(useMedia().player.store, (state) =>
    isTrackLoaded(state, track) ? selectValue(state) : undefined
  );
}

/** Rounded down to a second, so that the caller renders once a second. */
export function usePositionMs(track) {
  return useTrackState(track, ({ positionMs }) => Math.floor(positionMs / 1000) * 1000) ?? 0;
}

export function useDurationMs(track) {
  return useTrackState(track, (state) => state.durationMs) ?? track.durationMs ?? 0;
}

/** Returns the played fraction as a shared value, which changes without a render. */
export function useTrackProgress({ id, versionId }) {
  const { store } = useMedia().player;
  const progress = useSharedValue(0);
  useEffect(() => {
    let lastFraction;
    function updateProgress(state) {
      const hasPosition = isTrackLoaded(state, { id, versionId }) && state.durationMs > 0;
      const fraction = hasPosition ? Math.min(state.positionMs / state.durationMs, 1) : 0;
      if (fraction !== lastFraction) {
        lastFraction = fraction;
        progress.set(fraction);
      }
    }
    updateProgress(store.getState());
    return store.subscribe(updateProgress);
  }, [store, progress, id, versionId]);
  return progress;
}
