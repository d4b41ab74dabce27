import { isSameDay } from 'date-fns/isSameDay';
import { COLORS } from '../../constants/theme';
import { formatDay } from '../../utils/dates';
import { formatTimeRange } from '../../utils/sessionTimes';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';

function describeBooking(booking, date) {
  const dayPrefix = isSameDay(booking.startAt, date) ? '' : `${formatDay(booking.startAt)}, `;
  return `${dayPrefix}${formatTimeRange(booking)} · ${booking.name}`;
}

/** A booking that does not start on the day of `date` is shown with its own day. */
export default function RoomAvailability({ roomName, bookings, date }) {
  if (bookings.length === 0) {
    return (
      <AppText variant="caption" color={COLORS.success}>
        Nothing else in {roomName} that day.
      </AppText>
    );
  }
  return (
    <Stack gap="xs">
      <AppText variant="caption">Already in {roomName}</AppText>
      {bookings.map((booking) => (
        <Chip key={booking.id} label={describeBooking(booking, date)} tint={COLORS.highlight} />
      ))}
    </Stack>
  );
}
