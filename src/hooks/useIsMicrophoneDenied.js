import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useMedia } from '../contexts/MediaProviders';

/** Checks again when the user comes back from Settings. */
export function useIsMicrophoneDenied() {
  const { recorder } = useMedia();
  useEffect(() => {
    recorder.refreshPermission();
    const subscription = AppState.addEventListener('change', recorder.refreshPermission);
    return () => subscription.remove();
  }, [recorder]);
  return useStore(recorder.store, (state) => state.isDenied);
}
