import { useState } from 'react';
import { useAssistantMessages } from '../api/assistant';
import { usePageState, usePageStore } from '../contexts/PagesContext';
import { playHaptic } from '../services/device/haptics';
import { useAssistantRequest } from './useAssistantRequest';

/**
 * A thread's `messages`, newest first, including the request that the server has not stored yet.
 *
 * @param {{ projectId?: string, pageId?: string }} thread
 */
export function useAssistantChat(thread, queryOptions) {
  const { refreshPage } = usePageStore();
  const query = useAssistantMessages(thread, queryOptions);
  const { request, sendRequest, ...requestControls } = useAssistantRequest();
  const [hasSentRequest, setHasSentRequest] = useState(false);
  const storedMessages = query.data ?? [];
  const isRequestStored = request && storedMessages.some(({ id }) => id === request.id);
  if (isRequestStored && !requestControls.isRunning) {
    requestControls.clearRequest();
  }

  // The cached thread can outlive a page, as when the page is deleted offline.
  const messages = usePageState(({ records }) =>
    (request && !isRequestStored ? [request, ...storedMessages] : storedMessages).filter(
      ({ status, sourcePageIds }) =>
        status === 'failed' || sourcePageIds.every((id) => records[id] && !records[id].isDeleted)
    )
  );

  function showRefinedPage(result) {
    if (result?.refinement) {
      playHaptic('success');
      refreshPage(result.refinement.pageId);
    }
  }

  function sendMessage(message) {
    setHasSentRequest(true);
    sendRequest(message).then(showRefinedPage);
  }

  return {
    ...requestControls,
    query,
    messages,
    hasSentRequest,
    retryRequest: () => sendMessage(request),
    askQuestion: (text) =>
      sendMessage({ path: '/assistant/messages', body: { ...thread, text }, requestText: text }),
    refinePage: ({ label, ...fields }) =>
      sendMessage({
        path: '/assistant/refinements',
        body: { ...fields, thread },
        requestText: label,
      }),
  };
}
