import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Calendar } from 'react-native-calendars';
import { applyOpacity, COLORS, FONTS, RADII, TOUCH_TARGET_SIZE } from '../../constants/theme';

const MONDAY_INDEX = 1;
const THEME = {
  calendarBackground: 'transparent',
  monthTextColor: COLORS.text,
  dayTextColor: COLORS.text,
  todayTextColor: COLORS.accent,
  textSectionTitleColor: COLORS.textMuted,
  textDisabledColor: applyOpacity(COLORS.textMuted, 0.45),
  selectedDayTextColor: COLORS.text,
  textMonthFontFamily: FONTS.display,
  textMonthFontWeight: 'normal',
  textDayFontFamily: FONTS.medium,
  textDayFontWeight: 'normal',
  textDayFontSize: 15,
  textDayHeaderFontFamily: FONTS.semiBold,
  textDayHeaderFontSize: 12,
  weekVerticalMargin: 0,
  textDayStyle: { marginTop: 11, lineHeight: 20 },
  // The library's days are 32 pt, and have no hit slop.
  'stylesheet.day.basic': {
    base: {
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      alignItems: 'center',
    },
    selected: { borderRadius: RADII.pill, backgroundColor: COLORS.primary },
  },
};

function renderArrow(direction) {
  const Icon = direction === 'left' ? ChevronLeft : ChevronRight;
  return <Icon size={22} color={COLORS.primaryText} />;
}

/** A month grid whose dates are YYYY-MM-DD. Other props go to react-native-calendars. */
export default function MonthCalendar({
  selectedDate,
  onSelectDate,
  markedDates = {},
  ...calendarProps
}) {
  const selection = selectedDate && {
    [selectedDate]: { ...markedDates[selectedDate], selected: true },
  };
  return (
    <Calendar
      current={selectedDate ?? undefined}
      firstDay={MONDAY_INDEX}
      theme={THEME}
      renderArrow={renderArrow}
      markedDates={{ ...markedDates, ...selection }}
      onDayPress={(day) => onSelectDate(day.dateString)}
      {...calendarProps}
    />
  );
}
