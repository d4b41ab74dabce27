import { useIsFocused } from '@react-navigation/native';
import { usePageStore } from '../contexts/PagesContext';
import { useToast } from '../contexts/ToastContext';
import { useApiList, useApiMutation, useApiQuery, useQueueRequest } from './requests';

/** What a project's items and next step are computed from, besides pages. */
export const PROJECT_STATE_RESOURCES = [
  'sessions',
  'files',
  'products',
  'wallet',
  'posts',
  'reviewLinks',
  'shares',
];
const MUTATION_OPTIONS = { invalidates: ['projects'] };
const ITEM_PATH = '/projects/{id}/items/{type}/{itemId}';

// Every page save invalidates these queries, so they refetch only while their screen is visible.
function useProjectQueryOptions() {
  return { meta: { resources: ['pages', ...PROJECT_STATE_RESOURCES] }, subscribed: useIsFocused() };
}

export function useProjects() {
  return useApiList({ queryKey: ['projects'], path: '/projects', ...useProjectQueryOptions() });
}

export function useProject(id) {
  return useApiQuery({
    queryKey: ['projects', id],
    path: '/projects/{id}',
    params: { path: { id } },
    enabled: Boolean(id),
    ...useProjectQueryOptions(),
  });
}

export function useProjectItems(id) {
  return useApiList({
    queryKey: ['projects', id, 'items'],
    path: '/projects/{id}/items',
    params: { path: { id }, query: { limit: 100 } },
    ...useProjectQueryOptions(),
  });
}

/** Returns a function that resolves once the server has the item: a page may be unsent. */
function useSendItem() {
  const { sendPage } = usePageStore();
  return ({ type, itemId }) => (type === 'page' ? sendPage(itemId) : Promise.resolve());
}

export function useCreateProject() {
  const sendItem = useSendItem();
  return useApiMutation(async (api, { name, items = [] }) => {
    await Promise.all(items.map(sendItem));
    return api.post('/projects', { body: { name, items } });
  }, MUTATION_OPTIONS);
}

export function useRenameProject(id) {
  return useApiMutation(
    (api, name) => api.patch('/projects/{id}', { params: { path: { id } }, body: { name } }),
    MUTATION_OPTIONS
  );
}

// The change event refreshes the lists. Refetching first would show the open screen a 404.
export function useDeleteProject(id) {
  return useApiMutation((api) => api.delete('/projects/{id}', { params: { path: { id } } }));
}

function buildItemParams({ projectId, type, itemId }) {
  return { path: { id: projectId, type, itemId } };
}

/** Takes `{ projectId, type, itemId }`. */
export function useAddProjectItem() {
  const sendItem = useSendItem();
  return useApiMutation(async (api, item) => {
    await sendItem(item);
    await api.put(ITEM_PATH, { params: buildItemParams(item) });
  }, MUTATION_OPTIONS);
}

export function useRemoveProjectItem() {
  return useApiMutation(
    (api, item) => api.delete(ITEM_PATH, { params: buildItemParams(item) }),
    MUTATION_OPTIONS
  );
}

/**
 * For a flow that a project may have opened. Returns a function that queues the addition of what
 * the flow has created, and does nothing without `projectId`.
 */
export function useQueueProjectItem(projectId) {
  const queueRequest = useQueueRequest();
  const { showError } = useToast();
  return (type, itemId) => {
    if (projectId) {
      const params = buildItemParams({ projectId, type, itemId });
      const label = 'an addition to a project';
      queueRequest({ method: 'PUT', path: ITEM_PATH, params, label, ...MUTATION_OPTIONS }).catch(
        showError
      );
    }
  };
}
