import Ban from 'lucide-react-native/icons/ban';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Guitar from 'lucide-react-native/icons/guitar';
import Headphones from 'lucide-react-native/icons/headphones';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Radio from 'lucide-react-native/icons/radio';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { COLORS } from './theme';

export const ALL_CATEGORY = 'All';

const CATEGORY_STYLES = {
  [ALL_CATEGORY]: { icon: LayoutGrid, tint: COLORS.blue },
  Writing: { icon: PenLine, tint: COLORS.primaryText },
  Recording: { icon: Mic, tint: COLORS.danger },
  Production: { icon: KeyboardMusic, tint: COLORS.accent },
  'Mixing and mastering': { icon: SlidersVertical, tint: COLORS.blue },
  Film: { icon: Clapperboard, tint: COLORS.pink },
  'Podcast and voice': { icon: Headphones, tint: COLORS.success },
  Live: { icon: Guitar, tint: COLORS.highlight },
  'Studio business': { icon: Briefcase, tint: COLORS.primaryText },
};

/** Returns `{ icon, tint }`, also for a category that a newer server has added. */
export function getCategoryStyle(category) {
  return CATEGORY_STYLES[category] ?? CATEGORY_STYLES[ALL_CATEGORY];
}

export const SESSION_STATUSES = {
  draft: { label: 'Draft', icon: CircleDashed, tint: COLORS.textMuted },
  booked: { label: 'Booked', icon: CalendarCheck, tint: COLORS.blue },
  live: { label: 'Live', icon: Radio, tint: COLORS.success },
  done: { label: 'Done', icon: Check, tint: COLORS.textMuted },
  cancelled: { label: 'Cancelled', icon: Ban, tint: COLORS.danger },
};

export const MEMBER_STATUSES = {
  invited: { label: 'Invited', tint: COLORS.highlight },
  accepted: { label: 'Going', tint: COLORS.success },
  declined: { label: 'Declined', tint: COLORS.danger },
};
