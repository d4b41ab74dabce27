import { useApiList, useApiMutation, useApiQuery } from './requests';

const MUTATION_OPTIONS = { invalidates: ['products'] };

/** @param {{ period?: 'upcoming' | 'past', isEventsOnly?: boolean, limit?: number }} query */
export function useProducts(query) {
  return useApiList({
    queryKey: ['products', 'list', query],
    path: '/products',
    params: { query },
  });
}

export function useProduct(id) {
  return useApiQuery({
    queryKey: ['products', id],
    path: '/products/{id}',
    params: { path: { id } },
  });
}

export function useLaunchPage({ handle, slug }) {
  return useApiQuery({
    queryKey: ['products', 'page', handle, slug],
    path: '/launch-pages/{handle}/{slug}',
    params: { path: { handle, slug } },
    meta: { resources: ['library'] },
    // Other people's purchases send this user no change event.
    staleTime: 0,
  });
}

export function useCreateProduct() {
  return useApiMutation((api, body) => api.post('/products', { body }), MUTATION_OPTIONS);
}

export function useUpdateProduct(id) {
  return useApiMutation(
    (api, body) => api.patch('/products/{id}', { params: { path: { id } }, body }),
    MUTATION_OPTIONS
  );
}

export function useCancelProduct(id) {
  return useApiMutation(
    (api) => api.post('/products/{id}/cancel', { params: { path: { id } } }),
    MUTATION_OPTIONS
  );
}

export function useDeleteProduct(id) {
  return useApiMutation(
    (api) => api.delete('/products/{id}', { params: { path: { id } } }),
    MUTATION_OPTIONS
  );
}

export function useSendAnnouncement(id) {
  return useApiMutation((api, message) =>
    api.post('/products/{id}/announcements', { params: { path: { id } }, body: { message } })
  );
}

export function useAddPreorderFile(id) {
  return useApiMutation(
    (api, fileId) =>
      api.post('/products/{id}/files', { params: { path: { id } }, body: { fileId } }),
    MUTATION_OPTIONS
  );
}

export function useRemovePreorderFile(id) {
  return useApiMutation(
    (api, productFileId) =>
      api.delete('/products/{id}/files/{productFileId}', {
        params: { path: { id, productFileId } },
      }),
    MUTATION_OPTIONS
  );
}
