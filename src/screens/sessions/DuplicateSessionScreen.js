import { useSession } from '../../api/sessions';
import NewSessionForm from '../../components/sessions/NewSessionForm';
import FormSkeleton from '../../components/ui/FormSkeleton';
import QueryScreen from '../../components/ui/QueryScreen';
import { buildSessionFormValues } from '../../utils/sessionFormValues';
import { convertToInvitee, listActiveMembers } from '../../utils/sessionMembers';

const TITLE = 'Duplicate session';

function buildCopyValues(session) {
  return {
    ...buildSessionFormValues(session, session.template),
    range: null,
    invitees: listActiveMembers(session).map((member) => ({
      ...convertToInvitee(member),
      user: member.user,
    })),
  };
}

export default function DuplicateSessionScreen({ route }) {
  const sessionQuery = useSession(route.params.sessionId);
  return (
    <QueryScreen query={sessionQuery} title={TITLE} skeleton={<FormSkeleton />}>
      {(session) => (
        <NewSessionForm
          title={TITLE}
          template={session.template}
          sourceSessionId={session.id}
          defaultValues={buildCopyValues(session)}
        />
      )}
    </QueryScreen>
  );
}
