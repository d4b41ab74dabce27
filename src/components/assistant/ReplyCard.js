import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { getPageTitle } from '../../utils/pages/pageLabels';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';

function describeReply({ status, replyText, isComplete, modelName }) {
  if (status === 'running') {
    return 'Working on it…';
  }
  return [!isComplete && 'Stopped', replyText && '1 credit', modelName].filter(Boolean).join(' · ');
}

/** A reply that is streaming, stopped or stored, with the pages that it is drawn from. */
export default function ReplyCard({ message, onOpenPage }) {
  const { status, replyText, pages } = message;
  const copyText = useCopyText();
  const isRunning = status === 'running';
  return (
    <Card>
      {replyText ? <AppText selectable>{replyText}</AppText> : null}
      {pages.length > 0 ? (
        <Stack isRow isWrapping gap="sm">
          {pages.map((page) => (
            <Chip
              key={page.id}
              icon={FileText}
              label={getPageTitle(page)}
              tint={COLORS.primaryText}
              onPress={onOpenPage && (() => onOpenPage(page.id))}
            />
          ))}
        </Stack>
      ) : null}
      <Stack isRow gap="sm">
        {isRunning ? <ActivityIndicator aria-hidden color={COLORS.success} /> : null}
        <AppText variant="caption" aria-live="polite" style={styles.status}>
          {describeReply(message)}
        </AppText>
        {replyText && !isRunning ? (
          <IconButton
            icon={Copy}
            label="Copy reply"
            variant="plain"
            size={36}
            onPress={() => copyText(replyText)}
          />
        ) : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
