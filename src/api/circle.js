import { SEARCH_QUERY_OPTIONS, useApiList, useApiMutation, useApiQuery } from './requests';

const MUTATION_OPTIONS = { invalidates: ['follows'] };

/** A write whose only variable is the other person's id. */
function useRelationshipMutation(method, path) {
  return useApiMutation(
    (api, userId) => api.sendRequest(method, path, { params: { path: { userId } } }),
    MUTATION_OPTIONS
  );
}

export function useCircleCounts() {
  return useApiQuery({ queryKey: ['follows', 'counts'], path: '/circle' });
}

/** @param {'followers' | 'following' | 'innerCircle' | 'discover'} group */
export function useCircleMembers(group, query = '') {
  return useApiList({
    ...(query !== '' && SEARCH_QUERY_OPTIONS),
    queryKey: ['follows', 'members', group, query],
    path: '/circle/members',
    params: { query: { group, query } },
  });
}

export function useFollowUser() {
  return useApiMutation(
    (api, followeeId) => api.post('/follows', { body: { followeeId } }),
    MUTATION_OPTIONS
  );
}

export function useUnfollowUser() {
  return useRelationshipMutation('DELETE', '/follows/{userId}');
}

export function useRemoveFollower() {
  return useRelationshipMutation('DELETE', '/followers/{userId}');
}

export function useAddInnerCircleMember() {
  return useRelationshipMutation('PUT', '/inner-circle/{userId}');
}

export function useRemoveInnerCircleMember() {
  return useRelationshipMutation('DELETE', '/inner-circle/{userId}');
}

export function useBlockedUsers() {
  return useApiList({ queryKey: ['follows', 'blocked'], path: '/blocked-users' });
}

export function useBlockUser() {
  return useRelationshipMutation('PUT', '/blocked-users/{userId}');
}

export function useUnblockUser() {
  return useRelationshipMutation('DELETE', '/blocked-users/{userId}');
}
