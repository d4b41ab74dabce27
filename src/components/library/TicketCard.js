import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { formatDayAndTime } from '../../utils/dates';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import QrCode from '../ui/QrCode';

export default function TicketCard({ ticket, title }) {
  const { id, checkedInAt } = ticket;
  return (
    <Card tint={COLORS.primaryText} style={styles.card}>
      <AppText variant="subheading">{title}</AppText>
      <QrCode value={id} label={`QR code of ${title.toLowerCase()}`} />
      <Chip
        label={
          checkedInAt ? `Checked in · ${formatDayAndTime(checkedInAt)}` : 'Show this at the door'
        }
        tint={checkedInAt ? COLORS.highlight : COLORS.success}
        style={styles.status}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  status: { alignSelf: 'center' },
});
