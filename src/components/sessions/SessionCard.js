import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Play from 'lucide-react-native/icons/play';
import { useRespondToSession } from '../../api/sessions';
import { SESSION_STATUSES } from '../../constants/sessions';
import { COLORS } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { formatAgendaDay } from '../../utils/calendarEntries';
import { listOtherParticipants } from '../../utils/sessionMembers';
import { formatMinutes, formatTimeRange, getRangeMinutes } from '../../utils/sessionTimes';
import AppText from '../ui/AppText';
import AvatarStack from '../ui/AvatarStack';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';
import StatCard from '../ui/StatCard';
import LiveClock from './LiveClock';

const ACTION_PROPS = { isCompact: true, isFlexible: true, requiresConnection: true };
const SCHEDULE_LABELS = { draft: 'Pick a time', booked: 'Reschedule', cancelled: 'Book again' };

function ScheduleSummary({ session }) {
  const { startAt, template } = session;
  return (
    <Stack gap="none">
      <AppText variant="heading">{startAt ? formatAgendaDay(startAt) : 'No date yet'}</AppText>
      <AppText color={COLORS.textMuted}>
        {startAt
          ? `${formatTimeRange(session)} · ${formatMinutes(getRangeMinutes(session))}`
          : `Usually takes ${formatMinutes(template.durationMinutes)}`}
      </AppText>
    </Stack>
  );
}

function OwnerActions({ session, onStart }) {
  const navigation = useNavigation();
  return (
    <Stack isRow gap="sm">
      <Button
        {...ACTION_PROPS}
        variant="secondary"
        label={SCHEDULE_LABELS[session.status]}
        onPress={() => navigation.navigate('RescheduleSession', { sessionId: session.id })}
      />
      {session.status === 'cancelled' ? null : (
        <Button
          {...ACTION_PROPS}
          icon={Play}
          label="Start"
          accessibilityLabel="Start session"
          onPress={onStart}
        />
      )}
    </Stack>
  );
}

function Invitation({ session, role, onDecline }) {
  const respondToSession = useRespondToSession(session.id);
  return (
    <Card tint={COLORS.highlight}>
      <AppText variant="bodyStrong">
        {session.owner.displayName} invited you as {role}
      </AppText>
      <Stack isRow gap="sm">
        <Button {...ACTION_PROPS} variant="secondary" label="Decline" onPress={onDecline} />
        <Button
          {...ACTION_PROPS}
          label="Accept"
          isLoading={respondToSession.isPending}
          onPress={() => respondToSession.mutate({ status: 'accepted' })}
        />
      </Stack>
    </Card>
  );
}

function ClockStatistics({ session: { startedAt, endedAt, endAt } }) {
  const clockMinutes = getRangeMinutes({ startAt: startedAt, endAt: endedAt });
  const overtimeMinutes = Math.max(differenceInMinutes(endedAt, endAt), 0);
  return (
    <Stack isRow>
      <StatCard value={formatMinutes(clockMinutes)} label="On the clock" color={COLORS.blue} />
      <StatCard
        value={formatMinutes(overtimeMinutes)}
        label="Overtime"
        color={overtimeMinutes > 0 ? COLORS.danger : COLORS.success}
      />
    </Stack>
  );
}

/**
 * The top of the session screen: its status, its time or clock, and what the user can do next.
 *
 * @param {(actionName: string) => void} props.onConfirmAction Opens SessionConfirmSheet.
 */
export default function SessionCard({ session, onConfirmAction }) {
  const { userId } = useAccount();
  const { status, room } = session;
  const statusChip = SESSION_STATUSES[status];
  const otherUsers = listOtherParticipants(session, userId);
  const membership = session.members.find((member) => member.userId === userId);
  const needsAnswer = membership?.status === 'invited' && !['done', 'cancelled'].includes(status);

  return (
    <>
      <Card tint={COLORS.blue}>
        <Stack isRow>
          <Stack isFlexible>
            <Chip
              {...statusChip}
              label={room ? `${statusChip.label} · ${room}` : statusChip.label}
            />
          </Stack>
          {otherUsers.length > 0 ? <AvatarStack users={otherUsers} /> : null}
        </Stack>
        {status === 'live' ? (
          <LiveClock session={session} onEnd={() => onConfirmAction('end')} />
        ) : (
          <ScheduleSummary session={session} />
        )}
        {session.permission === 'owner' && status in SCHEDULE_LABELS ? (
          <OwnerActions session={session} onStart={() => onConfirmAction('start')} />
        ) : null}
      </Card>
      {needsAnswer ? (
        <Invitation
          session={session}
          role={membership.role}
          onDecline={() => onConfirmAction('decline')}
        />
      ) : null}
      {status === 'done' ? <ClockStatistics session={session} /> : null}
    </>
  );
}
