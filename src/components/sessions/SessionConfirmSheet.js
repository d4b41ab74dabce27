import { useNavigation } from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import { isPast } from 'date-fns/isPast';
import {
  useCancelSession,
  useDeleteSession,
  useEndSession,
  useRespondToSession,
  useStartSession,
} from '../../api/sessions';
import { formatDayAndTime } from '../../utils/dates';
import ConfirmSheet from '../ui/ConfirmSheet';

const CONFIRMATIONS = {
  start: {
    title: 'Start the clock?',
    message: 'Everyone in the session sees the same countdown.',
    confirmLabel: 'Start now',
    cancelLabel: 'Not yet',
    isDestructive: false,
  },
  end: {
    title: 'End the session?',
    message: 'The clock stops for everyone and the room is free again. The plan and files stay.',
    confirmLabel: 'End now',
    cancelLabel: 'Keep going',
  },
  cancel: {
    title: 'Cancel the session?',
    message:
      'The time is released and everyone you invited gets an email. The plan and files stay.',
    confirmLabel: 'Cancel session',
    cancelLabel: 'Keep it',
  },
  delete: {
    title: 'Delete the session?',
    message:
      'Its plan and the plan’s history are deleted for everyone. Takes stay in the drive of whoever recorded them.',
    confirmLabel: 'Delete session',
  },
  decline: {
    title: 'Decline the invitation?',
    message: 'You won’t see this session again unless you’re invited back.',
    confirmLabel: 'Decline invitation',
  },
  leave: {
    title: 'Leave the session?',
    message:
      'You lose its plan and other people’s files. Your own takes stay in your drive and in the session.',
    confirmLabel: 'Leave session',
  },
};

function describeAction(actionName, { startAt, endAt } = {}) {
  const movesBooking = actionName === 'start' && startAt && (isFuture(startAt) || isPast(endAt));
  return {
    ...CONFIRMATIONS[actionName],
    ...(movesBooking && {
      message: `This moves the booking (${formatDayAndTime(startAt)}) to now and tells everyone you invited. It keeps its length.`,
    }),
  };
}

/** @param {keyof typeof CONFIRMATIONS} [props.actionName] */
export default function SessionConfirmSheet({ session, actionName, ...sheetProps }) {
  const navigation = useNavigation();
  const sessionId = session?.id;
  const startSession = useStartSession(sessionId);
  const endSession = useEndSession(sessionId);
  const cancelSession = useCancelSession(sessionId);
  const deleteSession = useDeleteSession(sessionId);
  const respondToSession = useRespondToSession(sessionId);

  const closeScreen = () => navigation.goBack();
  const leaveSession = () => respondToSession.mutateAsync({ status: 'declined' }).then(closeScreen);
  const actions = {
    start: () => startSession.mutateAsync(),
    end: () => endSession.mutateAsync(),
    cancel: () => cancelSession.mutateAsync(),
    delete: () => deleteSession.mutateAsync().then(closeScreen),
    decline: leaveSession,
    leave: leaveSession,
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      {...describeAction(actionName, session)}
      onConfirm={actions[actionName]}
    />
  );
}
