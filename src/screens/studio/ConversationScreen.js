import { useIsFocused, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Store from 'lucide-react-native/icons/store';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConversation, useMarkConversationRead } from '../../api/messages';
import PersonMenu from '../../components/circle/PersonMenu';
import ConversationFooter from '../../components/messages/ConversationFooter';
import MessageList from '../../components/messages/MessageList';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import { useSheet } from '../../hooks/useSheet';

function LoadedConversation({ conversation, fetchTime }) {
  const { user, relationship, unreadCount } = conversation;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { mutateAsync: markRead } = useMarkConversationRead(user.id);
  const menu = useSheet();

  // fetchTime is a dependency because a new message can leave unreadCount as it was.
  useEffect(() => {
    // Messages still arrive behind a locked screen. Returning to the app fetches them again.
    if (isFocused && unreadCount > 0 && AppState.currentState !== 'background') {
      markRead().catch(() => {
        // The count stays above zero, so the next fetch repeats the request.
      });
    }
  }, [isFocused, unreadCount, fetchTime, markRead]);

  return (
    <Screen
      header={
        <Header
          title={user.displayName}
          subtitle={`@${user.handle}${relationship.isFollower ? ' · follows you' : ''}`}
        >
          <IconButton
            icon={Ellipsis}
            label="Conversation options"
            isDisabled={conversation.isPlaceholder}
            onPress={menu.open}
          />
        </Header>
      }
      footer={<ConversationFooter conversation={conversation} />}
    >
      <MessageList conversation={conversation} />
      <PersonMenu
        {...menu.props}
        user={user}
        relationship={relationship}
        items={[
          {
            icon: Store,
            label: 'View studio',
            onPress: () => navigation.push('Studio', { handle: user.handle }),
          },
        ]}
      />
    </Screen>
  );
}

/** Stands in until the conversation has loaded, which a first message offline cannot wait for. */
function buildPlaceholder({ userId, handle, displayName }) {
  return handle && displayName
    ? {
        user: { id: userId, handle, displayName },
        relationship: {},
        canSend: true,
        hasDirectDelivery: true,
        isPlaceholder: true,
      }
    : undefined;
}

export default function ConversationScreen({ route }) {
  const { userId } = route.params;
  const { data, error, refetch, dataUpdatedAt } = useConversation(userId);
  const query = { data: data ?? buildPlaceholder(route.params), error, refetch };
  return (
    <QueryScreen query={query} title="Messages">
      {(conversation) => (
        <LoadedConversation key={userId} conversation={conversation} fetchTime={dataUpdatedAt} />
      )}
    </QueryScreen>
  );
}
