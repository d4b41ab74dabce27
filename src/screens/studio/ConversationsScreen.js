import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useConversations, useMessageCounts } from '../../api/messages';
import ConversationRow from '../../components/messages/ConversationRow';
import RecipientSheet from '../../components/messages/RecipientSheet';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';
import { AREA_TINTS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';

export default function ConversationsScreen({ navigation, route }) {
  const mailbox = route.params?.segment === 'requests' ? 'requests' : 'inbox';
  const conversationsQuery = useConversations(mailbox);
  const requestCount = useMessageCounts().data?.requestCount;
  const recipientSheet = useSheet();
  const newMessageAction = { label: 'New message', onPress: recipientSheet.open };
  const segments = [
    { value: 'inbox', label: 'Inbox' },
    { value: 'requests', label: requestCount > 0 ? `Requests · ${requestCount}` : 'Requests' },
  ];
  const emptyStates = {
    inbox: {
      title: 'No messages yet',
      message: 'Messages from your followers arrive here.',
      action: newMessageAction,
    },
    requests: {
      title: 'No requests',
      message: 'Messages from people who don’t follow you wait here for your approval.',
    },
  };
  return (
    <Screen
      header={
        <Header title="Messages">
          <IconButton icon={SquarePen} {...newMessageAction} />
        </Header>
      }
      controls={
        <Segments
          options={segments}
          value={mailbox}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      }
    >
      <PagedList
        query={conversationsQuery}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        emptyState={
          <EmptyState icon={MessageCircle} tint={AREA_TINTS.studio} {...emptyStates[mailbox]} />
        }
      />
      <RecipientSheet {...recipientSheet.props} />
    </Screen>
  );
}
