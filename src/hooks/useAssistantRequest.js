import { useRef, useState } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { usePageStore } from '../contexts/PagesContext';
import { streamAssistantRequest } from '../services/http/streamAssistantRequest';

const INITIAL_FIELDS = { status: 'running', replyText: '', pages: [], sourcePageIds: [] };

/**
 * Runs one streamed request at a time. `request` is null or the latest one: what was passed to
 * `sendRequest`, the AssistantMessage fields received so far, and a `status` of running, done,
 * stopped or failed (with `error`).
 */
export function useAssistantRequest() {
  const { api, invalidateResources } = useAccount();
  const pageStore = usePageStore();
  const [request, setRequest] = useState(null);
  const abortControllerRef = useRef(null);

  /** Resolves to the result, or to undefined when the request does not finish. */
  async function sendRequest({ path, body, requestText }) {
    if (abortControllerRef.current) {
      return undefined;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    abortControllerRef.current = abortController;
    setRequest({ ...INITIAL_FIELDS, path, body, requestText });
    let replyText = '';

    function updateRequest(changes) {
      if (!signal.aborted) {
        setRequest((current) => ({ ...current, ...changes }));
      }
    }

    function appendText(text) {
      replyText += text;
      updateRequest({ replyText });
    }

    try {
      // The prompt is built on the server, which must first have this device's edits and deletions.
      await (body.pageId ? pageStore.sendPage(body.pageId) : pageStore.sendAllPages());
      const result = await streamAssistantRequest(api, {
        path,
        body,
        signal,
        onStart: updateRequest,
        onText: appendText,
      });
      updateRequest({ ...result, status: 'done' });
      return result;
    } catch (error) {
      updateRequest({ status: 'failed', error });
      return undefined;
    } finally {
      if (abortControllerRef.current === abortController) {
        abortControllerRef.current = null;
      }
      invalidateResources(['assistantMessages', 'me']);
    }
  }

  function stopRequest() {
    abortControllerRef.current?.abort();
    abortControllerRef.current = null;
    setRequest((current) =>
      current?.status === 'running' ? { ...current, status: 'stopped' } : current
    );
  }

  return {
    request,
    isRunning: request?.status === 'running',
    sendRequest,
    stopRequest,
    clearRequest: () => setRequest(null),
  };
}
