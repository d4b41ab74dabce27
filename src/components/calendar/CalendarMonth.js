import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatLongDay } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import Card from '../ui/Card';
import MonthCalendar from '../ui/MonthCalendar';
import { CALENDAR_ITEM_TYPES } from './itemTypes';

function buildMarkedDates(entries) {
  const typesByDay = {};
  for (const { day, item } of entries) {
    typesByDay[day] = [...(typesByDay[day] ?? []), item.type];
  }
  return Object.fromEntries(
    Object.entries(typesByDay).map(([day, types]) => [
      day,
      {
        dots: [...new Set(types)].map((type) => ({
          key: type,
          color: CALENDAR_ITEM_TYPES[type].tint,
        })),
        accessibilityLabel: `${formatLongDay(day)}, ${formatCount(types.length, 'item')}`,
      },
    ])
  );
}

/** The month of `selectedDay`, with a dot on each day for each type of item. */
export default function CalendarMonth({ entries, selectedDay, onSelectDay }) {
  return (
    <Card style={styles.card}>
      <MonthCalendar
        markingType="multi-dot"
        markedDates={buildMarkedDates(entries)}
        selectedDate={selectedDay}
        onSelectDate={onSelectDay}
        onMonthChange={(month) => onSelectDay(month.dateString)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
});
