import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useLibraryItems } from '../../api/library';
import { PRODUCT_TYPES } from '../../constants/productTypes';
import { COLORS } from '../../constants/theme';
import { useCheckout } from '../../hooks/useCheckout';
import { formatShortLaunchDay } from '../../utils/launchDates';
import { formatCount } from '../../utils/text';
import ProductRow from '../sales/ProductRow';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import OpenRequests from './OpenRequests';
import RestorePurchasesButton from './RestorePurchasesButton';

function describeItem(item) {
  const { type, tickets, seller } = item;
  const kind =
    type === 'ticket' ? formatCount(tickets.length, 'ticket') : PRODUCT_TYPES[type].label;
  const parts = [
    type !== 'preorder' && kind,
    type !== 'service' && formatShortLaunchDay(item),
    seller.displayName,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Everything that the user has bought. It fills a Screen. */
export default function LibraryList() {
  const navigation = useNavigation();
  const itemsQuery = useLibraryItems();
  const checkout = useCheckout();

  return (
    <PagedList
      query={itemsQuery}
      header={<OpenRequests />}
      getSectionTitle={() => 'Yours for good'}
      renderItem={(item) => (
        <ProductRow
          product={item}
          subtitle={describeItem(item)}
          hasChevron
          onPress={() => navigation.navigate('LibraryItem', { productId: item.productId })}
        />
      )}
      emptyState={
        <EmptyState
          icon={LibraryBig}
          tint={COLORS.accent}
          title="Nothing bought yet"
          message="Music, films and tickets that you buy stay here for good, and use none of your space."
          action={{
            label: 'Discover people',
            onPress: () => navigation.navigate('CircleMembers', { group: 'discover' }),
          }}
        />
      }
      ListFooterComponent={<RestorePurchasesButton checkout={checkout} />}
    />
  );
}
