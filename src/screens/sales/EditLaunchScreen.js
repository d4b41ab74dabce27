import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useProduct, useUpdateProduct } from '../../api/products';
import LaunchFields from '../../components/sales/LaunchFields';
import FormScreen from '../../components/ui/FormScreen';
import FormSkeleton from '../../components/ui/FormSkeleton';
import QueryScreen from '../../components/ui/QueryScreen';
import { useApiForm } from '../../hooks/useApiForm';
import { convertToLaunchValues, convertToProductFields } from '../../utils/launchForms';

function EditLaunchForm({ product }) {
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

  return (
    <FormScreen
      form={form}
      title="Details"
      subtitle={product.title}
      note={product.soldCount > 0 ? 'Buyers get an email if the date or venue changes.' : null}
      submitLabel="Save"
    >
      <LaunchFields control={form.control} type={product.type} />
    </FormScreen>
  );
}

export default function EditLaunchScreen({ route }) {
  return (
    <QueryScreen
      query={useProduct(route.params.productId)}
      title="Details"
      skeleton={<FormSkeleton />}
    >
      {(product) => <EditLaunchForm product={product} />}
    </QueryScreen>
  );
}
