import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useIsPageOnServer } from './pages';
import { useQueuedRequests, useQueueRequest } from './requests';
import { useCompleteList } from './useCompleteList';

const COMMENTS_PATH = '/pages/{id}/comments';
const COMMENT_PATH = '/page-comments/{id}';
const INVALIDATES = ['pageComments'];

const getPathId = (request) => request.params.path.id;

/** Returns all `comments` of a page, oldest first, with queued changes applied, and their `query`. */
export function usePageComments(pageId) {
  // Blocks and cards show their comment counts, which need the whole list.
  const query = useCompleteList({
    queryKey: ['pageComments', pageId],
    path: COMMENTS_PATH,
    params: { path: { id: pageId }, query: { limit: 100 } },
    enabled: useIsPageOnServer(pageId),
  });
  const { data } = query;

  const additions = useQueuedRequests('POST', COMMENTS_PATH);
  const updates = useQueuedRequests('PATCH', COMMENT_PATH);
  const deletions = useQueuedRequests('DELETE', COMMENT_PATH);
  const comments = useMemo(() => {
    const storedComments = [...(data ?? [])].reverse();
    const pendingComments = additions
      .filter((request) => getPathId(request) === pageId)
      .filter(({ body }) => !storedComments.some(({ id }) => id === body.id))
      .map(({ body }) => ({ ...body, isPending: true }));
    return [...storedComments, ...pendingComments]
      .filter(({ id }) => !deletions.some((request) => getPathId(request) === id))
      .map((comment) => ({
        ...comment,
        ...updates.findLast((request) => getPathId(request) === comment.id)?.body,
      }));
  }, [data, additions, updates, deletions, pageId]);
  return { query, comments };
}

export function usePageCommentActions(pageId) {
  const queueRequest = useQueueRequest();
  const queueChange = (id, request) =>
    queueRequest({ params: { path: { id } }, invalidates: INVALIDATES, ...request });
  return {
    /** @param {{ body: string, blockId?: string, cardId?: string }} comment */
    addComment: (comment) =>
      queueChange(pageId, {
        method: 'POST',
        path: COMMENTS_PATH,
        body: { id: randomUUID(), ...comment },
        label: 'your comment',
        userText: comment.body,
      }),
    setResolved: (commentId, isResolved) =>
      queueChange(commentId, {
        method: 'PATCH',
        path: COMMENT_PATH,
        body: { isResolved },
        label: 'resolving a comment',
      }),
    deleteComment: (commentId) =>
      queueChange(commentId, { method: 'DELETE', path: COMMENT_PATH, label: 'deleting a comment' }),
  };
}
