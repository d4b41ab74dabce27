import { getDeviceTimeZone } from '../utils/dates';
import { PROJECT_STATE_RESOURCES } from './projects';
import { useApiQuery } from './requests';

export function useHome() {
  return useApiQuery({
    queryKey: ['home'],
    path: '/home',
    params: { query: { timeZone: getDeviceTimeZone() } },
    meta: { resources: ['me', 'notifications', 'follows', 'projects', ...PROJECT_STATE_RESOURCES] },
  });
}
