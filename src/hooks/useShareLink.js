import { Platform, Share } from 'react-native';
import { useToast } from '../contexts/ToastContext';

export function useShareLink() {
  const { showError } = useToast();
  // Android shares only `message`, which iOS would send as plain text instead of a link.
  return ({ title, url }) =>
    Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }).catch(showError);
}
