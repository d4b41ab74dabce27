import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { PRODUCT_TYPES } from '../../constants/productTypes';
import { SPACING } from '../../constants/theme';
import { formatShortLaunchDay } from '../../utils/launchDates';
import { formatSoldCount, getProductTypeLabel } from '../../utils/products';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Meter from '../ui/Meter';
import Stack from '../ui/Stack';
import LaunchStatusChip from './LaunchStatusChip';
import ProductRow from './ProductRow';

/** A launch in the event manager. */
export default function LaunchCard({ product }) {
  const navigation = useNavigation();
  const { id: productId, type, seats, soldCount } = product;
  const { tint } = PRODUCT_TYPES[type];
  return (
    <Card
      tint={tint}
      onPress={() => navigation.navigate('Launch', { productId })}
      style={styles.card}
    >
      <ProductRow
        product={product}
        subtitle={`${getProductTypeLabel(product)} · ${formatShortLaunchDay(product)}`}
        hasChevron
      />
      <Stack gap="sm">
        <Stack isRow>
          <AppText variant="captionStrong" isTabular style={styles.soldCount}>
            {formatSoldCount(product)}
          </AppText>
          <LaunchStatusChip product={product} showsApplications />
        </Stack>
        {seats ? <Meter label="Sold" fraction={soldCount / seats} color={tint} /> : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  soldCount: { flex: 1 },
});
