import { useApiList, useApiMutation } from './requests';

const MUTATION_OPTIONS = { invalidates: ['reviewLinks'] };

export function useReviewLinks(id) {
  return useApiList({
    queryKey: ['reviewLinks', id],
    path: '/files/{id}/review-links',
    params: { path: { id } },
  });
}

export function useCreateReviewLink(id) {
  return useApiMutation(
    (api, body) => api.post('/files/{id}/review-links', { params: { path: { id } }, body }),
    MUTATION_OPTIONS
  );
}

export function useRevokeReviewLink(id) {
  return useApiMutation(
    (api, linkId) =>
      api.delete('/files/{id}/review-links/{linkId}', { params: { path: { id, linkId } } }),
    MUTATION_OPTIONS
  );
}
