import { useQuery } from '@tanstack/react-query';
import { usePageRecord, usePageState, usePageStore } from '../contexts/PagesContext';
import { listPageSummaries } from '../services/pages/pageSearch';
import { useApiList, useApiMutation, useApiQuery } from './requests';

/** Returns the `pages` on the device, newest first, and the `query` that refreshes them. */
export function usePageList() {
  const { refreshPageList } = usePageStore();
  const query = useQuery({
    queryKey: ['pageList'],
    queryFn: () => refreshPageList().then(() => true),
  });
  // The query's result is restored from an earlier launch before the pages are.
  const isLoaded = usePageState((state) => state.isLoaded);
  return {
    query: isLoaded ? query : { isPending: true, refetch: query.refetch },
    pages: usePageState(listPageSummaries),
  };
}

/** False for a new page until its first save is acknowledged. */
export function useIsPageOnServer(pageId) {
  return usePageRecord(pageId, ({ content, baseVersion }) => !content || baseVersion > 0) ?? true;
}

export function usePageReaders(pageId) {
  return useApiList({
    queryKey: ['shares', 'pageReaders', pageId],
    meta: { resources: ['sessions'] },
    path: '/pages/{id}/readers',
    params: { path: { id: pageId }, query: { limit: 100 } },
    enabled: useIsPageOnServer(pageId),
  });
}

/** A request for which the server first needs the page's unsent edits. */
export function usePageMutation(sendRequest, options) {
  const pageStore = usePageStore();
  return useApiMutation(async (api, { pageId, ...body }) => {
    await pageStore.sendPage(pageId);
    return sendRequest(api, { params: { path: { id: pageId } }, body });
  }, options);
}

export function useSetPageHidden() {
  const pageStore = usePageStore();
  return usePageMutation(async (api, request) => {
    await api.patch('/pages/{id}', request);
    await pageStore.refreshPage(request.params.path.id);
  });
}

export function useLeavePage() {
  const pageStore = usePageStore();
  return usePageMutation(async (api, { params }) => {
    await api.post('/pages/{id}/leave', { params });
    await pageStore.refreshPage(params.path.id);
  });
}

/** Takes `{ pageId, version }`, and for an undo also the `baseVersion` being undone. */
export function useRestoreVersion() {
  const pageStore = usePageStore();
  return usePageMutation(async (api, request) => {
    const page = await api.post('/pages/{id}/restore', request);
    pageStore.receivePage(page);
    return page;
  });
}

export function useVersionGroups(pageId) {
  return useApiList({
    queryKey: ['pages', pageId, 'versionGroups'],
    path: '/pages/{id}/version-groups',
    params: { path: { id: pageId } },
  });
}

export function useVersions(pageId, range) {
  return useApiList({
    queryKey: ['pageVersions', pageId, range],
    path: '/pages/{id}/versions',
    params: { path: { id: pageId }, query: range },
  });
}

export function useVersion({ pageId, version, compareTo }) {
  return useApiQuery({
    queryKey: ['pageVersions', pageId, version, compareTo],
    path: '/pages/{id}/versions/{version}',
    params: { path: { id: pageId, version }, query: { compareTo } },
  });
}
