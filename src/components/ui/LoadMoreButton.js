import Button from './Button';

/** Pages through a useApiList query where the rows are not in a PagedList, as in a sheet. */
export default function LoadMoreButton({ query }) {
  return query.hasNextPage ? (
    <Button
      label="Show more"
      variant="link"
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  ) : null;
}
