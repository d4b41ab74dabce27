import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useAccount } from '../../contexts/AccountContext';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { formatDay } from '../../utils/dates';
import { listOtherParticipants } from '../../utils/sessionMembers';
import { formatTimeRange } from '../../utils/sessionTimes';
import AvatarStack from '../ui/AvatarStack';
import HeroCard from './HeroCard';

function describeStart({ status, startAt }, currentTime) {
  if (status === 'live') {
    return 'Live now';
  }
  const minuteCount = differenceInMinutes(startAt, currentTime);
  if (minuteCount >= 60) {
    return `Next session · ${formatDay(startAt, currentTime)}`;
  }
  return minuteCount > 0 ? `Next session · in ${minuteCount} min` : 'Next session · now';
}

export default function NextSessionCard({ session }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const currentTime = useCurrentMinute();
  const participants = listOtherParticipants(session, userId);
  return (
    <HeroCard
      overline={describeStart(session, currentTime)}
      title={session.name}
      subtitle={[session.room, formatTimeRange(session)].filter(Boolean).join(' · ')}
      trailing={participants.length > 0 ? <AvatarStack users={participants} /> : null}
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );
}
