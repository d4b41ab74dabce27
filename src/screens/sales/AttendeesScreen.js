import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useProduct } from '../../api/products';
import GuestSheet from '../../components/attendees/GuestSheet';
import TicketList from '../../components/attendees/TicketList';
import TicketRow from '../../components/attendees/TicketRow';
import CsvExportButton from '../../components/sales/CsvExportButton';
import LaunchHeader from '../../components/sales/LaunchHeader';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import OrderMenu from '../../components/wallet/OrderMenu';
import { COLORS } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useSheet } from '../../hooks/useSheet';

export default function AttendeesScreen({ route }) {
  const { productId } = route.params;
  const { data: product } = useProduct(productId);
  const [searchText, setSearchText] = useState('');
  const copyText = useCopyText();
  const guestSheet = useSheet();
  const menu = useSheet();
  const selectedTicket = menu.value;

  return (
    <Screen
      header={
        <LaunchHeader productId={productId} title="Attendees">
          <CsvExportButton name="Attendees" path={`/products/${productId}/tickets/export`} />
          <IconButton
            icon={UserPlus}
            label="Add a guest"
            isDisabled={!product}
            onPress={guestSheet.open}
          />
        </LaunchHeader>
      }
      controls={
        <SearchField placeholder="Search by name" value={searchText} onChangeText={setSearchText} />
      }
    >
      <TicketList
        productId={productId}
        searchText={searchText}
        emptyAction={{ label: 'Add a guest', onPress: guestSheet.open }}
        renderItem={(ticket) => (
          <TicketRow
            ticket={ticket}
            trailing={ticket.checkedInAt ? <CircleCheck size={22} color={COLORS.success} /> : null}
            hasChevron={!ticket.isRefunded}
            onPress={ticket.isRefunded ? undefined : () => menu.openWith(ticket)}
          />
        )}
      />
      {product ? <GuestSheet {...guestSheet.props} product={product} /> : null}
      <OrderMenu
        {...menu.props}
        order={
          selectedTicket && {
            ...selectedTicket,
            id: selectedTicket.orderId,
            buyer: selectedTicket.attendee,
          }
        }
        items={[
          selectedTicket?.email && {
            icon: Copy,
            label: 'Copy email address',
            description: selectedTicket.email,
            onPress: () => copyText(selectedTicket.email),
          },
        ]}
      />
    </Screen>
  );
}
