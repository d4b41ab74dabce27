import { useEffect } from 'react';
import { useApiList } from './requests';

/** A useApiList that loads every page, for a view such as a calendar that has no end to scroll to. */
export function useCompleteList(options) {
  const query = useApiList(options);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (data && hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}
