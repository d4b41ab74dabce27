import { useApiList, useApiMutation } from './requests';

const MUTATION_OPTIONS = { invalidates: ['shares'] };

export function useShares({ resourceType, resourceId }) {
  return useApiList({
    queryKey: ['shares', resourceType, resourceId],
    path: '/shares',
    params: { query: { resourceType, resourceId } },
  });
}

export function useCreateShare() {
  return useApiMutation((api, body) => api.post('/shares', { body }), MUTATION_OPTIONS);
}

export function useUpdateShare() {
  return useApiMutation(
    (api, { id, permission }) =>
      api.patch('/shares/{id}', { params: { path: { id } }, body: { permission } }),
    MUTATION_OPTIONS
  );
}

export function useRevokeShare() {
  return useApiMutation(
    (api, id) => api.delete('/shares/{id}', { params: { path: { id } } }),
    MUTATION_OPTIONS
  );
}
