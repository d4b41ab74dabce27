import { useSearchResults } from '../../api/search';
import PagedList from '../ui/PagedList';
import NoResults from './NoResults';

/** All results of one type. Other props go to PagedList. */
export default function SearchResultList({ search, ...listProps }) {
  return (
    <PagedList
      query={useSearchResults(search)}
      emptyState={<NoResults query={search.query} />}
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
