import { randomUUID } from 'expo-crypto';
import { useApiList, useApiMutation, useQueuedRequests, useQueueRequest } from './requests';
import { useMe } from './users';

const COMMENT_PATH = '/files/{id}/comments/{commentId}';

export function useFileComments(id) {
  return useApiList({
    queryKey: ['files', id, 'comments'],
    path: '/files/{id}/comments',
    params: { path: { id } },
  });
}

export function useUnsentFileComments(fileId) {
  const { data: author } = useMe();
  return useQueuedRequests('PUT', COMMENT_PATH)
    .filter(({ params }) => params.path.id === fileId)
    .map(({ params, body }) => ({
      ...body,
      id: params.path.commentId,
      author,
      authorName: 'You',
      isPending: true,
    }));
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
