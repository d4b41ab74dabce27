import { useServices } from '../contexts/ServicesContext';
import {
  buildBinaryOptions,
  SEARCH_QUERY_OPTIONS,
  useApiList,
  useApiMutation,
  useApiQuery,
} from './requests';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Account']>} */
export function useMe() {
  return useApiQuery({ queryKey: ['me'], path: '/me' });
}

export function useUpdateProfile() {
  return useApiMutation((api, body) => api.patch('/me', { body }), { invalidates: ['me'] });
}

export function useUserSearch(query) {
  return useApiList({
    ...SEARCH_QUERY_OPTIONS,
    queryKey: ['users', query],
    path: '/users',
    params: { query: { query, limit: 20 } },
    enabled: query !== '',
  });
}

export function useSetAvatar() {
  const { deviceFileStore } = useServices();
  return useApiMutation(
    async (api, uri) => {
      const bytes = await deviceFileStore.readBytes(uri);
      await deviceFileStore.deletePickedFile(uri);
      return api.put('/me/avatar', buildBinaryOptions(bytes));
    },
    { invalidates: ['me'] }
  );
}

export function useDeleteAvatar() {
  return useApiMutation((api) => api.delete('/me/avatar'), { invalidates: ['me'] });
}
