import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { PRODUCT_TYPES } from '../../constants/productTypes';
import { COLORS, SPACING } from '../../constants/theme';
import { formatShortLaunchDay } from '../../utils/launchDates';
import { formatCount } from '../../utils/text';
import Chip from '../ui/Chip';
import Meter from '../ui/Meter';
import LaunchStatusChip from './LaunchStatusChip';
import ProductRow from './ProductRow';

function formatSoldCount({ type, soldCount, seats }) {
  const { soldUnit } = PRODUCT_TYPES[type];
  return seats
    ? `${soldCount} of ${formatCount(seats, soldUnit)}`
    : formatCount(soldCount, soldUnit);
}

/** A seller's own launch, with its sales and what waits for them. It opens `routeName`. */
export default function LaunchRow({ product, routeName = 'Launch', hasMeter }) {
  const navigation = useNavigation();
  const { id, seats, soldCount, pendingApplicationCount } = product;
  return (
    <ProductRow
      product={product}
      subtitle={`${formatShortLaunchDay(product)} · ${formatSoldCount(product)}`}
      trailing={
        pendingApplicationCount > 0 ? (
          <Chip label={`${pendingApplicationCount} to review`} tint={COLORS.highlight} />
        ) : (
          <LaunchStatusChip product={product} />
        )
      }
      onPress={() => navigation.navigate(routeName, { productId: id })}
    >
      {hasMeter && seats ? (
        <Meter label="Sold" fraction={soldCount / seats} style={styles.meter} />
      ) : null}
    </ProductRow>
  );
}

const styles = StyleSheet.create({
  meter: { marginVertical: SPACING.xs },
});
