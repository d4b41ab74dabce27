import MessageCircle from 'lucide-react-native/icons/message-circle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { useSheet } from '../../hooks/useSheet';
import MenuSheet from '../ui/MenuSheet';
import RefundSheet from './RefundSheet';

/**
 * What a seller can do with a paid order, around the caller's own `items`.
 *
 * @param {{ id: string, buyer: object, quantity: number, amountMinor: number, currency: string }} [props.order]
 */
export default function OrderMenu({ order, items = [], ...sheetProps }) {
  const openConversation = useOpenConversation();
  const refundSheet = useSheet();
  if (!order) {
    return null;
  }

  const { buyer, amountMinor } = order;
  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={buyer.displayName}
        items={[
          !buyer.isInvited && {
            icon: MessageCircle,
            label: 'Message',
            onPress: () => openConversation(buyer),
          },
          ...items,
          {
            icon: Undo2,
            label: amountMinor === 0 ? 'Take back tickets' : 'Refund order',
            isDestructive: true,
            requiresConnection: true,
            onPress: refundSheet.open,
          },
        ]}
      />
      <RefundSheet {...refundSheet.props} order={order} />
    </>
  );
}
