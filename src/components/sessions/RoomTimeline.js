import { useNavigation } from '@react-navigation/native';
import { clamp } from 'date-fns/clamp';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SESSION_STATUSES } from '../../constants/sessions';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import { findOverlap, formatTimeRange, listDaySlots } from '../../utils/sessionTimes';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const HOUR_HEIGHT = 48;
const HOUR_MS = 3_600_000;
const HEADER_HEIGHT = 36;
const TIME_COLUMN_WIDTH = 48;
const MIN_COLUMN_WIDTH = 112;
const MIN_BOOKING_HEIGHT = 24;
const FIRST_DEFAULT_HOUR = 8;

/** The day starts at 08:00, or with its first booking if that is earlier. */
function listVisibleHours(day, bookings) {
  const hours = listDaySlots(day, 60);
  return hours.slice(
    hours.findIndex(
      (hour) => hour.startAt.getHours() >= FIRST_DEFAULT_HOUR || findOverlap(bookings, hour)
    )
  );
}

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
        <AppText variant="captionStrong" numberOfLines={height > HOUR_HEIGHT * 1.4 ? 2 : 1}>
          {booking.name}
        </AppText>
        <AppText variant="label" color={tint} numberOfLines={1}>
          {formatTimeRange(booking)}
        </AppText>
      </View>
    </Touchable>
  );
}

function RoomColumn({ room, bookings, hours, width }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.column, { width }]}>
      <AppText
        role="heading"
        variant="bodyStrong"
        isCentered
        numberOfLines={1}
        style={styles.roomName}
      >
        {room.name}
      </AppText>
      <View>
        {hours.map((hour, index) =>
          room.isArchived || findOverlap(bookings, hour) ? (
            <View key={index} style={styles.hour} />
          ) : (
            <Touchable
              key={index}
              label={`Book ${room.name} at ${formatTime(hour.startAt)}`}
              onPress={() =>
                navigation.navigate('NewSession', {
                  roomId: room.id,
                  room: room.name,
                  startAt: hour.startAt.toISOString(),
                })
              }
              style={styles.hour}
            />
          )
        )}
        {bookings.map((booking) => (
          <BookingBlock key={booking.id} booking={booking} hours={hours} />
        ))}
      </View>
    </View>
  );
}

/** One day with a column for each room. A free hour starts a booking there. */
export default function RoomTimeline({ day, rooms, bookings }) {
  const availableWidth = useWindowDimensions().width - 2 * SPACING.gutter - TIME_COLUMN_WIDTH;
  const columnWidth = Math.max(availableWidth / rooms.length, MIN_COLUMN_WIDTH);
  const hours = listVisibleHours(day, bookings);
  return (
    <View style={styles.timeline}>
      <View aria-hidden style={styles.timeColumn}>
        {hours.map((hour, index) => (
          <AppText
            key={index}
            variant="label"
            color={COLORS.textMuted}
            maxFontSizeMultiplier={1.2}
            isTabular
            style={styles.time}
          >
            {formatTime(hour.startAt)}
          </AppText>
        ))}
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {rooms.map((room) => (
          <RoomColumn
            key={room.id}
            room={room}
            bookings={bookings.filter((booking) => booking.roomId === room.id)}
            hours={hours}
            width={columnWidth}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row' },
  timeColumn: { width: TIME_COLUMN_WIDTH, paddingTop: HEADER_HEIGHT - SPACING.sm },
  time: { height: HOUR_HEIGHT },
  column: { paddingLeft: SPACING.xs },
  roomName: { height: HEADER_HEIGHT },
  hour: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: COLORS.border },
  booking: {
    position: 'absolute',
    left: 0,
    right: 0,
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
