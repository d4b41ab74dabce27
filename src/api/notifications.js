import { useToast } from '../contexts/ToastContext';
import { useApiList, useQueueRequest } from './requests';

export function useNotifications() {
  return useApiList({ queryKey: ['notifications'], path: '/notifications' });
}

/** Returns a function that takes the ids to mark, or undefined for all. */
export function useMarkNotificationsRead() {
  const queueRequest = useQueueRequest();
  const { showError } = useToast();
  return (ids) =>
    queueRequest({
      method: 'POST',
      path: '/notifications/read',
      body: { ids },
      invalidates: ['notifications'],
      label: 'marking notifications read',
    }).catch(showError);
}
