import { useSession, useUpdateSession } from '../../api/sessions';
import SessionForm from '../../components/sessions/SessionForm';
import FormSkeleton from '../../components/ui/FormSkeleton';
import QueryScreen from '../../components/ui/QueryScreen';
import { buildSessionFormValues } from '../../utils/sessionFormValues';

const TITLE = 'Room and time';

export default function RescheduleSessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const sessionQuery = useSession(sessionId);
  const updateSession = useUpdateSession(sessionId);

  async function saveSession(body) {
    await updateSession.mutateAsync(body);
    navigation.popTo('Session', { sessionId }, { merge: true });
  }

  return (
    <QueryScreen query={sessionQuery} title={TITLE} skeleton={<FormSkeleton />}>
      {(session) => (
        <SessionForm
          title={TITLE}
          sessionId={sessionId}
          template={session.template}
          defaultValues={buildSessionFormValues(session, session.template)}
          bookingLabel={session.status === 'booked' ? 'Save changes' : 'Book session'}
          onSubmit={saveSession}
        />
      )}
    </QueryScreen>
  );
}
