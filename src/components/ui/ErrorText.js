import { COLORS } from '../../constants/theme';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import AppText from './AppText';

export default function ErrorText({ message }) {
  useIosAnnouncement(message);
  return message ? (
    <AppText role="alert" aria-live="polite" variant="caption" color={COLORS.danger}>
      {message}
    </AppText>
  ) : null;
}
