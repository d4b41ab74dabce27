import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useSheet } from '../../hooks/useSheet';
import { formatLongDay } from '../../utils/dates';
import MonthCalendar from './MonthCalendar';
import PickerField from './PickerField';
import Sheet from './Sheet';

/** Picks a day. `value` and `minDate` are YYYY-MM-DD, or null. */
export default function DateField({ label, value, onChange, minDate, ...fieldProps }) {
  const sheet = useSheet();

  function selectDate(date) {
    onChange(date);
    sheet.close();
  }

  return (
    <>
      <PickerField
        label={label}
        icon={CalendarIcon}
        placeholder="Pick a day"
        valueText={value ? formatLongDay(value) : null}
        onPress={sheet.open}
        {...fieldProps}
      />
      <Sheet {...sheet.props} title={label}>
        <MonthCalendar
          selectedDate={value}
          onSelectDate={selectDate}
          minDate={minDate}
          showSixWeeks
        />
      </Sheet>
    </>
  );
}
