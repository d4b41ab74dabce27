import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useProduct, useUpdateProduct } from '../../api/products';
import CoverPicker from '../../components/sales/CoverPicker';
import LaunchBlockList from '../../components/sales/LaunchBlockList';
import Button from '../../components/ui/Button';
import DiscardGuard from '../../components/ui/DiscardGuard';
import FormSkeleton from '../../components/ui/FormSkeleton';
import Header from '../../components/ui/Header';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import { prepareLaunchBlocks } from '../../utils/launchBlocks';

function LaunchPageEditor({ product }) {
  const navigation = useNavigation();
  const updateProduct = useUpdateProduct(product.id);
  const [savedBlocks] = useState(product.blocks);
  const [blocks, setBlocks] = useState(savedBlocks);
  const [cover, setCover] = useState({ fileId: product.coverFileId, path: product.coverPath });

  function savePage() {
    updateProduct.mutate(
      { blocks: prepareLaunchBlocks(blocks), coverFileId: cover.fileId },
      { onSuccess: () => navigation.popTo('Launch', { productId: product.id }) }
    );
  }

  return (
    <Screen
      header={
        <Header title="Page" subtitle={product.title}>
          <Button
            label="Save"
            isCompact
            requiresConnection
            isLoading={updateProduct.isPending}
            onPress={savePage}
          />
        </Header>
      }
    >
      <LaunchBlockList
        blocks={blocks}
        onChange={setBlocks}
        header={<CoverPicker artworkId={product.id} cover={cover} onChange={setCover} />}
      />
      <DiscardGuard
        hasUnsavedInput={blocks !== savedBlocks || cover.fileId !== product.coverFileId}
      />
    </Screen>
  );
}

export default function LaunchPageEditorScreen({ route }) {
  return (
    <QueryScreen
      query={useProduct(route.params.productId)}
      title="Page"
      skeleton={<FormSkeleton />}
    >
      {(product) => <LaunchPageEditor product={product} />}
    </QueryScreen>
  );
}
