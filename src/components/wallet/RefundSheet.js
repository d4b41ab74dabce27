import { useRefundOrder } from '../../api/orders';
import { formatMoney } from '../../utils/money';
import ConfirmSheet from '../ui/ConfirmSheet';

/** @param {{ id: string, buyer: object, amountMinor: number, currency: string }} [props.order] */
export default function RefundSheet({ order, ...sheetProps }) {
  const refundOrder = useRefundOrder();
  if (!order) {
    return null;
  }
  const name = order.buyer.displayName;
  const amount = formatMoney(order.amountMinor, order.currency);
  const wording =
    order.amountMinor === 0
      ? {
          title: 'Take back these tickets?',
          message: `The guest tickets of ${name} stop working, and their seats are freed.`,
          confirmLabel: 'Take back',
        }
      : {
          title: 'Refund this order?',
          message: `${name} gets ${amount} back from your wallet, and loses everything in this order.`,
          confirmLabel: `Refund ${amount}`,
        };
  return (
    <ConfirmSheet
      {...sheetProps}
      {...wording}
      onConfirm={() => refundOrder.mutateAsync(order.id)}
    />
  );
}
