import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatIsoDate, formatLongDay, parseDate } from '../../utils/dates';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

const DAYS_PER_WEEK = 7;

/** Picks a day, YYYY-MM-DD, from the week of `value`. */
export default function WeekStrip({ value, onChange }) {
  const selectedDate = parseDate(value);
  const weekDates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(startOfISOWeek(selectedDate), index)
  );
  const selectDate = (date) => onChange(formatIsoDate(date));

  function renderDay(date) {
    const isSelected = formatIsoDate(date) === value;
    return (
      <Touchable
        key={date.getDay()}
        role="radio"
        aria-checked={isSelected}
        label={formatLongDay(date)}
        onPress={() => selectDate(date)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <AppText variant="label" color={isSelected ? COLORS.text : COLORS.textMuted}>
          {format(date, 'EEEEEE')}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={isToday(date) && !isSelected ? COLORS.accent : COLORS.text}
        >
          {date.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Stack gap="none">
      <Stack isRow gap="xs">
        <AppText role="heading" variant="subheading" style={styles.month}>
          {format(selectedDate, 'MMMM yyyy')}
        </AppText>
        {isToday(selectedDate) ? null : (
          <Button variant="link" label="Today" onPress={() => selectDate(new Date())} />
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          variant="plain"
          onPress={() => selectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          variant="plain"
          onPress={() => selectDate(addDays(selectedDate, DAYS_PER_WEEK))}
        />
      </Stack>
      <Stack role="radiogroup" isRow gap="none">
        {weekDates.map(renderDay)}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADII.lg },
  selectedDay: { backgroundColor: COLORS.primary },
});
