import { useApiList, useApiMutation } from './requests';

const MUTATION_OPTIONS = { invalidates: ['fontLooks'] };

export function useFontLooks() {
  return useApiList({ queryKey: ['fontLooks'], path: '/font-looks' });
}

export function useSaveFontLook() {
  return useApiMutation((api, body) => api.post('/font-looks', { body }), MUTATION_OPTIONS);
}

export function useDeleteFontLook() {
  return useApiMutation(
    (api, id) => api.delete('/font-looks/{id}', { params: { path: { id } } }),
    MUTATION_OPTIONS
  );
}
