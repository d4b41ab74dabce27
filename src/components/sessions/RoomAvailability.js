import { COLORS } from '../../constants/theme';
import { formatTimeRange } from '../../utils/sessionTimes';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';

export default function RoomAvailability({ roomName, bookings }) {
  if (bookings.length === 0) {
    return (
      <AppText variant="caption" color={COLORS.success}>
        {roomName} is free all day.
      </AppText>
    );
  }
  return (
    <Stack gap="xs">
      <AppText variant="caption">Already in {roomName}</AppText>
      {bookings.map((booking) => (
        <Chip
          key={booking.id}
          label={`${formatTimeRange(booking)} · ${booking.name}`}
          tint={COLORS.highlight}
        />
      ))}
    </Stack>
  );
}
