import { max } from 'date-fns/max';
import { StyleSheet } from 'react-native';
import { useRoomBookings } from '../../api/rooms';
import { formatIsoDate } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import {
  createRange,
  findOverlap,
  formatMinutes,
  getDayRange,
  getDefaultStart,
  getRangeMinutes,
  moveToDay,
} from '../../utils/sessionTimes';
import DateField from '../ui/DateField';
import ErrorText from '../ui/ErrorText';
import SectionHeader from '../ui/SectionHeader';
import Stack from '../ui/Stack';
import RoomAvailability from './RoomAvailability';
import SlotField from './SlotField';

function getEnclosingDays({ startAt, endAt }) {
  return {
    startAt: getDayRange(formatIsoDate(startAt)).startAt,
    endAt: getDayRange(formatIsoDate(max([startAt, endAt]))).endAt,
  };
}

function getRangeError(range, { room, bookings }) {
  if (range.endAt <= range.startAt) {
    return getErrorMessage({ code: 'invalid_time_range' });
  }
  const booking = findOverlap(bookings, range);
  return (
    booking &&
    getErrorMessage({ code: 'room_unavailable', booking: { ...booking, room: room.name } })
  );
}

function InstantFields({ name, value, onChange, hint, ...slotProps }) {
  return (
    <Stack isRow gap="sm" style={styles.instantRow}>
      <DateField
        label={`${name} day`}
        icon={null}
        hint={hint}
        value={value ? formatIsoDate(value) : null}
        onChange={(day) => onChange(value ? moveToDay(value, day) : getDefaultStart(day))}
        style={styles.dayField}
      />
      {value ? (
        <SlotField label={`${name} time`} value={value} onChange={onChange} {...slotProps} />
      ) : null}
    </Stack>
  );
}

/**
 * Picks a start and an end, and shows what else is booked in `room`.
 *
 * @param {{ startAt: Date, endAt: Date } | null} props.value
 * @param {string} [props.sessionId] The session being edited, whose own booking is ignored.
 * @param {string} [props.formErrorMessage] What the form already shows, so it is not repeated.
 */
export default function ScheduleField({
  value: range,
  onChange,
  room,
  sessionId,
  defaultMinutes,
  formErrorMessage,
}) {
  const bookingsQuery = useRoomBookings(room && range && getEnclosingDays(range));
  const bookings = (bookingsQuery.data ?? []).filter(
    (booking) => booking.roomId === room.id && booking.id !== sessionId
  );
  const renderAvailability = (date) =>
    bookingsQuery.data ? (
      <RoomAvailability roomName={room.name} bookings={bookings} date={date} />
    ) : null;
  const minuteCount = range ? Math.max(getRangeMinutes(range), 0) : 0;
  const errorMessage = range && getRangeError(range, { room, bookings });

  return (
    <>
      <SectionHeader
        title={minuteCount > 0 ? `When · ${formatMinutes(minuteCount)}` : 'When'}
        action={range && { label: 'Decide later', onPress: () => onChange(null) }}
      />
      <InstantFields
        name="Start"
        hint={range ? null : 'Without a day, it’s saved as a draft.'}
        value={range?.startAt}
        bookings={bookings}
        onChange={(startAt) => onChange(createRange(startAt, minuteCount || defaultMinutes))}
      >
        {renderAvailability(range?.startAt)}
      </InstantFields>
      {range ? (
        <>
          <InstantFields
            name="End"
            isEnd
            value={range.endAt}
            bookings={bookings}
            onChange={(endAt) => onChange({ ...range, endAt })}
          >
            {renderAvailability(range.endAt)}
          </InstantFields>
          {errorMessage === formErrorMessage ? null : <ErrorText message={errorMessage} />}
          {renderAvailability(range.startAt)}
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  instantRow: { alignItems: 'flex-start' },
  dayField: { flex: 1 },
});
