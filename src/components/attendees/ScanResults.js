import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { formatDayAndTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';

function describeScan({ status, ticket, error }) {
  if (status === 'pending') {
    return { icon: Hourglass, tint: COLORS.textMuted, title: 'Checking…' };
  }
  if (status === 'admitted') {
    const { attendee, number, quantity } = ticket;
    const subtitle = attendee.displayName + (quantity > 1 ? ` · ${number} of ${quantity}` : '');
    return { icon: Check, tint: COLORS.success, title: 'Checked in', subtitle };
  }
  const { attendee, checkedInAt } = error.problem;
  const details = [checkedInAt && formatDayAndTime(checkedInAt), attendee?.displayName];
  return {
    icon: X,
    tint: COLORS.danger,
    title: getErrorMessage(error),
    subtitle: details.filter(Boolean).join(' · '),
  };
}

function ResultCard({ tint, ...rowProps }) {
  useIosAnnouncement([rowProps.title, rowProps.subtitle].filter(Boolean).join(', '));
  return (
    <Card tint={tint} style={[styles.card, { borderColor: tint }]}>
      <Row
        accessible
        role="alert"
        aria-live="assertive"
        tint={tint}
        titleColor={tint}
        {...rowProps}
      />
    </Card>
  );
}

/** @param {import('../../hooks/useTicketScans').Scan[]} props.scans */
export default function ScanResults({ scans, onRetry }) {
  const filterScans = (...statuses) => scans.filter(({ status }) => statuses.includes(status));
  const failedScans = filterScans('failed');
  // Refusals come first, so that none is out of view after a retry of many scans.
  const otherScans = [...filterScans('refused'), ...filterScans('pending', 'admitted')];

  return (
    <>
      <ScrollView style={styles.list} contentContainerStyle={styles.listContent}>
        {otherScans.map((scan) => (
          <ResultCard key={scan.id} {...describeScan(scan)} />
        ))}
      </ScrollView>
      {failedScans.length > 0 ? (
        <ResultCard
          icon={CloudOff}
          tint={COLORS.highlight}
          title="Not checked in"
          subtitle={`${formatCount(failedScans.length, 'scan')} got no answer`}
          action={
            <Button
              label="Retry"
              accessibilityLabel="Retry the scans"
              variant="link"
              onPress={() => failedScans.forEach(({ id }) => onRetry(id))}
            />
          }
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 190 },
  listContent: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.xs },
});
