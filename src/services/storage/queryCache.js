import { QueryClient } from '@tanstack/react-query';
import { isAccessError } from '../../utils/errors';
import { CACHE_PREFIX } from './accountStorage';

const QUERY_PREFIX = `${CACHE_PREFIX}query:`;
const MAX_STORED_QUERY_COUNT = 400;
// In UTF-16 units. At three bytes each, this stays under Android's 2 MB limit on a value.
const MAX_STORED_JSON_LENGTH = 600_000;
const MAX_STORED_LIST_PAGE_COUNT = 4;
// Change events invalidate queries, so this only bounds the effect of a missed event.
const STALE_TIME_MS = 30_000;

/** Returns the loaded items of every cached list whose key starts with `queryKey`. */
export function listCachedItems(queryClient, queryKey) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items);
}

function truncateList(data) {
  if (!data?.pageParams) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_STORED_LIST_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_LIST_PAGE_COUNT),
  };
}

async function restoreQueries(queryClient, storage) {
  const records = await storage.readAll(QUERY_PREFIX);
  records.sort((first, second) => second.updatedAt - first.updatedAt);
  for (const { queryKey, data, updatedAt } of records.slice(0, MAX_STORED_QUERY_COUNT)) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  const evictedRecords = records.slice(MAX_STORED_QUERY_COUNT);
  await Promise.all(
    evictedRecords.map(({ queryHash }) => storage.remove(QUERY_PREFIX + queryHash))
  );
  await queryClient.invalidateQueries();
}

async function storeQuery(storage, { queryKey, queryHash, state }) {
  const record = {
    queryKey,
    queryHash,
    data: truncateList(state.data),
    updatedAt: state.dataUpdatedAt,
  };
  if (isAccessError(state.error) || JSON.stringify(record).length > MAX_STORED_JSON_LENGTH) {
    await storage.remove(QUERY_PREFIX + queryHash);
  } else if (!state.error) {
    await storage.write(QUERY_PREFIX + queryHash, record);
  }
}

/**
 * Returns a query client that starts with the results of earlier launches and stores each new
 * one under its own key. A query opts out with `meta: { isTransient: true }`.
 */
export async function createPersistedQueryClient(storage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once, so that the screen can say so instead of waiting.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  await restoreQueries(queryClient, storage);

  const stopPersisting = queryClient.getQueryCache().subscribe(({ type, query, action }) => {
    if (query.meta?.isTransient) {
      return;
    }
    if (type === 'removed') {
      Promise.allSettled([storage.remove(QUERY_PREFIX + query.queryHash)]);
    } else if (['success', 'error'].includes(action?.type)) {
      storeQuery(storage, query).catch(() => {
        // The result stays in memory and is fetched again at the next launch.
      });
    }
  });
  return { queryClient, stopPersisting };
}
