import { useApiMutation, useApiQuery } from './requests';

const DELETION_TIMEOUT_MS = 120_000;

export function useDeletionPreview() {
  return useApiQuery({
    queryKey: ['wallet', 'deletionPreview'],
    path: '/me/deletion',
    staleTime: 0,
    meta: { isTransient: true },
  });
}

export function useDeleteAccount() {
  return useApiMutation((api, code) =>
    api.post('/me/deletion', { body: { code }, timeoutMs: DELETION_TIMEOUT_MS })
  );
}
