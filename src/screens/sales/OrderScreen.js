import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCancelOrder, useOrder } from '../../api/orders';
import TransferInstructions from '../../components/sales/TransferInstructions';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Chip from '../../components/ui/Chip';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import EmptyState from '../../components/ui/EmptyState';
import ErrorText from '../../components/ui/ErrorText';
import Header from '../../components/ui/Header';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import { COLORS } from '../../constants/theme';
import { useCheckout } from '../../hooks/useCheckout';
import { useSheet } from '../../hooks/useSheet';
import { formatLongDay, formatTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatOrderTitle } from '../../utils/products';

/** Ordering again on the same terms reuses the open order. */
function PayButton({ order: { productId, quantity, amountMinor, currency } }) {
  const checkout = useCheckout();
  const buttonProps = checkout.isInterrupted
    ? { label: 'Restore purchase', onPress: checkout.restorePurchase }
    : {
        label: `Pay ${formatMoney(amountMinor, currency)}`,
        onPress: () =>
          checkout.buyItem({ id: productId, priceMinor: amountMinor / quantity }, quantity),
      };
  return (
    <>
      <ErrorText message={checkout.errorMessage} />
      <Button {...buttonProps} requiresConnection isLoading={checkout.isBusy} />
    </>
  );
}

function PendingOrder({ order, onCancel }) {
  const { amountMinor, currency, expiresAt, checkout } = order;
  return (
    <>
      <Card tint={COLORS.highlight}>
        <Chip icon={Hourglass} label="Awaiting payment" tint={COLORS.highlight} />
        <AppText variant="display" color={COLORS.highlight} isTabular>
          {formatMoney(amountMinor, currency)}
        </AppText>
        <Stack gap="none">
          <AppText variant="bodyStrong">{formatOrderTitle(order)}</AppText>
          <AppText variant="caption">
            Held for you until {formatLongDay(expiresAt)}, {formatTime(expiresAt)}
          </AppText>
        </Stack>
      </Card>
      {checkout?.bankTransfer ? (
        <TransferInstructions order={order} />
      ) : (
        <PayButton order={order} />
      )}
      <Button label="Cancel this order" variant="secondary" requiresConnection onPress={onCancel} />
    </>
  );
}

function describeOutcome({ status, title, amountMinor, currency }) {
  if (status === 'paid') {
    return {
      icon: Check,
      tint: COLORS.success,
      title: 'Your payment arrived',
      message: `“${title}” is yours. Your receipt is in your inbox.`,
    };
  }
  if (status === 'refunded') {
    return {
      icon: Undo2,
      tint: COLORS.highlight,
      title: 'Refunded',
      message: `Your order for “${title}” couldn’t be kept. ${formatMoney(amountMinor, currency)} goes back the way you paid.`,
    };
  }
  return {
    icon: TimerOff,
    title: 'This order has ended',
    message:
      'It expired or was cancelled. If your payment is already on its way, you’ll get your order while it’s still available, or else your money back.',
  };
}

function OrderOutcome({ order }) {
  const navigation = useNavigation();
  const { status, packId, productId } = order;
  const action =
    status === 'paid' && !packId
      ? {
          label: 'Open in your library',
          onPress: () => navigation.replace('LibraryItem', { productId }),
        }
      : { label: 'Done', onPress: () => navigation.goBack() };
  return <EmptyState {...describeOutcome(order)} action={action} />;
}

export default function OrderScreen({ route }) {
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const cancelOrder = useCancelOrder();
  const cancellationSheet = useSheet();

  return (
    <Screen header={<Header title="Your order" />}>
      <ScrollContent onRefresh={orderQuery.refetch}>
        <QueryView query={orderQuery} skeleton={<Skeleton cardHeights={[164]} rowCount={5} />}>
          {(order) =>
            order.status === 'pending' ? (
              <PendingOrder order={order} onCancel={cancellationSheet.open} />
            ) : (
              <OrderOutcome order={order} />
            )
          }
        </QueryView>
      </ScrollContent>
      <ConfirmSheet
        {...cancellationSheet.props}
        title="Cancel this order?"
        message="It will no longer be held for you. If you’ve already sent the money, keep the order."
        confirmLabel="Cancel order"
        cancelLabel="Keep it"
        onConfirm={() => cancelOrder.mutateAsync(orderId)}
      />
    </Screen>
  );
}
