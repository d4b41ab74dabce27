import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useSales } from '../../api/orders';
import PersonRow from '../../components/people/PersonRow';
import LaunchEmptyState from '../../components/sales/LaunchEmptyState';
import LaunchHeader from '../../components/sales/LaunchHeader';
import Chip from '../../components/ui/Chip';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import OrderMenu from '../../components/wallet/OrderMenu';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { formatDay, formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';

function describeSale({ quantity, amountMinor, currency, paidAt }) {
  const parts = [
    amountMinor === 0 ? 'Guest' : formatMoney(amountMinor, currency),
    quantity > 1 && formatCount(quantity, 'ticket'),
    formatTime(paidAt),
  ];
  return parts.filter(Boolean).join(' · ');
}

export default function LaunchSalesScreen({ route }) {
  const { productId } = route.params;
  const salesQuery = useSales(productId);
  const menu = useSheet();

  function renderSale(sale) {
    const statusProps =
      sale.status === 'paid'
        ? { hasChevron: true, onPress: () => menu.openWith(sale) }
        : { trailing: <Chip label={sale.amountMinor === 0 ? 'Taken back' : 'Refunded'} /> };
    return <PersonRow user={sale.buyer} subtitle={describeSale(sale)} {...statusProps} />;
  }

  return (
    <Screen header={<LaunchHeader productId={productId} title="Sales and refunds" />}>
      <PagedList
        query={salesQuery}
        renderItem={renderSale}
        getSectionTitle={(sale) => formatDay(sale.paidAt)}
        emptyState={
          <LaunchEmptyState
            productId={productId}
            icon={ReceiptText}
            tint={COLORS.success}
            title="No sales yet"
            message="Each order shows up here once it’s paid."
          />
        }
      />
      <OrderMenu {...menu.props} order={menu.value} />
    </Screen>
  );
}
