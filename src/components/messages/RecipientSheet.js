import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useCircleMembers } from '../../api/circle';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import PersonRow from '../people/PersonRow';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SearchField from '../ui/SearchField';
import Sheet from '../ui/Sheet';

function RecipientList({ onSelect }) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  return (
    <PagedList
      query={useCircleMembers(query ? 'discover' : 'following', query)}
      header={
        <SearchField
          placeholder="Name or @handle"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      renderItem={({ user }) => <PersonRow user={user} onPress={() => onSelect(user)} />}
      emptyState={
        <EmptyState isCompact icon={Search} title={query ? 'No matches' : 'Search for anyone'} />
      }
    />
  );
}

export default function RecipientSheet(sheetProps) {
  const openConversation = useOpenConversation();

  function selectRecipient(user) {
    sheetProps.onClose();
    openConversation(user);
  }

  return (
    <Sheet title="New message" isTall isScrollable={false} {...sheetProps}>
      <RecipientList onSelect={selectRecipient} />
    </Sheet>
  );
}
