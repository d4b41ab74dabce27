import { useNavigation } from '@react-navigation/native';
import Rocket from 'lucide-react-native/icons/rocket';
import { useCreateProduct } from '../../api/products';
import { useQueueProjectItem } from '../../api/projects';
import { useApiForm } from '../../hooks/useApiForm';
import { playHaptic } from '../../services/device/haptics';
import { convertToLaunchValues, convertToProductFields } from '../../utils/launchForms';
import Button from '../ui/Button';
import DiscardGuard from '../ui/DiscardGuard';
import ErrorText from '../ui/ErrorText';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import Stack from '../ui/Stack';
import LaunchFields from './LaunchFields';

/** @param {object} props.initialFields A `type`, and optionally a title or a template's fields. */
export default function NewLaunchForm({
  header,
  initialFields,
  currencies,
  templateId,
  projectId,
}) {
  const { type } = initialFields;
  const navigation = useNavigation();
  const createProduct = useCreateProduct();
  const queueProjectItem = useQueueProjectItem(projectId);
  const initialValues = convertToLaunchValues({ ...initialFields, currency: currencies[0] });
  const form = useApiForm({
    defaultValues: { ...initialValues, status: 'live' },
    fieldsByErrorCode: { date_in_past: 'day' },
    async onSubmit(values) {
      const { status, currency } = values;
      const fields = convertToProductFields(values, initialValues);
      const { id } = await createProduct.mutateAsync({
        ...fields,
        type,
        status,
        currency,
        templateId,
      });
      queueProjectItem('product', id);
      playHaptic('success');
      if (status === 'live') {
        navigation.popTo('EventManager', { publishedProductId: id });
      } else {
        navigation.replace('Launch', { productId: id });
      }
    },
  });

  function submitWithStatus(status) {
    form.setValue('status', status);
    form.submit();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorText message={form.errorMessage} />
          <Stack isRow gap="sm">
            <Button
              label="Save draft"
              variant="secondary"
              isFlexible
              requiresConnection
              isDisabled={form.isSubmitting}
              onPress={() => submitWithStatus('draft')}
            />
            <Button
              label="Publish"
              icon={Rocket}
              isFlexible
              requiresConnection
              isLoading={form.isSubmitting}
              onPress={() => submitWithStatus('live')}
            />
          </Stack>
        </>
      }
    >
      <ScrollContent>
        <LaunchFields control={form.control} type={type} currencies={currencies} />
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}
