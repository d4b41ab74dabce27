import { SEARCH_QUERY_OPTIONS, useApiList, useApiMutation, useApiQuery } from './requests';

/** @param {object} filter The query parameters of `GET /folders`. */
export function useFolders(filter) {
  return useApiList({
    queryKey: ['folders', 'list', filter],
    path: '/folders',
    params: { query: filter },
    meta: { resources: ['files'] },
    ...(filter.query !== undefined && SEARCH_QUERY_OPTIONS),
  });
}

export function useFolder(id) {
  return useApiQuery({
    queryKey: ['folders', id],
    path: '/folders/{id}',
    params: { path: { id } },
  });
}

export function useCreateFolder() {
  return useApiMutation((api, body) => api.post('/folders', { body }), {
    invalidates: ['folders'],
  });
}
