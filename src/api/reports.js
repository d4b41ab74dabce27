import { useApiMutation } from './requests';

export function useCreateReport() {
  return useApiMutation((api, body) => api.post('/reports', { body }));
}
