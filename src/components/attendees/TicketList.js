import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTickets } from '../../api/tickets';
import { COLORS } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';

/** The attendees of an event whose name contains `searchText`. Other props go to PagedList. */
export default function TicketList({ productId, searchText, emptyAction, ...listProps }) {
  const query = useDebouncedValue(searchText.trim());
  const emptyStateProps =
    query === ''
      ? {
          icon: Users,
          title: 'No attendees yet',
          message: 'Everyone with a ticket shows up here.',
          action: emptyAction,
        }
      : {
          icon: SearchX,
          title: 'Nobody by that name',
          message: 'Tickets are under the name of their buyer.',
        };
  return (
    <PagedList
      query={useTickets(productId, query)}
      emptyState={<EmptyState {...emptyStateProps} tint={COLORS.blue} isCompact={!emptyAction} />}
      {...listProps}
    />
  );
}
