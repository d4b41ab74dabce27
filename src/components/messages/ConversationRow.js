import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { formatRelativeTime } from '../../utils/dates';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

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
  const isUnread = unreadCount > 0;
  return (
    <Touchable
      onPress={() => navigation.navigate('Conversation', { userId: user.id })}
      style={styles.row}
    >
      <Avatar user={user} size={44} />
      <Stack gap="none" isFlexible>
        <Stack isRow gap="sm">
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {user.displayName}
          </AppText>
          <AppText variant="caption">{formatRelativeTime(updatedAt)}</AppText>
        </Stack>
        <Stack isRow gap="sm">
          <AppText
            variant="caption"
            color={isUnread ? COLORS.text : undefined}
            numberOfLines={2}
            style={styles.text}
          >
            {describeLastMessage(conversation)}
          </AppText>
          {isUnread ? (
            <Chip label={`${unreadCount} new`} tint={COLORS.accent} style={styles.count} />
          ) : null}
        </Stack>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, minWidth: 0 },
  count: { flexShrink: 0, alignSelf: 'center' },
});
