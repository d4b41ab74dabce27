import { useStore } from 'zustand';
import { useMedia } from '../contexts/MediaProviders';

/** True from the start of a take until it is saved, pauses included. */
export function useIsRecording() {
  return useStore(useMedia().recorder.store, (state) => state.phase !== 'idle');
}
