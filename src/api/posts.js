import { randomUUID } from 'expo-crypto';
import { prependMissingItems } from '../utils/arrays';
import {
  useApiList,
  useApiMutation,
  useApiQuery,
  useQueuedRequests,
  useQueueRequest,
} from './requests';
import { useMe } from './users';

const COMMENT_PATH = '/posts/{postId}/comments/{commentId}';
const MUTATION_OPTIONS = { invalidates: ['posts'] };
// Follows decide who has access, and a post goes with its file.
const POST_META = { resources: ['follows', 'files'] };
// Only the author gets a change event when the streaming copy is ready.
const STREAM_POLL_INTERVAL_MS = 5000;

/** @param {'own' | 'following'} scope */
export function usePosts(scope) {
  return useApiList({
    queryKey: ['posts', 'list', scope],
    meta: POST_META,
    path: '/posts',
    params: { query: { scope } },
  });
}

export function usePost(postId) {
  return useApiQuery({
    queryKey: ['posts', postId],
    refetchInterval: ({ state }) => state.data?.streamPath === null && STREAM_POLL_INTERVAL_MS,
    meta: POST_META,
    path: '/posts/{postId}',
    params: { path: { postId } },
  });
}

export function useCreatePost() {
  return useApiMutation((api, body) => api.post('/posts', { body }), MUTATION_OPTIONS);
}

export function useUpdatePost(postId) {
  return useApiMutation(
    (api, body) => api.patch('/posts/{postId}', { params: { path: { postId } }, body }),
    MUTATION_OPTIONS
  );
}

export function useDeletePost(postId) {
  return useApiMutation(
    (api) => api.delete('/posts/{postId}', { params: { path: { postId } } }),
    MUTATION_OPTIONS
  );
}

export function usePostListeners(postId) {
  return useApiList({
    queryKey: ['posts', postId, 'listeners'],
    path: '/posts/{postId}/listeners',
    params: { path: { postId } },
  });
}

/** Returns the `query`, and its `comments` with the unsent ones, newest first. */
export function usePostComments(postId) {
  const { data: author } = useMe();
  const query = useApiList({
    queryKey: ['posts', postId, 'comments'],
    path: '/posts/{postId}/comments',
    params: { path: { postId } },
  });
  const unsentComments = useQueuedRequests('PUT', COMMENT_PATH)
    .filter(({ params }) => author && params.path.postId === postId)
    .map(({ params, body }) => ({ ...body, id: params.path.commentId, author, isPending: true }));
  return { query, comments: prependMissingItems(query.data ?? [], unsentComments.reverse()) };
}

export function useAddPostComment(postId) {
  const queueRequest = useQueueRequest();
  return (text) =>
    queueRequest({
      ...MUTATION_OPTIONS,
      method: 'PUT',
      path: COMMENT_PATH,
      params: { path: { postId, commentId: randomUUID() } },
      body: { text },
      label: 'your comment on a first listen',
      userText: text,
    });
}

export function useDeletePostComment(postId) {
  return useApiMutation(
    (api, commentId) => api.delete(COMMENT_PATH, { params: { path: { postId, commentId } } }),
    MUTATION_OPTIONS
  );
}
