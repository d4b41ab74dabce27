import { Share } from 'react-native';
import { useToast } from '../contexts/ToastContext';

export function useShareLink() {
  const { showError } = useToast();
  // Android shares only `message`.
  return ({ title, url }) => Share.share({ title, message: url }).catch(showError);
}
