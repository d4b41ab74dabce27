import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { StyleSheet } from 'react-native';
import { useLibraryItem } from '../../api/library';
import PurchasedFiles from '../../components/library/PurchasedFiles';
import TicketCard from '../../components/library/TicketCard';
import MessageButton from '../../components/messages/MessageButton';
import LaunchFacts from '../../components/sales/LaunchFacts';
import ProductRow from '../../components/sales/ProductRow';
import Artwork from '../../components/ui/Artwork';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import QueryView from '../../components/ui/QueryView';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { COLORS } from '../../constants/theme';

function Purchase({ item }) {
  const navigation = useNavigation();
  const { type, seller, slug, tickets, isPublic } = item;
  const openPage = () =>
    navigation.navigate('Product', { handle: seller.handle, slug }, { pop: true });
  return (
    <>
      {type === 'preorder' ? (
        <Artwork id={item.id} imagePath={item.coverPath} style={styles.cover} />
      ) : null}
      <RowGroup>
        <ProductRow
          product={item}
          titleLineCount={3}
          subtitle={seller.displayName}
          hasChevron={isPublic}
          onPress={isPublic ? openPage : undefined}
        />
      </RowGroup>
      {type === 'service' ? (
        <EmptyState
          icon={Handshake}
          tint={COLORS.blue}
          title="You’re booked"
          message={`Arrange the details with ${seller.displayName}.`}
        />
      ) : (
        <LaunchFacts product={item} />
      )}
      {type === 'service' ? <MessageButton user={seller} /> : null}
      {type === 'preorder' ? <PurchasedFiles item={item} /> : null}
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
  return (
    <Screen header={<Header title="Library" />}>
      <ScrollContent onRefresh={itemQuery.refetch}>
        <QueryView query={itemQuery} skeleton={<Skeleton cardHeights={[70, 320]} rowCount={0} />}>
          {(item) => <Purchase item={item} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 10 },
});
