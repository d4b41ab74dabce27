import { useCampTemplates } from '../../api/camps';
import { useWallet } from '../../api/wallet';
import LaunchTypePicker from '../../components/sales/LaunchTypePicker';
import NewLaunchForm from '../../components/sales/NewLaunchForm';
import FormSkeleton from '../../components/ui/FormSkeleton';
import Header from '../../components/ui/Header';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import { PRODUCT_TYPES } from '../../constants/productTypes';

/** Its optional parameters `type`, `title` and `templateId` fill in the form. */
export default function NewLaunchScreen({ navigation, route }) {
  const { type, title, templateId, projectId } = route.params ?? {};
  const walletQuery = useWallet();
  const templatesQuery = useCampTemplates();
  const typeLabel = PRODUCT_TYPES[type]?.label;

  if (!typeLabel) {
    return (
      <Screen hasGlow header={<Header title="Launch" />}>
        <LaunchTypePicker
          onSelect={(selectedType) => navigation.setParams({ type: selectedType })}
        />
      </Screen>
    );
  }

  const requiredQueries = templateId ? [walletQuery, templatesQuery] : [walletQuery];
  const missingQuery = requiredQueries.find((query) => !query.data);
  if (missingQuery) {
    return <QueryScreen query={missingQuery} title="Launch" skeleton={<FormSkeleton />} />;
  }
  const template = templatesQuery.data?.find(({ id }) => id === templateId);
  return (
    <NewLaunchForm
      header={<Header title="Launch" subtitle={typeLabel} />}
      initialFields={{ title, ...template?.fields, type }}
      currencies={walletQuery.data.launchCurrencies}
      templateId={template?.id}
      projectId={projectId}
    />
  );
}
