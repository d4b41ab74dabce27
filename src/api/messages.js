import { randomUUID } from 'expo-crypto';
import { prependMissingItems } from '../utils/arrays';
import {
  useApiList,
  useApiMutation,
  useApiQuery,
  useQueuedRequests,
  useQueueRequest,
} from './requests';

const MUTATION_OPTIONS = { invalidates: ['conversations'] };

function useConversationAction(userId, path) {
  return useApiMutation(
    (api) => api.post(path, { params: { path: { userId } } }),
    MUTATION_OPTIONS
  );
}

export function useMessageCounts() {
  return useApiQuery({ queryKey: ['conversations', 'counts'], path: '/messages/counts' });
}

/** @param {'inbox' | 'requests'} mailbox */
export function useConversations(mailbox) {
  return useApiList({
    queryKey: ['conversations', 'list', mailbox],
    path: '/conversations',
    params: { query: { mailbox } },
  });
}

export function useConversation(userId) {
  return useApiQuery({
    queryKey: ['conversations', userId],
    meta: { resources: ['follows'] },
    path: '/conversations/{userId}',
    params: { path: { userId } },
  });
}

/** Returns the `query`, and its `messages` with the unsent ones, newest first. */
export function useMessages(userId) {
  const query = useApiList({
    queryKey: ['conversations', userId, 'messages'],
    path: '/conversations/{userId}/messages',
    params: { path: { userId } },
  });
  const unsentMessages = useQueuedRequests('POST', '/messages')
    .filter(({ body }) => body.toId === userId)
    .map(({ body }) => ({ ...body, status: 'unsent' }));
  return { query, messages: prependMissingItems(query.data ?? [], unsentMessages.reverse()) };
}

export function useSendMessage(toId) {
  const queueRequest = useQueueRequest();
  return (text) =>
    queueRequest({
      ...MUTATION_OPTIONS,
      method: 'POST',
      path: '/messages',
      body: { id: randomUUID(), toId, body: text },
      label: 'your message',
      userText: text,
    });
}

export function useMarkConversationRead(userId) {
  return useConversationAction(userId, '/conversations/{userId}/read');
}

export function useApproveSender(userId) {
  return useConversationAction(userId, '/conversations/{userId}/approve');
}

export function useDeclineSender(userId) {
  return useConversationAction(userId, '/conversations/{userId}/decline');
}
