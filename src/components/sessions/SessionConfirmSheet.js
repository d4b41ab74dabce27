import { useNavigation } from '@react-navigation/native';
import {
  useCancelSession,
  useDeleteSession,
  useEndSession,
  useRespondToSession,
  useStartSession,
} from '../../api/sessions';
import ConfirmSheet from '../ui/ConfirmSheet';

const CONFIRMATIONS = {
  start: {
    title: 'Start the clock?',
    message:
      'Everyone sees the same countdown. Outside the booked time, the booking moves to now and keeps its length.',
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

/** @param {keyof typeof CONFIRMATIONS} [props.actionName] */
export default function SessionConfirmSheet({ sessionId, actionName, ...sheetProps }) {
  const navigation = useNavigation();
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
    <ConfirmSheet {...sheetProps} {...CONFIRMATIONS[actionName]} onConfirm={actions[actionName]} />
  );
}
