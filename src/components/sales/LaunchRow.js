import { useNavigation } from '@react-navigation/native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatShortLaunchDay } from '../../utils/launchDates';
import { formatSoldCount } from '../../utils/products';
import LaunchStatusChip from './LaunchStatusChip';
import ProductRow from './ProductRow';

/** A seller's own launch, with its sales and what waits for them. It opens `routeName`. */
export default function LaunchRow({ product, routeName = 'Launch' }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const statusChip = <LaunchStatusChip product={product} showsApplications />;
  return (
    <ProductRow
      product={product}
      subtitle={`${formatShortLaunchDay(product)} · ${formatSoldCount(product)}`}
      trailing={isNarrow ? null : statusChip}
      onPress={() => navigation.navigate(routeName, { productId: product.id })}
    >
      {isNarrow ? statusChip : null}
    </ProductRow>
  );
}
