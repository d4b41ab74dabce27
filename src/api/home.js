import { getDeviceTimeZone } from '../utils/dates';
import { useApiQuery } from './requests';

export function useHome() {
  return useApiQuery({
    queryKey: ['home'],
    path: '/home',
    params: { query: { timeZone: getDeviceTimeZone() } },
    meta: { resources: ['me', 'wallet', 'sessions', 'files', 'products', 'notifications'] },
  });
}
