import { subHours } from 'date-fns/subHours';
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { formatTime } from '../../utils/dates';
import { findOverlap, listDaySlots } from '../../utils/sessionTimes';
import AppText from '../ui/AppText';
import RoomColumn, { HOUR_HEIGHT } from './RoomColumn';

const TIME_COLUMN_WIDTH = 48;
const MIN_COLUMN_WIDTH = 100;
const FIRST_DEFAULT_HOUR = 8;
const VISIBLE_PAST_HOUR_COUNT = 2;

/** The day starts at 08:00, or with its first booking if that is earlier. */
function listVisibleHours(day, bookings) {
  const hours = listDaySlots(day, 60);
  return hours.slice(
    hours.findIndex(
      (hour) => hour.startAt.getHours() >= FIRST_DEFAULT_HOUR || findOverlap(bookings, hour)
    )
  );
}

/** Shortly before `currentTime`, or the start of a running booking, where its name is. */
function getInitialScrollOffset(hours, bookings, currentTime) {
  const firstVisibleTime = subHours(currentTime, VISIBLE_PAST_HOUR_COUNT);
  const unfinishedBookings = bookings.filter(({ endAt }) => new Date(endAt) > currentTime);
  const hourIndex = hours.findIndex(
    (hour) => hour.endAt > firstVisibleTime || findOverlap(unfinishedBookings, hour)
  );
  return Math.max(hourIndex, 0) * HOUR_HEIGHT;
}

function TimeColumn({ hours }) {
  return (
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
  );
}

/** One day with a column for each room, whose names stay in view. It fills a Screen. */
export default function RoomTimeline({ day, rooms, bookings, onRefresh }) {
  const currentTime = useCurrentMinute();
  const refreshControl = useRefreshControl(onRefresh);
  const roomNamesRef = useRef(null);
  const hoursRef = useRef(null);
  const availableWidth = useWindowDimensions().width - 2 * SPACING.gutter - TIME_COLUMN_WIDTH;
  const width = Math.max(availableWidth / rooms.length, MIN_COLUMN_WIDTH);
  const hours = listVisibleHours(day, bookings);

  function scrollToCurrentHour() {
    const y = getInitialScrollOffset(hours, bookings, currentTime);
    hoursRef.current?.scrollTo({ y, animated: false });
  }

  function scrollRoomNames({ nativeEvent }) {
    roomNamesRef.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={roomNamesRef}
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        style={styles.roomNames}
      >
        {rooms.map((room) => (
          <AppText
            key={room.id}
            role="heading"
            variant="bodyStrong"
            isCentered
            numberOfLines={1}
            style={[styles.roomName, { width }]}
          >
            {room.name}
          </AppText>
        ))}
      </ScrollView>
      <ScrollView
        ref={hoursRef}
        refreshControl={refreshControl}
        onContentSizeChange={scrollToCurrentHour}
      >
        <View style={styles.timeline}>
          <TimeColumn hours={hours} />
          <ScrollView
            horizontal
            bounces={false}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={scrollRoomNames}
            style={styles.columns}
          >
            {rooms.map((room) => (
              <RoomColumn
                key={room.id}
                room={room}
                bookings={bookings.filter((booking) => booking.roomId === room.id)}
                hours={hours}
                currentTime={currentTime}
                width={width}
              />
            ))}
          </ScrollView>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  roomNames: {
    flexGrow: 0,
    flexShrink: 0,
    marginLeft: SPACING.gutter + TIME_COLUMN_WIDTH,
    marginRight: SPACING.gutter,
  },
  roomName: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  timeline: { flexDirection: 'row', paddingHorizontal: SPACING.gutter },
  timeColumn: { width: TIME_COLUMN_WIDTH },
  time: { height: HOUR_HEIGHT },
  // Puts each hour's line level with the middle of its label.
  columns: { marginTop: SPACING.sm },
});
