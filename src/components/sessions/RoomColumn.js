import { useNavigation } from '@react-navigation/native';
import { clamp } from 'date-fns/clamp';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { SESSION_STATUSES } from '../../constants/sessions';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import { findOverlap, formatTimeRange } from '../../utils/sessionTimes';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

export const HOUR_HEIGHT = 56;

const HOUR_MS = 3_600_000;
const MIN_BOOKING_HEIGHT = 28;
// A booking's height is its length, so its text cannot grow further.
const MAX_BOOKING_FONT_SCALE = 1.3;

function getVerticalOffset(hours, instant) {
  const bounds = { start: hours[0].startAt, end: hours.at(-1).endAt };
  return ((clamp(instant, bounds) - bounds.start) / HOUR_MS) * HOUR_HEIGHT;
}

function BookingBlock({ booking, hours }) {
  const navigation = useNavigation();
  const { tint, label: statusLabel } = SESSION_STATUSES[booking.status];
  const top = getVerticalOffset(hours, booking.startAt);
  const height = Math.max(getVerticalOffset(hours, booking.endAt) - top, MIN_BOOKING_HEIGHT);
  return (
    <Touchable
      label={`${booking.name}, ${formatTimeRange(booking)}, ${statusLabel}`}
      onPress={() => navigation.navigate('Session', { sessionId: booking.id })}
      style={[styles.booking, { top: top + 2, height: height - 3 }]}
    >
      <View
        style={[
          styles.bookingContent,
          { borderColor: tint, backgroundColor: applyOpacity(tint, 0.16) },
        ]}
      >
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_BOOKING_FONT_SCALE}
          numberOfLines={height > HOUR_HEIGHT * 1.4 ? 2 : 1}
        >
          {booking.name}
        </AppText>
        <AppText
          variant="label"
          color={tint}
          maxFontSizeMultiplier={MAX_BOOKING_FONT_SCALE}
          numberOfLines={1}
        >
          {formatTimeRange(booking)}
        </AppText>
      </View>
    </Touchable>
  );
}

function FreeHour({ room, startAt, isPast }) {
  const navigation = useNavigation();
  const params = { roomId: room.id, room: room.name, startAt: startAt.toISOString() };
  return (
    <Touchable
      label={`Book ${room.name} at ${formatTime(startAt)}`}
      onPress={() => navigation.navigate('NewSession', params)}
      style={styles.hour}
    >
      {isPast ? null : <Plus size={16} color={applyOpacity(COLORS.textMuted, 0.6)} />}
    </Touchable>
  );
}

/** The `hours` of one room, with its bookings and a line at `currentTime`. */
export default function RoomColumn({ room, bookings, hours, currentTime, width }) {
  const hasCurrentTime = currentTime >= hours[0].startAt && currentTime < hours.at(-1).endAt;
  return (
    <View style={{ width }}>
      {hours.map((hour, index) =>
        room.isArchived || findOverlap(bookings, hour) ? (
          <View key={index} style={styles.hour} />
        ) : (
          <FreeHour
            key={index}
            room={room}
            startAt={hour.startAt}
            isPast={hour.startAt < currentTime}
          />
        )
      )}
      {bookings.map((booking) => (
        <BookingBlock key={booking.id} booking={booking} hours={hours} />
      ))}
      {hasCurrentTime ? (
        <View style={[styles.currentTime, { top: getVerticalOffset(hours, currentTime) }]} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hour: {
    height: HOUR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: COLORS.border,
  },
  currentTime: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: COLORS.accent,
    pointerEvents: 'none',
  },
  booking: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  bookingContent: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderLeftWidth: 3,
  },
});
