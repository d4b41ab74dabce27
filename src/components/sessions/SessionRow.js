import { useNavigation } from '@react-navigation/native';
import { getCategoryStyle, MEMBER_STATUSES, SESSION_STATUSES } from '../../constants/sessions';
import { useAccount } from '../../contexts/AccountContext';
import { listOtherParticipants } from '../../utils/sessionMembers';
import { formatTimeRange } from '../../utils/sessionTimes';
import AvatarStack from '../ui/AvatarStack';
import Chip from '../ui/Chip';
import Row from '../ui/Row';

function SessionBadge({ session }) {
  const { userId } = useAccount();
  if (['live', 'cancelled'].includes(session.status)) {
    return <Chip {...SESSION_STATUSES[session.status]} />;
  }
  if (session.memberStatus === 'invited' && session.status !== 'done') {
    return <Chip {...MEMBER_STATUSES.invited} />;
  }
  const users = listOtherParticipants(session, userId);
  return users.length > 0 ? <AvatarStack users={users} /> : null;
}

export default function SessionRow({ session }) {
  const navigation = useNavigation();
  const details = [
    session.startAt ? formatTimeRange(session) : session.template.name,
    session.room,
  ];
  return (
    <Row
      {...getCategoryStyle(session.template.category)}
      title={session.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<SessionBadge session={session} />}
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );
}
