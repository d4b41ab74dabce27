import { getAccessibleData } from '../../utils/errors';
import ErrorState from './ErrorState';
import RefreshFailure from './RefreshFailure';
import Skeleton from './Skeleton';

/**
 * Renders a query's loading and error states, and `children(data)` once there is data. Cached
 * data stays visible when a refetch fails, unless access to it was lost.
 */
export default function QueryView({ query, skeleton = <Skeleton />, isCompact, children }) {
  if (getAccessibleData(query) !== undefined) {
    return (
      <>
        <RefreshFailure query={query} />
        {children(query.data)}
      </>
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />
  ) : (
    skeleton
  );
}
