import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { usePageList } from '../../api/pages';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { formatRelativeTime } from '../../utils/dates';
import { getPageTitle } from '../../utils/pages/pageLabels';
import { matchesSearch } from '../../utils/text';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';
import Sheet from '../ui/Sheet';

function OwnPageList({ excludedIds, onSelect }) {
  const { query, pages } = usePageList();
  const [searchText, setSearchText] = useState('');
  const attachablePages = pages.filter(
    (page) =>
      page.permission === 'owner' &&
      !excludedIds.includes(page.id) &&
      matchesSearch(page.title, searchText)
  );
  return (
    <PagedList
      query={query}
      items={attachablePages}
      header={
        <>
          <AppText variant="caption">Everyone in the session can then read it.</AppText>
          <SearchField
            placeholder="Search your pages"
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      renderItem={(page) => (
        <Row
          icon={PAGE_KINDS[page.kind].icon}
          tint={PAGE_KINDS[page.kind].tint}
          title={getPageTitle(page)}
          subtitle={formatRelativeTime(page.updatedAt)}
          requiresConnection
          onPress={() => onSelect(page.id)}
        />
      )}
      emptyState={
        <EmptyState
          isCompact
          icon={FileText}
          title="No pages to attach"
          message="You can attach any page that you wrote in Draft."
        />
      }
    />
  );
}

export default function AttachPageSheet({ excludedIds, onSelect, ...sheetProps }) {
  return (
    <Sheet {...sheetProps} title="Attach a page" isTall isScrollable={false}>
      <OwnPageList excludedIds={excludedIds} onSelect={onSelect} />
    </Sheet>
  );
}
