import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from '../ui/EmptyState';

export default function NoResults({ query }) {
  return query ? (
    <EmptyState
      isCompact
      icon={SearchX}
      title="No matches"
      message="Try fewer words, or part of one."
    />
  ) : (
    <EmptyState
      isCompact
      icon={Search}
      title="Find anything"
      message="A line from a page, a file, a session, a launch or a person."
    />
  );
}
