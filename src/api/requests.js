import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../contexts/AccountContext';
import { useToast } from '../contexts/ToastContext';

// A query key starts with the name of its resource. The server's change events and the
// `invalidates` lists below use the same names. `meta.resources` adds further names.

/** Options for a query that follows a search field: not stored, and no flicker between results. */
export const SEARCH_QUERY_OPTIONS = {
  meta: { isTransient: true },
  gcTime: 0,
  placeholderData: keepPreviousData,
};

const BINARY_REQUEST_TIMEOUT_MS = 60_000;

/** Returns the request options that send `bytes` as the body. */
export function buildBinaryOptions(bytes) {
  return {
    headers: { 'Content-Type': 'application/octet-stream' },
    body: bytes,
    bodySerializer: () => bytes,
    timeoutMs: BINARY_REQUEST_TIMEOUT_MS,
  };
}

export function useApiQuery({ path, params, ...options }) {
  const { api } = useAccount();
  return useQuery({ ...options, queryFn: () => api.get(path, { params }) });
}

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** Reads a cursor-paginated list. `data` is the array of all items loaded so far. */
export function useApiList({ path, params, ...options }) {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) =>
      api.get(path, { params: { ...params, query: { ...params?.query, cursor: pageParam } } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
  });
}

/**
 * A write that needs a connection. `mutate` shows a failure in a toast; `mutateAsync` rejects
 * instead, for forms that show it beside the field. Both finish after `invalidates` is refetched.
 *
 * @param {(api: object, variables: any) => Promise<any>} sendRequest
 */
export function useApiMutation(sendRequest, { invalidates = [] } = {}) {
  const { api, invalidateResources } = useAccount();
  const { showError } = useToast();
  const mutation = useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: () => invalidateResources(invalidates),
  });
  const { mutateAsync } = mutation;
  const mutate = useCallback(
    (variables, { onSuccess, onError = showError } = {}) => {
      mutateAsync(variables).then(onSuccess, onError);
    },
    [mutateAsync, showError]
  );
  return { ...mutation, mutate };
}

/**
 * Returns a function that queues a write, which is sent when there is a connection. The request
 * must be idempotent, usually through an id that the app generates. `key`, `label` and `userText`
 * are described at QueueEntry.
 *
 * @returns {(request: { method: string, path: string, params?: object, body?: object,
 *   invalidates?: string[], key?: string, label: string, userText?: string }) => Promise<void>}
 */
export function useQueueRequest() {
  const { mutationQueue } = useAccount();
  return useCallback(
    ({ key, label, userText, ...payload }) =>
      mutationQueue.addEntry({ type: 'request', key, label, userText, payload }),
    [mutationQueue]
  );
}

/** Returns the `{ params, body }` of each unsent request to an operation, to show it at once. */
export function useQueuedRequests(method, path) {
  const { mutationQueue } = useAccount();
  const selectRequests = useShallow(({ entries }) =>
    entries
      .filter(
        ({ payload, problem }) => !problem && payload.method === method && payload.path === path
      )
      .map((entry) => entry.payload)
  );
  return useStore(mutationQueue.store, selectRequests);
}
