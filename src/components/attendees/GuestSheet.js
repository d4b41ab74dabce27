import { useState } from 'react';
import { useAddGuest } from '../../api/tickets';
import { MAX_TICKET_QUANTITY } from '../../constants/productTypes';
import { useToast } from '../../contexts/ToastContext';
import PersonSearch from '../people/PersonSearch';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Stepper from '../ui/Stepper';

function GuestForm({ product, onClose }) {
  const addGuest = useAddGuest(product.id);
  const { showToast } = useToast();
  const [quantity, setQuantity] = useState(1);

  function confirmInvitation() {
    onClose();
    showToast('Guest added. We’ve emailed them the QR code.');
  }

  function inviteGuest(invitee) {
    addGuest.mutate({ ...invitee, quantity }, { onSuccess: confirmInvitation });
  }

  return (
    <>
      {product.type === 'ticket' ? (
        <Row
          title="Free tickets"
          action={
            <Stepper
              value={quantity}
              maxValue={MAX_TICKET_QUANTITY}
              unit="tickets"
              onChange={setQuantity}
            />
          }
        />
      ) : null}
      <PersonSearch onSelect={inviteGuest}>
        <AppText variant="caption">
          A guest pays nothing, takes a seat and needs no account.
        </AppText>
      </PersonSearch>
    </>
  );
}

export default function GuestSheet({ product, ...sheetProps }) {
  return (
    <Sheet title="Add a guest" isTall {...sheetProps}>
      <GuestForm product={product} onClose={sheetProps.onClose} />
    </Sheet>
  );
}
