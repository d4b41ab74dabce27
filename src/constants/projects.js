import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Rocket from 'lucide-react-native/icons/rocket';
import Wallet from 'lucide-react-native/icons/wallet';
import { AREA_TINTS, COLORS } from './theme';

export const PROJECT_STAGES = {
  draft: { label: 'Draft', icon: PenLine, tint: AREA_TINTS.draft },
  book: { label: 'Book', icon: CalendarClock, tint: AREA_TINTS.sessions },
  make: { label: 'Make', icon: Mic, tint: AREA_TINTS.make },
  share: { label: 'Share', icon: Headphones, tint: AREA_TINTS.studio },
  launch: { label: 'Launch', icon: Rocket, tint: COLORS.success },
  getPaid: { label: 'Get paid', icon: Wallet, tint: AREA_TINTS.getPaid },
};

/** The words for each `action` of a NextStep. */
export const NEXT_STEPS = {
  createProject: {
    title: 'Start a project',
    description: 'Keep a song or a film together and see what comes next.',
    buttonLabel: 'New project',
  },
  writePage: {
    title: 'Put down the first line',
    description: 'A lyric, a scene or a plan. It saves as you type.',
    buttonLabel: 'Start a page',
  },
  bookSession: {
    title: 'Get it into a room',
    description: 'The words are down and nothing is booked yet.',
    buttonLabel: 'Book a session',
  },
  scheduleSession: {
    title: 'Give the session a date',
    description: 'It has a plan, but no time yet.',
    buttonLabel: 'Pick a time',
  },
  recordTake: {
    title: 'Record a take',
    description: 'Anything recorded in the session counts for this project.',
    buttonLabel: 'Open the session',
  },
  shareRecording: {
    title: 'Play it to your Circle',
    description: 'There’s a recording, and it hasn’t been shared.',
    buttonLabel: 'Share with Circle',
  },
  createLaunch: {
    title: 'Put it on sale',
    description: 'A price and a date make a page with a link.',
    buttonLabel: 'Launch a preorder',
  },
  publishLaunch: {
    title: 'Publish the launch',
    description: 'Its page is saved, but nobody can buy yet.',
    buttonLabel: 'Open the launch',
  },
  promoteLaunch: {
    title: 'Send the link around',
    description: 'The launch is waiting for its first sale.',
    buttonLabel: 'Get the link',
  },
  openWallet: {
    title: 'It’s out and earning',
    description: 'Every sale goes to your wallet in full.',
    buttonLabel: 'Open the wallet',
  },
};

/** The words that differ for a project with a screenplay. */
export const FILM_NEXT_STEPS = {
  bookSession: {
    title: 'Get it on its feet',
    description: 'Book a table read, a recce or a shoot day.',
  },
  recordTake: {
    title: 'Bring in the footage',
    description: 'Anything uploaded to the session counts for this project.',
  },
  shareRecording: {
    title: 'Show your Circle a cut',
    description: 'There’s footage, and it hasn’t been shared.',
  },
  createLaunch: { title: 'Set the premiere', buttonLabel: 'Sell tickets' },
};

export const ITEM_TYPE_LABELS = {
  project: 'Projects',
  page: 'Pages',
  file: 'Files',
  session: 'Sessions',
  product: 'Launches',
  user: 'People',
};
