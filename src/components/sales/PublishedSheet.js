import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useProduct } from '../../api/products';
import LinkActions from '../sharing/LinkActions';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import QueryView from '../ui/QueryView';
import RowGroup from '../ui/RowGroup';
import Sheet from '../ui/Sheet';
import Skeleton from '../ui/Skeleton';
import ProductRow from './ProductRow';

function getNextStep({ type }) {
  return type === 'preorder'
    ? { label: 'Choose what buyers get', routeName: 'Launch' }
    : { label: 'Add a cover and more', routeName: 'LaunchPageEditor' };
}

function PublishedLink({ productId, onOpenScreen }) {
  return (
    <QueryView query={useProduct(productId)} skeleton={<Skeleton rowCount={2} />} isCompact>
      {(product) => (
        <>
          <RowGroup>
            <ProductRow product={product} />
          </RowGroup>
          <LinkActions url={product.publicUrl} title={product.title} />
          <AppText variant="caption">
            Anyone with this link can open your page, with or without the app.
          </AppText>
          <Button
            label={getNextStep(product).label}
            variant="secondary"
            onPress={() => onOpenScreen(getNextStep(product).routeName)}
          />
        </>
      )}
    </QueryView>
  );
}

/** Hands over the link of a launch that has just been published. It opens once for each id. */
export default function PublishedSheet({ productId }) {
  const navigation = useNavigation();
  const [dismissedProductId, setDismissedProductId] = useState(undefined);
  const dismissSheet = () => setDismissedProductId(productId);

  function openScreen(routeName) {
    dismissSheet();
    navigation.navigate(routeName, { productId });
  }

  return (
    <Sheet title="You’re live" isOpen={productId !== dismissedProductId} onClose={dismissSheet}>
      <PublishedLink productId={productId} onOpenScreen={openScreen} />
      <Button label="Done" onPress={dismissSheet} />
    </Sheet>
  );
}
