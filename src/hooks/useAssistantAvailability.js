import { useAssistantStatus } from '../api/assistant';
import { useMe } from '../api/users';
import { useIsOnline } from '../contexts/ConnectivityContext';

/** @returns {'available' | 'noModel' | 'offline' | 'noCredits'} */
export function useAssistantAvailability() {
  const { data: status } = useAssistantStatus();
  const { data: account } = useMe();
  const isOnline = useIsOnline();
  if (status?.modelName === null) {
    return 'noModel';
  }
  if (!isOnline) {
    return 'offline';
  }
  return account?.aiCredits === 0 ? 'noCredits' : 'available';
}
