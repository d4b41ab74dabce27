import ErrorState from '../ui/ErrorState';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import Skeleton from '../ui/Skeleton';

/** The screen of a launch form while the `query` that it needs has no data. */
export default function FormPlaceholder({ header, query }) {
  return (
    <Screen header={header}>
      <ScrollContent>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton cardHeights={[72, 72, 72, 72]} rowCount={0} />
        )}
      </ScrollContent>
    </Screen>
  );
}
