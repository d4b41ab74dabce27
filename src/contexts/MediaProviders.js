import { useAudioRecorder } from 'expo-audio';
import { createContext, useCallback, useContext } from 'react';
import { RECORDING_OPTIONS } from '../services/audio/microphone';
import { openMedia } from '../services/openMedia';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';
import { useOpenedResource } from './useOpenedResource';

const MediaContext = createContext(null);

/** The value never changes during playback: components subscribe to the stores inside it. */
export default function MediaProviders({ children }) {
  const account = useAccount();
  const services = useServices();
  const { showToast, showError } = useToast();
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const openAccountMedia = useCallback(
    () => openMedia({ account, services, nativeRecorder, showToast, showError }),
    [account, services, nativeRecorder, showToast, showError]
  );
  const media = useOpenedResource(openAccountMedia);
  return media && <MediaContext value={media}>{children}</MediaContext>;
}

/** @returns {Awaited<ReturnType<typeof openMedia>>} */
export function useMedia() {
  return useContext(MediaContext);
}
