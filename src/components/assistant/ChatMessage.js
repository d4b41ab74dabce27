import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { getErrorMessage } from '../../utils/errors';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import RefinementCard from './RefinementCard';
import ReplyCard from './ReplyCard';

function Outcome({ message, onRetry, onOpenPage }) {
  if (message.status === 'failed') {
    return (
      <Card tint={COLORS.danger}>
        <AppText role="alert">{getErrorMessage(message.error)}</AppText>
        <Button
          icon={RotateCw}
          label="Try again"
          variant="secondary"
          isCompact
          requiresConnection
          onPress={onRetry}
        />
      </Card>
    );
  }
  return message.refinement ? (
    <RefinementCard message={message} />
  ) : (
    <ReplyCard message={message} onOpenPage={onOpenPage} />
  );
}

export default function ChatMessage({ message, ...outcomeProps }) {
  return (
    <Stack style={styles.message}>
      <View style={styles.request}>
        <AppText selectable>{message.requestText}</AppText>
      </View>
      <Outcome message={message} {...outcomeProps} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: SPACING.md },
  request: {
    maxWidth: '84%',
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderBottomRightRadius: RADII.sm,
    backgroundColor: COLORS.primary,
  },
});
