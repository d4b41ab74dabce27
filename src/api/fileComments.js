import { randomUUID } from 'expo-crypto';
import { prependMissingItems } from '../utils/arrays';
import { useApiList, useApiMutation, useQueuedRequests, useQueueRequest } from './requests';
import { useMe } from './users';

const COMMENT_PATH = '/files/{id}/comments/{commentId}';

/** Returns the `query`, and its `comments` with the unsent ones, newest first. */
export function useFileComments(id) {
  const { data: author } = useMe();
  const query = useApiList({
    queryKey: ['files', id, 'comments'],
    path: '/files/{id}/comments',
    params: { path: { id } },
  });
  const unsentComments = useQueuedRequests('PUT', COMMENT_PATH)
    .filter(({ params }) => params.path.id === id)
    .map(({ params, body }) => ({
      ...body,
      id: params.path.commentId,
      author,
      authorName: 'You',
      isPending: true,
    }));
  return { query, comments: prependMissingItems(query.data ?? [], unsentComments.reverse()) };
}

export function useAddFileComment(id) {
  const queueRequest = useQueueRequest();
  return (body) =>
    queueRequest({
      method: 'PUT',
      path: COMMENT_PATH,
      params: { path: { id, commentId: randomUUID() } },
      body,
      invalidates: ['files'],
      label: 'your comment on a file',
      userText: body.text,
    });
}

export function useDeleteFileComment(id) {
  return useApiMutation(
    (api, commentId) => api.delete(COMMENT_PATH, { params: { path: { id, commentId } } }),
    { invalidates: ['files'] }
  );
}
