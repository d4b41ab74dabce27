import { useNavigation } from '@react-navigation/native';
import { usePurchaseProduct, useRestorePurchase } from '../api/orders';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { playHaptic } from '../services/device/haptics';
import { getErrorMessage } from '../utils/errors';

const MESSAGES_BY_ORDER_STATUS = {
  pending: 'Your payment is on its way. We’ll email you when it arrives.',
  refunded: 'That order couldn’t be kept, so your payment is refunded.',
};

/**
 * Buys a product or a pack, or restores an interrupted purchase, and tells the user how it went.
 *
 * @param {(order: object) => void} [options.onPaid]
 */
export function useCheckout({ onPaid } = {}) {
  const navigation = useNavigation();
  const { billing } = useServices();
  const purchase = usePurchaseProduct();
  const restoration = useRestorePurchase();
  const { invalidateResources } = useAccount();
  const { showToast } = useToast();

  function announceOrder(order) {
    if (order.status === 'paid') {
      playHaptic('success');
      showToast(`“${order.title}” is yours`);
      onPaid?.(order);
    } else if (order.paymentMethod === 'bank_transfer') {
      navigation.navigate('Order', { orderId: order.id });
    } else if (MESSAGES_BY_ORDER_STATUS[order.status]) {
      showToast(MESSAGES_BY_ORDER_STATUS[order.status]);
    }
  }

  function announceRestoration(order) {
    purchase.reset();
    if (order) {
      announceOrder(order);
    } else {
      showToast('Nothing to restore');
    }
  }

  return {
    isBusy: purchase.isPending || restoration.isPending,
    canRestore: Boolean(billing),
    isRestoring: restoration.isPending,
    /** The product or pack that is being paid for now. */
    activeItemId: purchase.isPending ? purchase.variables.productId : null,
    errorMessage: purchase.error && getErrorMessage(purchase.error),
    /** The user has paid, so they must be offered a restore instead of a second payment. */
    isInterrupted: purchase.error?.code === 'payment_unreported',
    buyItem: ({ id, priceMinor }, quantity = 1) =>
      purchase.mutate(
        { productId: id, quantity, expectedAmountMinor: priceMinor * quantity },
        // A refusal means that the page shows an outdated price or number of seats.
        { onSuccess: announceOrder, onError: () => invalidateResources(['products']) }
      ),
    restorePurchase: () => restoration.mutate(undefined, { onSuccess: announceRestoration }),
  };
}
