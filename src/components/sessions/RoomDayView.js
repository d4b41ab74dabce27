import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoomBookings, useRooms } from '../../api/rooms';
import { SPACING } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { formatIsoDate } from '../../utils/dates';
import { getDayRange } from '../../utils/sessionTimes';
import QueryView from '../ui/QueryView';
import RefreshFailure from '../ui/RefreshFailure';
import ScrollContent from '../ui/ScrollContent';
import Skeleton from '../ui/Skeleton';
import AddRoomSheet from './AddRoomSheet';
import NoRoomsState from './NoRoomsState';
import RoomTimeline from './RoomTimeline';
import WeekStrip from './WeekStrip';

export default function RoomDayView() {
  const [day, setDay] = useState(() => formatIsoDate(new Date()));
  const roomsQuery = useRooms();
  const bookingsQuery = useRoomBookings(getDayRange(day));
  const addSheet = useSheet();
  const allRooms = roomsQuery.data;
  const bookings = bookingsQuery.data;
  const visibleRooms = (allRooms ?? []).filter(
    (room) => !room.isArchived || bookings?.some((booking) => booking.roomId === room.id)
  );
  const refetchDay = () => Promise.all([roomsQuery.refetch(), bookingsQuery.refetch()]);

  return (
    <>
      {allRooms?.length > 0 ? (
        <View style={styles.weekStrip}>
          <WeekStrip value={day} onChange={setDay} />
          {bookings ? <RefreshFailure query={bookingsQuery} /> : null}
        </View>
      ) : null}
      {bookings && visibleRooms.length > 0 ? (
        <RoomTimeline
          key={day}
          day={day}
          rooms={visibleRooms}
          bookings={bookings}
          onRefresh={refetchDay}
        />
      ) : (
        <ScrollContent onRefresh={refetchDay}>
          <QueryView
            query={allRooms ? bookingsQuery : roomsQuery}
            skeleton={<Skeleton cardHeights={[36, 360]} rowCount={0} />}
          >
            {() => <NoRoomsState onAddRoom={addSheet.open} />}
          </QueryView>
        </ScrollContent>
      )}
      <AddRoomSheet {...addSheet.props} />
    </>
  );
}

const styles = StyleSheet.create({
  weekStrip: {
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
});
