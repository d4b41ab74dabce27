import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import Kanban from 'lucide-react-native/icons/kanban';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Music from 'lucide-react-native/icons/music';
import Type from 'lucide-react-native/icons/type';
import { COLORS } from './theme';

export const PAGE_KINDS = {
  blank: { label: 'Blank', description: 'An empty page', icon: FileText, tint: COLORS.accent },
  lyrics: {
    label: 'Lyrics',
    description: 'Verses, a chorus and a bridge',
    icon: Music,
    tint: COLORS.primaryText,
    fontLook: { font: 'lora', size: 18, lineSpacing: 1.6 },
  },
  titles: {
    label: 'Titles',
    description: 'A shortlist and everything else',
    icon: Type,
    tint: COLORS.highlight,
  },
  screenplay: {
    label: 'Screenplay',
    description: 'Scenes and dialogue in standard format',
    icon: Clapperboard,
    tint: COLORS.pink,
    fontLook: { font: 'courierPrime', size: 15, lineSpacing: 1.3 },
  },
  releasePlan: {
    label: 'Release plan',
    description: 'A board, a track list and a checklist',
    icon: Kanban,
    tint: COLORS.blue,
  },
  checklist: {
    label: 'Daily checklist',
    description: 'What gets done today',
    icon: ListChecks,
    tint: COLORS.success,
  },
};
