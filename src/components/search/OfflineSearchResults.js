import { useNavigation } from '@react-navigation/native';
import { usePageList } from '../../api/pages';
import { usePageState, usePageStore } from '../../contexts/PagesContext';
import PageRow from '../pages/PageRow';
import AppText from '../ui/AppText';
import PagedList from '../ui/PagedList';
import NoResults from './NoResults';

export default function OfflineSearchResults({ query }) {
  const navigation = useNavigation();
  const { searchPages } = usePageStore();
  const { pages } = usePageList();
  const isLoaded = usePageState((state) => state.isLoaded);
  const results = query ? searchPages(query) : pages;
  return (
    <PagedList
      query={isLoaded ? { data: results } : { isPending: true }}
      header={<AppText variant="caption">Searching the pages on this phone.</AppText>}
      renderItem={(page) => (
        <PageRow
          page={page}
          query={query}
          onPress={() => navigation.navigate('Page', { pageId: page.id })}
        />
      )}
      emptyState={<NoResults query={query} />}
      keyboardDismissMode="on-drag"
    />
  );
}
