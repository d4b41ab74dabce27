import { SEARCH_QUERY_OPTIONS, useApiList, useApiMutation, useApiQuery } from './requests';

const MUTATION_OPTIONS = { invalidates: ['files', 'me'] };
// Access to a file also follows its folder and its session.
const ACCESS_META = { resources: ['folders', 'sessions'] };

/** @param {object} filter The query parameters of `GET /files`. */
export function useFiles(filter) {
  return useApiList({
    queryKey: ['files', 'list', filter],
    path: '/files',
    params: { query: filter },
    meta: ACCESS_META,
    ...(filter.query !== undefined && SEARCH_QUERY_OPTIONS),
  });
}

/** Fills the query cache, from which the recorder takes the number of the next take. */
export function usePrefetchTakes(sessionId) {
  useFiles(sessionId ? { sessionId } : { kind: 'take' });
}

export function useFile(id, { enabled } = {}) {
  return useApiQuery({
    queryKey: ['files', id],
    path: '/files/{id}/details',
    params: { path: { id } },
    meta: ACCESS_META,
    enabled,
  });
}

export function useCopyFile() {
  return useApiMutation(
    (api, id) => api.post('/files/{id}/copies', { params: { path: { id } } }),
    MUTATION_OPTIONS
  );
}

export function useFileVersions(id, { enabled } = {}) {
  return useApiList({
    queryKey: ['files', id, 'versions'],
    path: '/files/{id}/versions',
    params: { path: { id } },
    enabled,
  });
}

export function useRestoreFileVersion(id) {
  return useApiMutation(
    (api, versionId) =>
      api.post('/files/{id}/versions/{versionId}/restore', { params: { path: { id, versionId } } }),
    MUTATION_OPTIONS
  );
}

export function useDeleteFileVersion(id) {
  return useApiMutation(
    (api, versionId) =>
      api.delete('/files/{id}/versions/{versionId}', { params: { path: { id, versionId } } }),
    MUTATION_OPTIONS
  );
}
