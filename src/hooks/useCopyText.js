import * as Clipboard from 'expo-clipboard';
import { useToast } from '../contexts/ToastContext';
import { playHaptic } from '../services/device/haptics';

export function useCopyText() {
  const { showToast } = useToast();
  return async (text, confirmation = 'Copied') => {
    await Clipboard.setStringAsync(text);
    playHaptic('success');
    showToast(confirmation);
  };
}
