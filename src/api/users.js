import { SEARCH_QUERY_OPTIONS, useApiList, useApiMutation, useApiQuery } from './requests';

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
