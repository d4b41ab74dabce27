import { useAccount } from '../contexts/AccountContext';
import { listCachedItems } from '../services/storage/queryCache';
import { useApiList, useApiMutation, useApiQuery } from './requests';

const CATALOG_STALE_TIME_MS = 3_600_000;
const MUTATION_OPTIONS = { invalidates: ['sessions'] };

export function useSessionTemplates() {
  return useApiList({
    queryKey: ['sessionTemplates'],
    path: '/session-templates',
    staleTime: CATALOG_STALE_TIME_MS,
  });
}

export function useSessionRoles() {
  return useApiList({
    queryKey: ['sessionRoles'],
    path: '/session-roles',
    staleTime: CATALOG_STALE_TIME_MS,
  });
}

/** @param {'upcoming' | 'past'} [scope] */
export function useSessions(scope) {
  return useApiList({
    queryKey: ['sessions', 'list', scope],
    path: '/sessions',
    params: { query: { scope } },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Session']>} */
export function useSession(id) {
  const { queryClient } = useAccount();
  return useApiQuery({
    // A listed session opens at once, and offline too.
    initialData: () =>
      listCachedItems(queryClient, ['sessions', 'list']).find((session) => session.id === id),
    initialDataUpdatedAt: 0,
    queryKey: ['sessions', id],
    path: '/sessions/{id}',
    params: { path: { id } },
  });
}

export function useSessionPages(id) {
  return useApiList({
    queryKey: ['sessions', id, 'pages'],
    meta: { resources: ['pages'] },
    path: '/sessions/{id}/pages',
    params: { path: { id } },
  });
}

export function useCreateSession() {
  return useApiMutation((api, body) => api.post('/sessions', { body }), MUTATION_OPTIONS);
}

/** The mutation's variables are the request body. */
function useSessionMutation(method, path, id) {
  return useApiMutation(
    (api, body) => api.sendRequest(method, path, { params: { path: { id } }, body }),
    MUTATION_OPTIONS
  );
}

export function useUpdateSession(id) {
  return useSessionMutation('PATCH', '/sessions/{id}', id);
}

export function useStartSession(id) {
  return useSessionMutation('POST', '/sessions/{id}/start', id);
}

export function useExtendSession(id) {
  return useSessionMutation('POST', '/sessions/{id}/extend', id);
}

export function useEndSession(id) {
  return useSessionMutation('POST', '/sessions/{id}/end', id);
}

export function useCancelSession(id) {
  return useSessionMutation('POST', '/sessions/{id}/cancel', id);
}

export function useDeleteSession(id) {
  return useSessionMutation('DELETE', '/sessions/{id}', id);
}

export function useRespondToSession(id) {
  return useSessionMutation('PUT', '/sessions/{id}/response', id);
}

export function useInviteMember(id) {
  return useSessionMutation('POST', '/sessions/{id}/members', id);
}

export function useUpdateMember(id) {
  return useApiMutation(
    (api, { userId, ...body }) =>
      api.patch('/sessions/{id}/members/{userId}', { params: { path: { id, userId } }, body }),
    MUTATION_OPTIONS
  );
}

export function useRemoveMember(id) {
  return useApiMutation(
    (api, userId) =>
      api.delete('/sessions/{id}/members/{userId}', { params: { path: { id, userId } } }),
    MUTATION_OPTIONS
  );
}

export function useSetPageAttached(id) {
  return useApiMutation(
    (api, { pageId, isAttached }) =>
      api.sendRequest(isAttached ? 'PUT' : 'DELETE', '/sessions/{id}/pages/{pageId}', {
        params: { path: { id, pageId } },
      }),
    MUTATION_OPTIONS
  );
}
