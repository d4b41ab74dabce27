import Eye from 'lucide-react-native/icons/eye';
import Rocket from 'lucide-react-native/icons/rocket';
import { StyleSheet } from 'react-native';
import { useProduct, useUpdateProduct } from '../../api/products';
import LaunchFigures from '../../components/sales/LaunchFigures';
import LaunchMenu from '../../components/sales/LaunchMenu';
import LaunchStatusChip from '../../components/sales/LaunchStatusChip';
import LaunchTools from '../../components/sales/LaunchTools';
import PreorderFiles from '../../components/sales/PreorderFiles';
import LinkActions from '../../components/sharing/LinkActions';
import AppText from '../../components/ui/AppText';
import Artwork from '../../components/ui/Artwork';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import Stack from '../../components/ui/Stack';
import { PRODUCT_TYPES } from '../../constants/productTypes';
import { SPACING } from '../../constants/theme';
import { getAccessibleData } from '../../utils/errors';
import { formatShortLaunchDay } from '../../utils/launchDates';
import { formatMoney } from '../../utils/money';
import { getProductTypeLabel } from '../../utils/products';
import { isLongTitle } from '../../utils/text';

function LaunchSummary({ product }) {
  const updateProduct = useUpdateProduct(product.id);
  return (
    <Card tint={PRODUCT_TYPES[product.type].tint} style={styles.summary}>
      <Stack isRow>
        <Artwork id={product.id} imagePath={product.coverPath} size={76} />
        <Stack gap="xs" isFlexible>
          <AppText variant={isLongTitle(product.title) ? 'subheading' : 'heading'}>
            {product.title}
          </AppText>
          <AppText variant="caption">
            {formatShortLaunchDay(product)} · {formatMoney(product.priceMinor, product.currency)}
          </AppText>
          <LaunchStatusChip product={product} />
        </Stack>
      </Stack>
      {product.status === 'draft' ? (
        <Button
          label="Publish"
          icon={Rocket}
          requiresConnection
          isLoading={updateProduct.isPending}
          onPress={() => updateProduct.mutate({ status: 'live' })}
        />
      ) : (
        <LinkActions url={product.publicUrl} title={product.title} />
      )}
    </Card>
  );
}

export default function LaunchScreen({ navigation, route }) {
  const productQuery = useProduct(route.params.productId);
  const product = getAccessibleData(productQuery);
  const openPage = () =>
    navigation.navigate('Product', { handle: product.seller.handle, slug: product.slug });

  return (
    <Screen
      header={
        <Header title={product ? getProductTypeLabel(product) : 'Launch'}>
          {product ? (
            <>
              <IconButton icon={Eye} label="View the page" onPress={openPage} />
              <LaunchMenu product={product} />
            </>
          ) : null}
        </Header>
      }
    >
      <ScrollContent onRefresh={productQuery.refetch}>
        <QueryView query={productQuery} skeleton={<Skeleton cardHeights={[190, 76]} />}>
          {() => (
            <>
              <LaunchSummary product={product} />
              <LaunchFigures product={product} />
              {product.type === 'preorder' ? <PreorderFiles product={product} /> : null}
              <LaunchTools product={product} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
