import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useProduct } from '../../api/products';
import { useUndoCheckIn } from '../../api/tickets';
import ScanResults from '../../components/attendees/ScanResults';
import TicketList from '../../components/attendees/TicketList';
import TicketRow from '../../components/attendees/TicketRow';
import TicketScanner from '../../components/attendees/TicketScanner';
import LaunchHeader from '../../components/sales/LaunchHeader';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import DiscardGuard from '../../components/ui/DiscardGuard';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { COLORS } from '../../constants/theme';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { useTicketScans } from '../../hooks/useTicketScans';

export default function CheckInScreen({ route }) {
  const { productId } = route.params;
  const { data: event } = useProduct(productId);
  const isOnline = useIsOnline();
  const { scans, submitCode, removeScan } = useTicketScans(productId);
  const undoCheckIn = useUndoCheckIn(productId);
  const [searchText, setSearchText] = useState('');

  function renderAction({ id, attendee, checkedInAt }) {
    const { label, ...buttonProps } = checkedInAt
      ? {
          label: 'Undo',
          variant: 'link',
          onPress: () => undoCheckIn.mutate(id, { onSuccess: () => removeScan(id) }),
        }
      : {
          label: 'Check in',
          variant: 'secondary',
          onPress: () => submitCode(id),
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
      hasOfflineNotice={false}
      controls={
        <>
          {isOnline ? null : (
            <Chip
              icon={CloudOff}
              label="Offline · check-in needs a connection"
              tint={COLORS.highlight}
            />
          )}
          <SearchField
            placeholder="Search by name"
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      footer={scans.length > 0 ? <ScanResults scans={scans} onRetry={submitCode} /> : null}
    >
      <TicketList
        productId={productId}
        searchText={searchText}
        header={searchText === '' ? <TicketScanner onScan={submitCode} /> : null}
        renderItem={(ticket) => (
          <TicketRow
            ticket={ticket}
            leading={null}
            action={ticket.isRefunded ? null : renderAction(ticket)}
          />
        )}
      />
      <DiscardGuard
        hasUnsavedInput={scans.some(({ status }) => status === 'failed')}
        title="Leave without these scans?"
        message="Scans that got no answer are lost, and their tickets can still be used."
        confirmLabel="Leave"
        cancelLabel="Stay"
      />
    </Screen>
  );
}
