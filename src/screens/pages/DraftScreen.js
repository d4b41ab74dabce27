import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { usePageList } from '../../api/pages';
import DraftActions from '../../components/pages/DraftActions';
import ImportSheet from '../../components/pages/ImportSheet';
import NewPageMenu from '../../components/pages/NewPageMenu';
import PageMenu from '../../components/pages/PageMenu';
import PageRow from '../../components/pages/PageRow';
import ProjectList from '../../components/projects/ProjectList';
import NoResults from '../../components/search/NoResults';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import Segments from '../../components/ui/Segments';
import { usePageStore } from '../../contexts/PagesContext';
import { useSheet } from '../../hooks/useSheet';
import { getPageSection } from '../../utils/pages/pageLabels';

const SEGMENTS = [
  { value: 'all', label: 'All', includesPage: () => true },
  { value: 'mine', label: 'Mine', includesPage: (page) => page.permission === 'owner' },
  {
    value: 'shared',
    label: 'Shared',
    includesPage: (page) => page.permission !== 'owner' || page.sharedWith.length > 0,
  },
  // Lists projects, except during a search, which covers all pages.
  { value: 'projects', label: 'Projects', includesPage: () => true },
];

function NoPages({ searchText, segment, onCreate }) {
  if (searchText) {
    return <NoResults query={searchText} />;
  }
  if (segment === 'shared') {
    return (
      <EmptyState
        icon={Users}
        title="Nothing shared yet"
        message="Pages stay private until you share them. Open one and invite someone."
      />
    );
  }
  return (
    <EmptyState
      icon={PenLine}
      title="Start with a line"
      message="Lyrics, titles, scenes and plans. Everything saves as you type, even offline."
      action={{ label: 'Write your first page', onPress: onCreate }}
    />
  );
}

export default function DraftScreen({ navigation, route }) {
  const { searchPages } = usePageStore();
  const { query, pages } = usePageList();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const newPageMenu = useSheet();
  const importSheet = useSheet();
  const pageMenu = useSheet();
  const segment = SEGMENTS.find(({ value }) => value === route.params?.segment) ?? SEGMENTS[0];
  const isSearchOpen = searchText !== null;
  const isSearching = Boolean(searchText?.trim());
  const openPage = (pageId) => navigation.navigate('Page', { pageId });

  const header = (
    <Header isArea title="Draft">
      <IconButton
        icon={isSearchOpen ? X : Search}
        label={isSearchOpen ? 'Close search' : 'Search pages'}
        onPress={() => setSearchText(isSearchOpen ? null : '')}
      />
    </Header>
  );
  const controls = (
    <>
      {isSearchOpen ? (
        <SearchField
          placeholder="Search titles and lines"
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : (
        <DraftActions onCreate={newPageMenu.open} onImport={importSheet.open} />
      )}
      <Segments
        options={SEGMENTS}
        value={segment.value}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
    </>
  );

  return (
    <Screen header={header} controls={controls}>
      {segment.value === 'projects' && !isSearching ? (
        <ProjectList />
      ) : (
        <PagedList
          query={query}
          items={(isSearching ? searchPages(searchText) : pages).filter(segment.includesPage)}
          getSectionTitle={getPageSection}
          renderItem={(page) => (
            <PageRow
              page={page}
              query={searchText ?? ''}
              onPress={() => openPage(page.id)}
              onOpenMenu={() => pageMenu.openWith(page.id)}
            />
          )}
          emptyState={
            <NoPages
              searchText={searchText?.trim()}
              segment={segment.value}
              onCreate={newPageMenu.open}
            />
          }
        />
      )}
      <NewPageMenu {...newPageMenu.props} />
      <ImportSheet
        {...importSheet.props}
        hasPages={pages.length > 0}
        onOpenPage={openPage}
        onRefinePage={(pageId) => navigation.navigate('Page', { pageId, panel: 'assistant' })}
      />
      <PageMenu {...pageMenu.props} pageId={pageMenu.value} />
    </Screen>
  );
}
