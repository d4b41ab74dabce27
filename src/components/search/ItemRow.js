import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { getFileAppearance } from '../../constants/fileKinds';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { PRODUCT_TYPES } from '../../constants/productTypes';
import { SESSION_STATUSES } from '../../constants/sessions';
import { AREA_TINTS } from '../../constants/theme';
import { formatByteSize } from '../../utils/byteSizes';
import { formatDayAndTime, formatRelativeTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { getPageTitle } from '../../utils/pages/pageLabels';
import Artwork from '../ui/Artwork';
import Avatar from '../ui/Avatar';
import Row from '../ui/Row';
import HighlightedText from './HighlightedText';

const pickIcon = ({ icon, tint }) => ({ icon, tint });

const DESCRIBERS_BY_TYPE = {
  project: ({ date }, id) => ({
    leading: <Artwork id={id} size={44} />,
    facts: [formatRelativeTime(date)],
  }),
  page: ({ kind, excerpt, date, isSessionPlan }) => ({
    ...pickIcon(PAGE_KINDS[kind]),
    facts: [isSessionPlan && 'Session plan', excerpt ?? formatRelativeTime(date)],
  }),
  file: ({ kind, mediaType, sizeBytes, date }) => ({
    ...getFileAppearance({ kind, mediaType }),
    facts: [formatByteSize(sizeBytes), formatRelativeTime(date)],
  }),
  session: ({ status, date }) => ({
    icon: CalendarClock,
    tint: AREA_TINTS.sessions,
    facts: [SESSION_STATUSES[status].label, date && formatDayAndTime(date)],
  }),
  product: ({ kind, status, priceMinor, currency, user }) => ({
    ...pickIcon(PRODUCT_TYPES[kind]),
    facts: [
      PRODUCT_TYPES[kind].label,
      formatMoney(priceMinor, currency),
      status === 'draft' && 'Not published',
      user?.displayName,
    ],
  }),
  user: ({ user }) => ({ leading: <Avatar user={user} size={44} />, facts: [`@${user.handle}`] }),
};

/**
 * @param {import('../../api/schema').components['schemas']['ItemSummary']} props.item
 * @param {string} [props.query] Search text to highlight.
 */
export default function ItemRow({ item, query = '', ...rowProps }) {
  const { facts, ...appearance } = DESCRIBERS_BY_TYPE[item.type](item.details, item.id);
  return (
    <Row
      {...appearance}
      title={<HighlightedText text={getPageTitle(item)} query={query} />}
      subtitle={
        <HighlightedText
          text={facts.filter(Boolean).join(' · ')}
          query={item.details.excerpt ? query : ''}
        />
      }
      {...rowProps}
    />
  );
}
