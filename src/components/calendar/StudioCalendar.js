import { useNavigation } from '@react-navigation/native';
import { addYears } from 'date-fns/addYears';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCalendarItems } from '../../api/calendar';
import { useSheet } from '../../hooks/useSheet';
import { formatAgendaDay, listCalendarEntries } from '../../utils/calendarEntries';
import { formatIsoDate, parseDate } from '../../utils/dates';
import { getDefaultStart } from '../../utils/sessionTimes';
import ChoicePills from '../ui/ChoicePills';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import PagedList from '../ui/PagedList';
import RefreshFailure from '../ui/RefreshFailure';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Stack from '../ui/Stack';
import CalendarFeedSheet from './CalendarFeedSheet';
import CalendarItemRow from './CalendarItemRow';
import CalendarMonth from './CalendarMonth';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
];

/** The range is the same for every day of a month, so its cached items serve offline. */
function getDateRange(day, { isMonthView }) {
  const monthEnd = endOfMonth(parseDate(day));
  return {
    startDate: formatIsoDate(startOfISOWeek(startOfMonth(monthEnd))),
    endDate: formatIsoDate(isMonthView ? endOfISOWeek(monthEnd) : addYears(monthEnd, 1)),
  };
}

/** Sessions, launches and due cards, by month or as the coming year's agenda. It fills a Screen. */
export default function StudioCalendar() {
  const navigation = useNavigation();
  const feedSheet = useSheet();
  const today = formatIsoDate(new Date());
  const [view, setView] = useState('month');
  const [selectedDay, setSelectedDay] = useState(today);
  const isMonthView = view === 'month';
  const firstDay = isMonthView ? selectedDay : today;
  const dateRange = getDateRange(firstDay, { isMonthView });
  const itemsQuery = useCalendarItems(dateRange);
  const entries = listCalendarEntries(itemsQuery.data ?? [], dateRange);

  function bookSession() {
    navigation.navigate('NewSession', { startAt: getDefaultStart(firstDay).toISOString() });
  }

  return (
    <>
      <PagedList
        query={itemsQuery}
        items={entries.filter(({ day }) => (isMonthView ? day === firstDay : day >= firstDay))}
        header={
          <>
            <Stack isRow>
              <Stack isFlexible>
                <ChoicePills options={VIEW_OPTIONS} value={view} onChange={setView} />
              </Stack>
              <IconButton
                icon={CalendarSync}
                label="Add to your calendar app"
                onPress={feedSheet.open}
              />
            </Stack>
            {/* Without it, a month that did not load would look free. */}
            {isMonthView && !itemsQuery.data ? <RefreshFailure query={itemsQuery} /> : null}
            {isMonthView ? (
              <CalendarMonth
                entries={entries}
                selectedDay={selectedDay}
                onSelectDay={setSelectedDay}
              />
            ) : null}
          </>
        }
        getSectionTitle={(entry) => formatAgendaDay(entry.day)}
        renderItem={(entry) => <CalendarItemRow item={entry.item} />}
        emptyState={
          isMonthView ? (
            <RowGroup>
              <Row
                icon={Plus}
                title="Book a session"
                subtitle={`${formatAgendaDay(selectedDay)} is free`}
                onPress={bookSession}
              />
            </RowGroup>
          ) : (
            <EmptyState
              icon={CalendarDays}
              title="Nothing coming up"
              message="Sessions, launches and due cards show here."
              action={{ label: 'Book a session', onPress: bookSession }}
            />
          )
        }
      />
      <CalendarFeedSheet {...feedSheet.props} />
    </>
  );
}
