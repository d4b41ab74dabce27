import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { StyleSheet } from 'react-native';
import { useLibraryItem } from '../../api/library';
import PurchasedFiles from '../../components/library/PurchasedFiles';
import TicketCard from '../../components/library/TicketCard';
import MessageButton from '../../components/messages/MessageButton';
import LaunchFacts from '../../components/sales/LaunchFacts';
import ProductRow from '../../components/sales/ProductRow';
import AppText from '../../components/ui/AppText';
import Artwork from '../../components/ui/Artwork';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import QueryView from '../../components/ui/QueryView';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import { COLORS, SPACING } from '../../constants/theme';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { getAccessibleData } from '../../utils/errors';
import { formatShortLaunchDay } from '../../utils/launchDates';

function ReleaseHeader({ item, onOpenPage }) {
  return (
    <Stack gap="xs" style={styles.releaseHeader}>
      <Artwork id={item.id} imagePath={item.coverPath} style={styles.cover} />
      <AppText role="heading" variant="heading" isCentered>
        {item.title}
      </AppText>
      <AppText variant="caption" isCentered>
        {item.seller.displayName} · {formatShortLaunchDay(item)}
      </AppText>
      {onOpenPage ? <Button variant="link" label="View the page" onPress={onOpenPage} /> : null}
    </Stack>
  );
}

function Purchase({ item, isLoading }) {
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const { type, seller, slug, tickets, isPublic } = item;
  const openPage = isPublic
    ? () => navigation.navigate('Product', { handle: seller.handle, slug }, { pop: true })
    : undefined;

  if (type === 'preorder') {
    return (
      <>
        <ReleaseHeader item={item} onOpenPage={openPage} />
        <PurchasedFiles item={item} isLoading={isLoading} />
      </>
    );
  }
  return (
    <>
      <RowGroup>
        <ProductRow
          product={item}
          titleLineCount={3}
          subtitle={seller.displayName}
          hasChevron={isPublic}
          onPress={openPage}
        />
      </RowGroup>
      {type === 'service' ? (
        <EmptyState
          icon={Handshake}
          tint={COLORS.blue}
          title="You’re booked"
          message={`Arrange the details with ${seller.displayName}.`}
          action={{ label: 'Send a message', onPress: () => openConversation(seller) }}
        />
      ) : (
        <LaunchFacts product={item} />
      )}
      {tickets.map((ticket, index) => (
        <TicketCard
          key={ticket.id}
          ticket={ticket}
          title={`Ticket ${index + 1} of ${tickets.length}`}
        />
      ))}
    </>
  );
}

export default function LibraryItemScreen({ route }) {
  const itemQuery = useLibraryItem(route.params.productId);
  const seller = getAccessibleData(itemQuery)?.seller;
  return (
    <Screen
      header={
        <Header title="Library">
          {seller ? <MessageButton user={seller} isIconOnly /> : null}
        </Header>
      }
    >
      <ScrollContent onRefresh={itemQuery.refetch}>
        <QueryView query={itemQuery} skeleton={<Skeleton cardHeights={[70, 320]} rowCount={0} />}>
          {(item) => <Purchase item={item} isLoading={itemQuery.isFetching} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  releaseHeader: { alignItems: 'center' },
  cover: { width: 220, height: 220, marginBottom: SPACING.md },
});
