import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Code from 'lucide-react-native/icons/code';
import Footprints from 'lucide-react-native/icons/footprints';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import Kanban from 'lucide-react-native/icons/kanban';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Minus from 'lucide-react-native/icons/minus';
import Parentheses from 'lucide-react-native/icons/parentheses';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Quote from 'lucide-react-native/icons/quote';
import Scissors from 'lucide-react-native/icons/scissors';
import Table from 'lucide-react-native/icons/table';
import User from 'lucide-react-native/icons/user';

export const MAX_BLOCK_DEPTH = 12;
export const MAX_COLUMN_COUNT = 50;
export const INDENT_WIDTH = 24;

/** A choice's `fields` are those of the block that it creates. */
export const TEXT_CHOICES = [
  { label: 'Text', icon: Pilcrow, fields: { type: 'text' } },
  { label: 'Big heading', icon: Heading1, fields: { type: 'heading', level: 1 } },
  { label: 'Heading', icon: Heading2, fields: { type: 'heading', level: 2 } },
  { label: 'Subheading', icon: Heading3, fields: { type: 'heading', level: 3 } },
  { label: 'Checklist', icon: ListChecks, fields: { type: 'checklist' } },
  { label: 'Bullets', icon: List, fields: { type: 'bullet' } },
  { label: 'Numbers', icon: ListOrdered, fields: { type: 'numbered' } },
  { label: 'Quote', icon: Quote, fields: { type: 'quote' } },
  { label: 'Code', icon: Code, fields: { type: 'code' } },
];

export const SCREENPLAY_CHOICES = [
  { label: 'Scene heading', icon: Clapperboard, fields: { type: 'sceneHeading' } },
  { label: 'Action', icon: Footprints, fields: { type: 'action' } },
  { label: 'Character', icon: User, fields: { type: 'character' } },
  { label: 'Parenthetical', icon: Parentheses, fields: { type: 'parenthetical' } },
  { label: 'Dialogue', icon: MessageSquare, fields: { type: 'dialogue' } },
  { label: 'Transition', icon: Scissors, fields: { type: 'transition' } },
];

export const EMBED_CHOICES = [
  { label: 'Table', icon: Table, fields: { type: 'table' } },
  { label: 'Kanban', icon: Kanban, fields: { type: 'kanban' } },
  { label: 'Graph', icon: ChartColumn, fields: { type: 'graph' } },
  { label: 'Divider', icon: Minus, fields: { type: 'divider' } },
];

/**
 * Insets are percentages of the six-inch text column. Return leads to `nextType`, or changes an
 * empty element to `emptyType`.
 */
export const SCREENPLAY_ELEMENTS = {
  sceneHeading: { isUppercase: true, isBold: true, nextType: 'action', emptyType: 'transition' },
  action: { nextType: 'character', emptyType: 'sceneHeading' },
  character: { leftInset: 37, isUppercase: true, nextType: 'dialogue', emptyType: 'action' },
  parenthetical: {
    leftInset: 27,
    rightInset: 25,
    continuesSpeech: true,
    nextType: 'dialogue',
    emptyType: 'dialogue',
  },
  dialogue: {
    leftInset: 17,
    rightInset: 22,
    continuesSpeech: true,
    nextType: 'character',
    emptyType: 'action',
  },
  transition: {
    isUppercase: true,
    textAlign: 'right',
    nextType: 'sceneHeading',
    emptyType: 'character',
  },
};

/** What the assistant rewrites. For a heading, that is the text of its section. */
export const REFINABLE_TYPES = [
  'heading',
  'sceneHeading',
  'text',
  'quote',
  'bullet',
  'numbered',
  'checklist',
  'action',
  'dialogue',
];
