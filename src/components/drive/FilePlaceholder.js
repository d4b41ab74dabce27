import FileX from 'lucide-react-native/icons/file-x';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { isAccessError } from '../../utils/errors';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';

function describeState(error, noun) {
  if (!error) {
    return `Loading the ${noun}…`;
  }
  if (error.status === 403) {
    return `This ${noun} isn’t shared with you.`;
  }
  return isAccessError(error)
    ? `This ${noun} was deleted or isn’t uploaded yet.`
    : `This ${noun} didn’t load.`;
}

/** Stands in for an embedded file that is loading or unavailable. */
export default function FilePlaceholder({ query: { error, refetch }, noun }) {
  return (
    <Card style={styles.card}>
      {error ? (
        <FileX size={20} color={COLORS.textMuted} />
      ) : (
        <ActivityIndicator color={COLORS.primaryText} />
      )}
      <AppText variant="caption" style={styles.text}>
        {describeState(error, noun)}
      </AppText>
      {error ? <Button variant="link" label="Retry" onPress={() => refetch()} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
