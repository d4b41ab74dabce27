import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import { AREA_TINTS } from './theme';

/** The six Home tiles and tabs, by route name. */
export const AREAS = {
  Draft: { title: 'Draft', icon: PenLine, tint: AREA_TINTS.draft },
  Sessions: { title: 'Sessions', icon: CalendarClock, tint: AREA_TINTS.sessions },
  Make: { title: 'Make', icon: AudioLines, tint: AREA_TINTS.make },
  GetPaid: { title: 'Get Paid', icon: Wallet, tint: AREA_TINTS.getPaid },
  MyStudio: { title: 'My Studio', icon: Store, tint: AREA_TINTS.studio },
  Assistant: { title: 'Assistant', icon: Sparkles, tint: AREA_TINTS.assistant },
};
