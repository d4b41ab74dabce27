import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import AppText from '../ui/AppText';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

function describeStatus({ status, createdAt }, isOwn) {
  if (status === 'unsent') {
    return 'Waiting to send';
  }
  if (status === 'needsApproval') {
    return isOwn ? 'Waiting for approval' : 'Needs approval';
  }
  return formatTime(createdAt);
}

/** @param {import('react').ReactNode} [props.action] Shown beside the status. */
export default function MessageBubble({ message, isOwn, action, onOpenMenu }) {
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <Touchable
        accessibilityHint="Opens the message’s options"
        onPress={onOpenMenu}
        onLongPress={onOpenMenu}
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
      >
        <AppText>{message.body}</AppText>
      </Touchable>
      <Stack isRow>
        <AppText
          variant="caption"
          color={message.status === 'delivered' ? undefined : COLORS.highlight}
          isTabular
        >
          {describeStatus(message, isOwn)}
        </AppText>
        {action}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 2, marginTop: SPACING.sm },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 11, borderRadius: RADII.card },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: COLORS.primary },
  otherBubble: { borderBottomLeftRadius: 6, backgroundColor: COLORS.surfaceRaised },
});
