import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { formatRelativeTime } from '../../utils/dates';
import PersonRow from '../people/PersonRow';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';

function describeLastMessage({ user, lastMessage }) {
  if (!lastMessage) {
    return 'No messages yet';
  }
  if (lastMessage.fromId === user.id) {
    return lastMessage.body;
  }
  return lastMessage.status === 'needsApproval'
    ? 'Waiting for approval'
    : `You: ${lastMessage.body}`;
}

export default function ConversationRow({ conversation }) {
  const navigation = useNavigation();
  const { user, unreadCount, updatedAt } = conversation;
  return (
    <PersonRow
      user={user}
      subtitle={describeLastMessage(conversation)}
      trailing={
        <Stack gap="xs" style={styles.status}>
          <AppText variant="caption">{formatRelativeTime(updatedAt)}</AppText>
          {unreadCount > 0 ? (
            <Chip label={`${unreadCount} new`} tint={COLORS.accent} style={styles.count} />
          ) : null}
        </Stack>
      }
      onPress={() => navigation.navigate('Conversation', { userId: user.id })}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end' },
  count: { alignSelf: 'flex-end' },
});
