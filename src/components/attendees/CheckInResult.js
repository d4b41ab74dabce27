import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { formatDayAndTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import Card from '../ui/Card';
import Row from '../ui/Row';

function describeRefusal(error) {
  const { attendee, checkedInAt } = error.problem ?? {};
  const details = [attendee?.displayName, checkedInAt && formatDayAndTime(checkedInAt)];
  return {
    icon: X,
    tint: COLORS.danger,
    title: getErrorMessage(error),
    subtitle: details.filter(Boolean).join(' · '),
  };
}

/** The answer to the latest check-in: the admitted `ticket`, or the `error` that refused it. */
export default function CheckInResult({ ticket, error }) {
  const result = error
    ? describeRefusal(error)
    : {
        icon: Check,
        tint: COLORS.success,
        title: 'Checked in',
        subtitle: ticket.attendee.displayName,
      };
  return (
    <Card
      accessible
      role="alert"
      aria-live="assertive"
      tint={result.tint}
      style={[styles.card, { borderColor: result.tint }]}
    >
      <Row {...result} titleColor={result.tint} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
