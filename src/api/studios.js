import { useAccount } from '../contexts/AccountContext';
import { useApiList, useApiMutation, useApiQuery } from './requests';

const MUTATION_OPTIONS = { invalidates: ['studios'] };
// A studio page also shows its owner's profile, products and follower count.
const PAGE_META = { resources: ['me', 'products', 'follows'] };

export function useStudioPage(handle) {
  return useApiQuery({
    queryKey: ['studios', 'live', handle],
    meta: PAGE_META,
    path: '/studio-pages/{handle}',
    params: { path: { handle } },
  });
}

export function useStudioDraft(ownerId) {
  return useApiQuery({
    queryKey: ['studios', ownerId, 'draft'],
    meta: PAGE_META,
    path: '/studios/{ownerId}/draft',
    params: { path: { ownerId } },
  });
}

/** A write that is based on a draft version. When that is stale, the newer draft is fetched. */
function useDraftMutation(ownerId, method, path) {
  const { invalidateResources } = useAccount();
  return useApiMutation(async (api, body) => {
    try {
      return await api.sendRequest(method, path, { params: { path: { ownerId } }, body });
    } catch (error) {
      if (error.code === 'studio_draft_changed') {
        await invalidateResources(['studios']);
      }
      throw error;
    }
  }, MUTATION_OPTIONS);
}

export function useSaveStudioDraft(ownerId) {
  return useDraftMutation(ownerId, 'PUT', '/studios/{ownerId}/draft');
}

export function usePublishStudioDraft(ownerId) {
  return useDraftMutation(ownerId, 'POST', '/studios/{ownerId}/publish');
}

export function useDiscardStudioDraft(ownerId) {
  return useDraftMutation(ownerId, 'POST', '/studios/{ownerId}/discard');
}

export function useDesignedStudios() {
  return useApiList({ queryKey: ['studios', 'designed'], path: '/designed-studios' });
}

export function useStudioDesigners(ownerId) {
  return useApiList({
    queryKey: ['studios', ownerId, 'designers'],
    path: '/studios/{ownerId}/designers',
    params: { path: { ownerId } },
  });
}

export function useAddStudioDesigner(ownerId) {
  return useApiMutation(
    (api, { userId, email }) =>
      userId
        ? api.put('/studios/{ownerId}/designers/{userId}', {
            params: { path: { ownerId, userId } },
          })
        : api.post('/studios/{ownerId}/designers', {
            params: { path: { ownerId } },
            body: { email },
          }),
    MUTATION_OPTIONS
  );
}

export function useRemoveStudioDesigner(ownerId) {
  return useApiMutation(
    (api, userId) =>
      api.delete('/studios/{ownerId}/designers/{userId}', {
        params: { path: { ownerId, userId } },
      }),
    MUTATION_OPTIONS
  );
}
