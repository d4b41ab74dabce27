import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSetApplicationStatus } from '../../api/camps';
import { APPLICATION_STATUSES } from '../../constants/productTypes';
import { COLORS, SPACING } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { formatDayAndTime, formatRelativeTime } from '../../utils/dates';
import PersonRow from '../people/PersonRow';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ConfirmSheet from '../ui/ConfirmSheet';
import Stack from '../ui/Stack';

export default function ApplicationCard({ application }) {
  const { id, applicant, message, status, isPaid, paymentDueAt, createdAt } = application;
  const navigation = useNavigation();
  const setApplicationStatus = useSetApplicationStatus();
  const { showToast } = useToast();
  const rejectionSheet = useSheet();
  const name = applicant.displayName;
  const canAccept = ['pending', 'rejected', 'expired'].includes(status);
  const canReject = status === 'pending' || paymentDueAt !== null;

  function acceptApplication() {
    setApplicationStatus.mutate(
      { id, status: 'accepted' },
      { onSuccess: () => showToast(`${name} is accepted and gets a link to pay`) }
    );
  }

  return (
    <Card style={styles.card}>
      <PersonRow
        user={applicant}
        subtitle={
          paymentDueAt
            ? `Payment due: ${formatDayAndTime(paymentDueAt)}`
            : formatRelativeTime(createdAt)
        }
        trailing={
          isPaid ? (
            <Chip label="Paid" tint={COLORS.accent} />
          ) : (
            <Chip {...APPLICATION_STATUSES[status]} />
          )
        }
        accessibilityHint="Opens their studio"
        onPress={() => navigation.push('Studio', { handle: applicant.handle })}
      />
      <AppText selectable>{message}</AppText>
      <Stack isRow gap="sm" style={styles.actions}>
        {canReject ? (
          <Button
            label="Reject"
            accessibilityLabel={`Reject ${name}`}
            variant="secondary"
            isCompact
            isFlexible
            requiresConnection
            onPress={rejectionSheet.open}
          />
        ) : null}
        {canAccept ? (
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${name}`}
            variant={status === 'pending' ? 'primary' : 'secondary'}
            isCompact
            isFlexible
            requiresConnection
            isLoading={setApplicationStatus.isPending}
            onPress={acceptApplication}
          />
        ) : null}
      </Stack>
      <ConfirmSheet
        {...rejectionSheet.props}
        title={`Reject ${name}?`}
        message="They get an email saying that you can’t offer them a seat this time."
        confirmLabel="Reject application"
        onConfirm={() => setApplicationStatus.mutateAsync({ id, status: 'rejected' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  actions: { marginTop: SPACING.md },
});
