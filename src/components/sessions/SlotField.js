import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { formatDay, formatIsoDate, formatTime } from '../../utils/dates';
import { createRange, findOverlap, listDaySlots } from '../../utils/sessionTimes';
import Button from '../ui/Button';
import PickerField from '../ui/PickerField';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';

const HOURS_PER_PERIOD = 6;
const PERIOD_OPTIONS = ['Night', 'Morning', 'Afternoon', 'Evening'].map((label, value) => ({
  label,
  value,
}));

const getPeriodIndex = (instant) => Math.floor(instant.getHours() / HOURS_PER_PERIOD);

function SlotGrid({ value, bookings, isEnd, onSelect }) {
  const [periodIndex, setPeriodIndex] = useState(getPeriodIndex(value));
  const instants = listDaySlots(formatIsoDate(value))
    .map((slot) => slot.startAt)
    .filter((instant) => getPeriodIndex(instant) === periodIndex);

  function renderSlot(instant) {
    // A start needs the following minute to be free, and an end the preceding one.
    const booking = findOverlap(bookings, createRange(instant, isEnd ? -1 : 1));
    const isSelected = instant.getTime() === value.getTime();
    const time = formatTime(instant);
    return (
      <Button
        key={instant.getTime()}
        role="radio"
        aria-checked={isSelected}
        label={time}
        accessibilityLabel={booking ? `${time}, taken by ${booking.name}` : time}
        variant={isSelected ? 'primary' : 'secondary'}
        isCompact
        isDisabled={Boolean(booking)}
        onPress={() => onSelect(instant)}
        style={[styles.slot, booking && styles.takenSlot]}
      />
    );
  }

  return (
    <>
      <Segments options={PERIOD_OPTIONS} value={periodIndex} onChange={setPeriodIndex} />
      <Stack role="radiogroup" isRow isWrapping gap="xs">
        {instants.map(renderSlot)}
      </Stack>
    </>
  );
}

/** Picks a quarter hour on the day of `value`, a Date. `children` show above the times. */
export default function SlotField({ label, value, onChange, bookings, isEnd, children }) {
  const sheet = useSheet();

  function selectInstant(instant) {
    onChange(instant);
    sheet.close();
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={formatTime(value)}
        onPress={sheet.open}
        style={styles.field}
      />
      <Sheet {...sheet.props} title={`${label} · ${formatDay(value)}`}>
        {children}
        <SlotGrid value={value} bookings={bookings} isEnd={isEnd} onSelect={selectInstant} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { width: 96 },
  slot: { flexBasis: '22%', flexGrow: 1, paddingHorizontal: 0 },
  takenSlot: { backgroundColor: applyOpacity(COLORS.highlight, 0.3) },
});
