import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useSales } from '../../api/orders';
import { useProduct } from '../../api/products';
import MessageButton from '../../components/messages/MessageButton';
import PersonRow from '../../components/people/PersonRow';
import LaunchHeader from '../../components/sales/LaunchHeader';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import RefundSheet from '../../components/wallet/RefundSheet';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { formatDay, formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';

export default function LaunchSalesScreen({ route }) {
  const { productId } = route.params;
  const salesQuery = useSales(productId);
  const isService = useProduct(productId).data?.type === 'service';
  const refundSheet = useSheet();

  function renderSale(sale) {
    const { buyer, quantity, amountMinor, currency, status, paidAt } = sale;
    const amount = amountMinor === 0 ? 'Guest' : formatMoney(amountMinor, currency);
    const actionLabel = amountMinor === 0 ? 'Take back' : 'Refund';
    return (
      <PersonRow
        user={buyer}
        subtitle={[amount, quantity > 1 && formatCount(quantity, 'ticket'), formatTime(paidAt)]
          .filter(Boolean)
          .join(' · ')}
        action={
          status === 'paid' ? (
            <Stack isRow>
              {isService ? <MessageButton user={buyer} isIconOnly /> : null}
              <Button
                variant="link"
                label={actionLabel}
                accessibilityLabel={`${actionLabel}: ${buyer.displayName}`}
                requiresConnection
                onPress={() => refundSheet.openWith(sale)}
              />
            </Stack>
          ) : (
            <Chip label="Refunded" />
          )
        }
      />
    );
  }

  return (
    <Screen header={<LaunchHeader productId={productId} title="Sales and refunds" />}>
      <PagedList
        query={salesQuery}
        renderItem={renderSale}
        getSectionTitle={(sale) => formatDay(sale.paidAt)}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            tint={COLORS.success}
            title="No sales yet"
            message="Share your link, and each order shows up here."
          />
        }
      />
      <RefundSheet {...refundSheet.props} order={refundSheet.value} />
    </Screen>
  );
}
