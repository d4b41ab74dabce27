import { useState } from 'react';
import { useProduct } from '../../api/products';
import { useCheckInTicket, useUndoCheckIn } from '../../api/tickets';
import CheckInResult from '../../components/attendees/CheckInResult';
import TicketList from '../../components/attendees/TicketList';
import TicketRow from '../../components/attendees/TicketRow';
import TicketScanner from '../../components/attendees/TicketScanner';
import LaunchHeader from '../../components/sales/LaunchHeader';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { COLORS } from '../../constants/theme';
import { playHaptic } from '../../services/device/haptics';

export default function CheckInScreen({ route }) {
  const { productId } = route.params;
  const { data: event } = useProduct(productId);
  const checkIn = useCheckInTicket(productId);
  const undoCheckIn = useUndoCheckIn(productId);
  const [searchText, setSearchText] = useState('');

  function admitTicket(code) {
    checkIn.mutate(code, {
      onSuccess: () => playHaptic('success'),
      onError: () => playHaptic('error'),
    });
  }

  function renderAction({ id, attendee, checkedInAt }) {
    const { label, ...buttonProps } = checkedInAt
      ? {
          label: 'Undo',
          variant: 'link',
          onPress: () => undoCheckIn.mutate(id, { onSuccess: checkIn.reset }),
        }
      : {
          label: 'Check in',
          variant: 'secondary',
          isDisabled: checkIn.isPending,
          onPress: () => admitTicket(id),
        };
    return (
      <Button
        {...buttonProps}
        label={label}
        accessibilityLabel={`${label}: ${attendee.displayName}`}
        isCompact
        requiresConnection
      />
    );
  }

  return (
    <Screen
      header={
        <LaunchHeader productId={productId} title="Check-in">
          {event ? (
            <AppText variant="bodyStrong" color={COLORS.accent} isTabular>
              {event.checkedInCount} of {event.soldCount} in
            </AppText>
          ) : null}
        </LaunchHeader>
      }
      controls={
        <SearchField placeholder="Search by name" value={searchText} onChangeText={setSearchText} />
      }
      footer={
        checkIn.data || checkIn.error ? (
          <CheckInResult ticket={checkIn.data} error={checkIn.error} />
        ) : null
      }
    >
      <TicketList
        productId={productId}
        searchText={searchText}
        header={searchText === '' ? <TicketScanner onScan={admitTicket} /> : null}
        renderItem={(ticket) => (
          <TicketRow ticket={ticket} action={ticket.isRefunded ? null : renderAction(ticket)} />
        )}
      />
    </Screen>
  );
}
