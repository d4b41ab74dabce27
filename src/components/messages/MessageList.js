import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMessages } from '../../api/messages';
import { AREA_TINTS, SPACING } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useSheet } from '../../hooks/useSheet';
import { formatDay } from '../../utils/dates';
import { getFirstName } from '../../utils/text';
import ReportSheet from '../circle/ReportSheet';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import LoadMoreButton from '../ui/LoadMoreButton';
import MenuSheet from '../ui/MenuSheet';
import QueryView from '../ui/QueryView';
import RefreshFailure from '../ui/RefreshFailure';
import ScrollContent from '../ui/ScrollContent';
import ApproveButton from './ApproveButton';
import MessageBubble from './MessageBubble';

// An unsent message has no createdAt.
const formatMessageDay = (message) => formatDay(message.createdAt ?? new Date());

function EmptyConversation({ conversation: { user, hasDirectDelivery, canSend } }) {
  const approvalNote = `${getFirstName(user)} has to approve your messages, unless you follow them.`;
  return (
    <EmptyState
      icon={MessageCircle}
      tint={AREA_TINTS.studio}
      title="No messages yet"
      message={canSend && !hasDirectDelivery ? approvalNote : null}
    />
  );
}

/** A conversation's messages, newest at the bottom. It fills a Screen. */
export default function MessageList({ conversation }) {
  const { user, mailbox, canSend } = conversation;
  const { query, messages } = useMessages(user.id);
  const copyText = useCopyText();
  const menu = useSheet();
  const reportSheet = useSheet();
  // A request has its Approve button in the footer instead.
  const approvableMessage =
    mailbox !== 'requests' &&
    canSend &&
    messages.find(({ fromId, status }) => fromId === user.id && status === 'needsApproval');

  function renderMessage({ item: message, index }) {
    const day = formatMessageDay(message);
    const isFirstOfDay = !messages[index + 1] || formatMessageDay(messages[index + 1]) !== day;
    return (
      <View>
        {isFirstOfDay ? (
          <AppText variant="overline" isCentered style={styles.day}>
            {day}
          </AppText>
        ) : null}
        <MessageBubble
          message={message}
          isOwn={message.toId === user.id}
          action={
            message === approvableMessage ? <ApproveButton user={user} variant="link" /> : null
          }
          onOpenMenu={() => menu.openWith(message)}
        />
      </View>
    );
  }

  if (messages.length === 0) {
    return (
      <ScrollContent>
        <QueryView query={query}>
          {() => <EmptyConversation conversation={conversation} />}
        </QueryView>
      </ScrollContent>
    );
  }
  return (
    <>
      <RefreshFailure query={query} style={styles.failure} />
      <FlatList
        inverted
        data={messages}
        renderItem={renderMessage}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        ListFooterComponent={<LoadMoreButton query={query} />}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <MenuSheet
        {...menu.props}
        title="Message"
        items={[
          { icon: Copy, label: 'Copy text', onPress: () => copyText(menu.value.body) },
          menu.value?.fromId === user.id && {
            icon: Flag,
            label: 'Report message',
            isDestructive: true,
            requiresConnection: true,
            onPress: reportSheet.open,
          },
        ]}
      />
      <ReportSheet {...reportSheet.props} subjectType="message" subjectId={menu.value?.id} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
  day: { marginTop: SPACING.lg },
  failure: { marginHorizontal: SPACING.gutter },
});
