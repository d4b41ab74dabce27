import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Tent from 'lucide-react-native/icons/tent';
import { useOwnApplications } from '../../api/camps';
import { usePendingOrders } from '../../api/orders';
import { APPLICATION_STATUSES, PRODUCT_TYPES } from '../../constants/productTypes';
import { COLORS } from '../../constants/theme';
import { formatMoney } from '../../utils/money';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import LoadMoreButton from '../ui/LoadMoreButton';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** What is not in the library yet: unpaid orders, and applications to Camps. */
export default function OpenRequests() {
  const navigation = useNavigation();
  const { data: orders = [] } = usePendingOrders();
  const applicationsQuery = useOwnApplications();
  const applications = applicationsQuery.data ?? [];
  if (orders.length + applications.length === 0) {
    return null;
  }

  return (
    <>
      <AppText role="heading" variant="overline">
        In progress
      </AppText>
      <RowGroup>
        {orders.map(({ id, title, amountMinor, currency }) => (
          <Row
            key={id}
            icon={Hourglass}
            tint={COLORS.highlight}
            title={title}
            subtitle={`Awaiting payment · ${formatMoney(amountMinor, currency)}`}
            hasChevron
            onPress={() => navigation.navigate('Order', { orderId: id })}
          />
        ))}
        {applications.map(({ id, title, slug, seller, status }) => (
          <Row
            key={id}
            icon={Tent}
            tint={PRODUCT_TYPES.camp.tint}
            title={title}
            subtitle={status === 'accepted' ? 'Pay to keep your seat' : 'Your application'}
            trailing={<Chip {...APPLICATION_STATUSES[status]} />}
            onPress={() => navigation.navigate('Product', { handle: seller.handle, slug })}
          />
        ))}
      </RowGroup>
      <LoadMoreButton query={applicationsQuery} />
    </>
  );
}
