import { useIsFocused } from '@react-navigation/native';
import { SEARCH_QUERY_OPTIONS, useApiList, useApiQuery } from './requests';

const SEARCHED_RESOURCES = ['pages', 'projects', 'files', 'sessions', 'products'];

// Results follow changes, but not while one of them is being edited on the screen above.
function useSearchOptions(query) {
  return {
    ...SEARCH_QUERY_OPTIONS,
    queryKey: ['search', query],
    meta: { ...SEARCH_QUERY_OPTIONS.meta, resources: SEARCHED_RESOURCES },
    path: '/search',
    params: { query },
    enabled: useIsFocused(),
  };
}

/** The first few results of each type, with the `truncatedTypes` that have more. */
export function useSearchOverview(query) {
  return useApiQuery(useSearchOptions({ query }));
}

/** @param {{ query: string, type: string, isOwnLaunchesOnly?: boolean }} search */
export function useSearchResults(search) {
  return useApiList(useSearchOptions(search));
}
