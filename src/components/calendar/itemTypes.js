import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Kanban from 'lucide-react-native/icons/kanban';
import Rocket from 'lucide-react-native/icons/rocket';
import { AREA_TINTS } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import { formatTimeRange } from '../../utils/sessionTimes';

export const CALENDAR_ITEM_TYPES = {
  session: { icon: CalendarClock, tint: AREA_TINTS.sessions, formatTiming: formatTimeRange },
  launch: {
    icon: Rocket,
    tint: AREA_TINTS.getPaid,
    formatTiming: ({ startAt }) => `Launch · ${formatTime(startAt)}`,
  },
  dueCard: { icon: Kanban, tint: AREA_TINTS.studio, formatTiming: () => 'Due' },
};
