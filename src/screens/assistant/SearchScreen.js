import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import ItemRow from '../../components/search/ItemRow';
import OfflineSearchResults from '../../components/search/OfflineSearchResults';
import SearchOverview from '../../components/search/SearchOverview';
import SearchResultList from '../../components/search/SearchResultList';
import ChoicePills from '../../components/ui/ChoicePills';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { ITEM_TYPE_LABELS } from '../../constants/projects';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const TYPE_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(ITEM_TYPE_LABELS).map(([value, label]) => ({ value, label })),
];

export default function SearchScreen({ route }) {
  const openPath = useLinkTo();
  const isOnline = useIsOnline();
  const [text, setText] = useState(route.params?.query ?? '');
  const [type, setType] = useState(null);
  const query = useDebouncedValue(text.trim());

  const renderItem = (item) => (
    <ItemRow item={item} query={query} onPress={() => openPath(item.linkPath)} />
  );
  const onlineResults = type ? (
    <SearchResultList key={type} search={{ query, type }} renderItem={renderItem} />
  ) : (
    <SearchOverview query={query} renderItem={renderItem} onSelectType={setType} />
  );

  return (
    <Screen
      header={<Header title="Search" />}
      controls={
        <>
          <SearchField
            placeholder="Lines, files, people"
            autoFocus
            value={text}
            onChangeText={setText}
          />
          {isOnline ? (
            <ChoicePills isScrollable options={TYPE_OPTIONS} value={type} onChange={setType} />
          ) : null}
        </>
      }
    >
      {isOnline ? onlineResults : <OfflineSearchResults query={query} />}
    </Screen>
  );
}
