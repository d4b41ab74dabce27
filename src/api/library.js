import { useAccount } from '../contexts/AccountContext';
import { listCachedItems } from '../services/storage/queryCache';
import { useApiList, useApiQuery } from './requests';

const LIST_QUERY_KEY = ['library', 'list'];

export function useLibraryItems({ enabled = true } = {}) {
  return useApiList({ queryKey: LIST_QUERY_KEY, path: '/library', enabled });
}

/** Starts from the cached list, so a ticket that was never opened still shows offline. */
export function useLibraryItem(id) {
  const { queryClient } = useAccount();
  return useApiQuery({
    queryKey: ['library', id],
    path: '/library/{id}',
    params: { path: { id } },
    initialData: () =>
      listCachedItems(queryClient, LIST_QUERY_KEY).find((item) => item.productId === id),
    initialDataUpdatedAt: 0,
  });
}
