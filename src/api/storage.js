import { useApiList, useApiMutation, useApiQuery } from './requests';

const MUTATION_OPTIONS = { invalidates: ['me'] };

export function useStorage() {
  return useApiQuery({
    queryKey: ['storage'],
    path: '/storage',
    meta: { resources: ['me', 'files'] },
  });
}

export function useStorageAllocations() {
  return useApiList({
    queryKey: ['storage', 'allocations'],
    path: '/storage/allocations',
    meta: { resources: ['me'] },
  });
}

export function useAllocateStorage() {
  return useApiMutation(
    (api, body) => api.post('/storage/allocations', { body }),
    MUTATION_OPTIONS
  );
}

export function useReclaimAllocation() {
  return useApiMutation(
    (api, id) => api.post('/storage/allocations/{id}/reclaim', { params: { path: { id } } }),
    MUTATION_OPTIONS
  );
}
