import { useRefundOrder } from '../../api/orders';
import { useWallet } from '../../api/wallet';
import { COLORS } from '../../constants/theme';
import { formatMoney } from '../../utils/money';
import AppText from '../ui/AppText';
import ConfirmSheet from '../ui/ConfirmSheet';

function describeRefund({ buyer, quantity, amountMinor, currency }) {
  const name = buyer.displayName;
  const allTickets = quantity === 2 ? 'both tickets' : `all ${quantity} tickets`;
  if (amountMinor === 0) {
    return {
      title: quantity > 1 ? `Take back ${allTickets}?` : 'Take back this ticket?',
      message: `${name} is told, and the seats are free again.`,
      confirmLabel: 'Take back',
    };
  }
  const amount = formatMoney(amountMinor, currency);
  const consequence =
    quantity > 1
      ? 'A refund covers the whole order: one ticket can’t be refunded alone.'
      : 'The purchase leaves their library.';
  return {
    title: quantity > 1 ? `Refund ${allTickets}?` : 'Refund this order?',
    message: `${name} gets ${amount} back from your wallet. ${consequence}`,
    confirmLabel: `Refund ${amount}`,
  };
}

export default function RefundSheet({ order, ...sheetProps }) {
  const refundOrder = useRefundOrder();
  const { data: wallet } = useWallet();
  // Once the refund is requested, the balance may already include it.
  const isRequested = refundOrder.variables === order.id && !refundOrder.isError;
  const isOverdrawing =
    !isRequested && order.amountMinor > 0 && order.amountMinor > wallet?.balanceMinor;
  return (
    <ConfirmSheet
      {...sheetProps}
      {...describeRefund(order)}
      onConfirm={() => refundOrder.mutateAsync(order.id)}
    >
      {isOverdrawing ? (
        <AppText color={COLORS.highlight}>
          Your balance goes below zero, so payouts wait until new sales cover it.
        </AppText>
      ) : null}
    </ConfirmSheet>
  );
}
