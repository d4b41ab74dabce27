import { useNavigation } from '@react-navigation/native';
import { useSessions } from '../../api/sessions';
import { AREAS } from '../../constants/areas';
import { formatAgendaDay } from '../../utils/calendarEntries';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SessionRow from './SessionRow';

const EMPTY_STATES = {
  upcoming: {
    title: 'No sessions coming up',
    message: 'Start from a template, then add a room, a time and your people.',
  },
  past: {
    title: 'No past sessions',
    message: 'Finished sessions stay here with their plans and takes.',
  },
};

/** @param {keyof typeof EMPTY_STATES} props.scope */
export default function SessionList({ scope }) {
  const navigation = useNavigation();
  const sessionsQuery = useSessions(scope);
  return (
    <PagedList
      query={sessionsQuery}
      getSectionTitle={({ startAt }) => (startAt ? formatAgendaDay(startAt) : 'No date')}
      renderItem={(session) => <SessionRow session={session} />}
      emptyState={
        <EmptyState
          {...AREAS.Sessions}
          {...EMPTY_STATES[scope]}
          action={{ label: 'Book a session', onPress: () => navigation.navigate('NewSession') }}
        />
      }
    />
  );
}
