import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Type from 'lucide-react-native/icons/type';
import { COLORS } from './theme';

/** A list block has `itemFields`, which name the two parts of each of its items. */
export const LAUNCH_BLOCK_TYPES = {
  text: { label: 'Text', icon: Type, tint: COLORS.primaryText },
  image: { label: 'Image', icon: ImageIcon, tint: COLORS.pink },
  audio: { label: 'Audio preview', icon: AudioLines, tint: COLORS.accent },
  schedule: {
    label: 'Schedule',
    icon: Clock,
    tint: COLORS.blue,
    itemFields: { label: 'Time', detail: 'What happens' },
  },
  lineup: {
    label: 'Line-up',
    icon: MicVocal,
    tint: COLORS.highlight,
    itemFields: { label: 'Name', detail: 'Role' },
  },
  questions: {
    label: 'Questions',
    icon: CircleQuestionMark,
    tint: COLORS.success,
    itemFields: { label: 'Question', detail: 'Answer' },
  },
};

export const MAX_LAUNCH_BLOCK_COUNT = 50;
export const MAX_LAUNCH_BLOCK_ITEM_COUNT = 50;
