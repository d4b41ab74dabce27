import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useCircleMembers } from '../../api/circle';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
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
      renderItem={({ user }) => <PersonRow user={user} onPress={() => onSelect(user.id)} />}
      emptyState={
        <EmptyState isCompact icon={Search} title={query ? 'No matches' : 'Search for anyone'} />
      }
    />
  );
}

export default function RecipientSheet(sheetProps) {
  const navigation = useNavigation();

  function openConversation(userId) {
    sheetProps.onClose();
    navigation.navigate('Conversation', { userId });
  }

  return (
    <Sheet title="New message" isTall isScrollable={false} {...sheetProps}>
      <RecipientList onSelect={openConversation} />
    </Sheet>
  );
}
