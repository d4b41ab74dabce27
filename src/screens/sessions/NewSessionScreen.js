import { useSessionTemplates } from '../../api/sessions';
import CategoryTiles from '../../components/sessions/CategoryTiles';
import Header from '../../components/ui/Header';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';

export default function NewSessionScreen({ navigation, route }) {
  const templatesQuery = useSessionTemplates();
  const openCategory = (category) =>
    navigation.navigate('SessionTemplates', { ...route.params, category });
  return (
    <Screen header={<Header title="New session" subtitle="What kind of work is it?" />}>
      <ScrollContent>
        <QueryView
          query={templatesQuery}
          skeleton={<Skeleton cardHeights={[74, 124, 124, 124]} rowCount={0} />}
        >
          {(templates) => <CategoryTiles templates={templates} onSelect={openCategory} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
