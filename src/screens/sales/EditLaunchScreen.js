import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useProduct, useUpdateProduct } from '../../api/products';
import FormPlaceholder from '../../components/sales/FormPlaceholder';
import LaunchFields from '../../components/sales/LaunchFields';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import DiscardGuard from '../../components/ui/DiscardGuard';
import ErrorText from '../../components/ui/ErrorText';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import { useApiForm } from '../../hooks/useApiForm';
import { convertToLaunchValues, convertToProductFields } from '../../utils/launchForms';

function EditLaunchForm({ header, product }) {
  const navigation = useNavigation();
  const updateProduct = useUpdateProduct(product.id);
  const [initialValues] = useState(() => convertToLaunchValues(product));
  const form = useApiForm({
    defaultValues: initialValues,
    fieldsByErrorCode: {
      date_in_past: 'day',
      already_delivered: 'day',
      seats_already_taken: 'seats',
    },
    async onSubmit(values) {
      await updateProduct.mutateAsync(convertToProductFields(values, initialValues));
      navigation.popTo('Launch', { productId: product.id });
    },
  });

  const footer = (
    <>
      {product.soldCount > 0 ? (
        <AppText variant="caption" isCentered>
          Buyers get an email if the date or venue changes.
        </AppText>
      ) : null}
      <ErrorText message={form.errorMessage} />
      <Button label="Save" requiresConnection isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <LaunchFields control={form.control} type={product.type} />
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}

export default function EditLaunchScreen({ route }) {
  const productQuery = useProduct(route.params.productId);
  const header = <Header title="Details" subtitle={productQuery.data?.title} />;
  return productQuery.data ? (
    <EditLaunchForm header={header} product={productQuery.data} />
  ) : (
    <FormPlaceholder header={header} query={productQuery} />
  );
}
