import { usePageStore } from '../contexts/PagesContext';
import { useApiList, useApiMutation, useApiQuery } from './requests';

const MUTATION_OPTIONS = { invalidates: ['assistantMessages'] };

export function useAssistantStatus() {
  return useApiQuery({ queryKey: ['assistantStatus'], path: '/assistant' });
}

/** @param {{ projectId?: string, pageId?: string }} thread */
export function useAssistantMessages(thread, options) {
  return useApiList({
    queryKey: ['assistantMessages', thread],
    path: '/assistant/messages',
    params: { query: thread },
    ...options,
  });
}

export function useClearThread(thread) {
  return useApiMutation(
    (api) => api.delete('/assistant/messages', { params: { query: thread } }),
    MUTATION_OPTIONS
  );
}

export function useUndoRefinement() {
  const pageStore = usePageStore();
  return useApiMutation(async (api, { id, refinement }) => {
    await pageStore.sendPage(refinement.pageId);
    pageStore.receivePage(
      await api.post('/assistant/messages/{id}/undo', { params: { path: { id } } })
    );
  }, MUTATION_OPTIONS);
}
