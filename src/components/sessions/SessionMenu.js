import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Copy from 'lucide-react-native/icons/copy';
import LogOut from 'lucide-react-native/icons/log-out';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useExtendSession, useUpdateSession } from '../../api/sessions';
import { useSheet } from '../../hooks/useSheet';
import { formatMinutes } from '../../utils/sessionTimes';
import AddToProjectSheet, { ADD_TO_PROJECT_ITEM } from '../projects/AddToProjectSheet';
import MenuSheet from '../ui/MenuSheet';
import PromptSheet from '../ui/PromptSheet';

const EXTENSION_MINUTE_OPTIONS = [5, 15, 30, 60, 120];
const CANCEL_ITEM = { label: 'Cancel session', icon: Ban, actionName: 'cancel' };
const DELETE_ITEM = { label: 'Delete session', icon: Trash, actionName: 'delete' };
const LEAVE_ITEM = { label: 'Leave session', icon: LogOut, actionName: 'leave' };
const DESTRUCTIVE_ITEMS_BY_STATUS = {
  draft: [CANCEL_ITEM, DELETE_ITEM],
  booked: [CANCEL_ITEM],
  live: [],
  done: [DELETE_ITEM],
  cancelled: [DELETE_ITEM],
};

export default function SessionMenu({ session, onConfirmAction, ...sheetProps }) {
  const navigation = useNavigation();
  const updateSession = useUpdateSession(session.id);
  const extendSession = useExtendSession(session.id);
  const renameSheet = useSheet();
  const projectSheet = useSheet();
  const extensionMenu = useSheet();
  const isOwner = session.permission === 'owner';
  const destructiveItems = isOwner ? DESTRUCTIVE_ITEMS_BY_STATUS[session.status] : [LEAVE_ITEM];

  const items = [
    {
      label: 'Open the plan as a page',
      description: 'With comments, history and export',
      icon: Maximize2,
      onPress: () => navigation.navigate('Page', { pageId: session.planPageId }),
    },
    isOwner &&
      session.status === 'live' && {
        label: 'Extend',
        icon: ClockPlus,
        requiresConnection: true,
        onPress: extensionMenu.open,
      },
    isOwner && {
      label: 'Rename',
      icon: PenLine,
      requiresConnection: true,
      onPress: renameSheet.open,
    },
    isOwner && {
      label: 'Duplicate',
      description: 'Same plan and people, another day',
      icon: Copy,
      onPress: () => navigation.navigate('DuplicateSession', { sessionId: session.id }),
    },
    isOwner && {
      label: 'Sell as a service',
      description: 'A public page where clients pay you',
      icon: Banknote,
      // The session's own name may name a client.
      onPress: () =>
        navigation.navigate('NewLaunch', { type: 'service', title: session.template.name }),
    },
    { ...ADD_TO_PROJECT_ITEM, onPress: projectSheet.open },
    ...destructiveItems.map((item) => ({
      ...item,
      isDestructive: true,
      requiresConnection: true,
      onPress: () => onConfirmAction(item.actionName),
    })),
  ];

  return (
    <>
      <MenuSheet {...sheetProps} title={session.name} items={items} />
      <MenuSheet
        {...extensionMenu.props}
        title="Extend by"
        items={EXTENSION_MINUTE_OPTIONS.map((minutes) => ({
          label: formatMinutes(minutes),
          icon: ClockPlus,
          onPress: () => extendSession.mutate({ minutes }),
        }))}
      />
      <AddToProjectSheet
        {...projectSheet.props}
        type="session"
        itemId={session.id}
        itemName={session.name}
      />
      <PromptSheet
        {...renameSheet.props}
        title="Rename"
        label="Session name"
        initialValue={session.name}
        onSubmit={(name) => updateSession.mutateAsync({ name })}
      />
    </>
  );
}
