import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { PRODUCT_TYPES } from '../../constants/productTypes';
import { COLORS } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatMoney } from '../../utils/money';
import { formatOrderTitle } from '../../utils/products';
import { getFirstName } from '../../utils/text';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

const TRANSFER_NOTES = { pending: 'On its way', failed: 'Failed' };

function describeEntry({ type, amountMinor, title, quantity, productType, transferStatus }) {
  const note = TRANSFER_NOTES[transferStatus];
  if (type === 'payout') {
    return amountMinor < 0
      ? { icon: Landmark, tint: COLORS.textMuted, title: 'Payout', note }
      : { icon: Landmark, tint: COLORS.highlight, title: 'Payout returned' };
  }
  const itemTitle = formatOrderTitle({ title, quantity });
  return type === 'refund'
    ? { icon: Undo2, tint: COLORS.danger, title: `Refund: ${itemTitle}`, note }
    : { icon: PRODUCT_TYPES[productType].icon, tint: COLORS.success, title: itemTitle };
}

/** A press on a sale that is not refunded calls `onSelectOrder` with the `order` of OrderMenu. */
export default function WalletEntryRow({ entry, timeText, onSelectOrder }) {
  const { amountMinor, currency, buyer } = entry;
  const { icon, note, ...rowProps } = describeEntry(entry);
  const isNarrow = useIsNarrow();
  const isCredit = amountMinor > 0;
  return (
    <Row
      {...rowProps}
      icon={isNarrow ? null : icon}
      subtitle={[buyer && getFirstName(buyer), timeText, note].filter(Boolean).join(' · ')}
      trailing={
        <AppText variant="bodyStrong" color={isCredit ? COLORS.success : COLORS.text} isTabular>
          {(isCredit ? '+' : '') + formatMoney(amountMinor, currency)}
        </AppText>
      }
      onPress={
        entry.orderStatus === 'paid'
          ? () => onSelectOrder({ ...entry, id: entry.orderId })
          : undefined
      }
    />
  );
}
