import Disc3 from 'lucide-react-native/icons/disc-3';
import Handshake from 'lucide-react-native/icons/handshake';
import Tent from 'lucide-react-native/icons/tent';
import Ticket from 'lucide-react-native/icons/ticket';
import { COLORS } from './theme';

export const MAX_TICKET_QUANTITY = 10;
export const MAX_PRICE_MINOR = 100_000_000;
export const MAX_SEAT_COUNT = 1_000_000;

export const PRODUCT_TYPES = {
  preorder: {
    label: 'Preorder',
    description: 'Music or film, out on a date',
    icon: Disc3,
    tint: COLORS.primaryText,
    dateLabel: 'Release date',
    datePrefix: 'Out ',
    defaultTime: '09:00',
    seatsLabel: 'Copies',
    soldUnit: 'sale',
    buyLabel: 'Preorder',
  },
  ticket: {
    label: 'Ticket',
    description: 'A show or a screening',
    icon: Ticket,
    tint: COLORS.accent,
    isEvent: true,
    dateLabel: 'Date',
    datePrefix: '',
    defaultTime: '20:00',
    seatsLabel: 'Seats',
    soldUnit: 'ticket',
    buyLabel: 'Get ticket',
  },
  service: {
    label: 'Service',
    description: 'Mixing, lessons, session work',
    icon: Handshake,
    tint: COLORS.blue,
    dateLabel: 'Bookable until',
    datePrefix: 'Book by ',
    defaultTime: '18:00',
    seatsLabel: 'Slots',
    soldUnit: 'booking',
    buyLabel: 'Book',
  },
  camp: {
    label: 'Camp',
    description: 'People apply, you choose',
    icon: Tent,
    tint: COLORS.pink,
    isEvent: true,
    dateLabel: 'First day',
    datePrefix: '',
    defaultTime: '10:00',
    seatsLabel: 'Seats',
    soldUnit: 'seat',
    buyLabel: 'Pay for my seat',
  },
};

export const APPLICATION_STATUSES = {
  pending: { label: 'Waiting', tint: COLORS.highlight },
  accepted: { label: 'Accepted', tint: COLORS.success },
  rejected: { label: 'Not accepted', tint: COLORS.textMuted },
  withdrawn: { label: 'Withdrawn', tint: COLORS.textMuted },
  expired: { label: 'Deadline missed', tint: COLORS.danger },
};
