import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { COLORS } from '../../constants/theme';
import { getErrorMessage, isAccessError } from '../../utils/errors';
import EmptyState from './EmptyState';

function describeError(error) {
  if (error.code === 'network_unreachable') {
    return {
      icon: CloudOff,
      tint: COLORS.highlight,
      title: 'You’re offline',
      message: 'This loads as soon as you’re connected.',
    };
  }
  if (error.status === 403) {
    return {
      icon: Lock,
      tint: COLORS.highlight,
      title: getErrorMessage(error),
      message: 'Ask the owner to give you access.',
    };
  }
  if (isAccessError(error)) {
    return { icon: SearchX, title: 'Nothing here', message: getErrorMessage(error) };
  }
  return {
    icon: CircleAlert,
    tint: COLORS.danger,
    title: 'That didn’t load',
    message: getErrorMessage(error),
  };
}

export default function ErrorState({ error, onRetry, isCompact }) {
  const action = isAccessError(error) ? null : { label: 'Retry', onPress: () => onRetry() };
  return <EmptyState {...describeError(error)} action={action} isCompact={isCompact} />;
}
