import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import DriveBrowser from '../../components/drive/DriveBrowser';
import MiniPlayer from '../../components/player/MiniPlayer';
import ChoicePills from '../../components/ui/ChoicePills';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { FILE_KINDS } from '../../constants/fileKinds';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const KIND_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(FILE_KINDS).map(([value, { label }]) => ({ value, label })),
];

export default function DriveSearchScreen({ navigation, route }) {
  const kind = KIND_OPTIONS.find((option) => option.value === route.params?.kind)?.value;
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  return (
    <Screen
      header={<Header title="Search Drive" />}
      controls={
        <>
          <SearchField
            placeholder="Search files and folders"
            autoFocus={!kind}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChoicePills
            isScrollable
            options={KIND_OPTIONS}
            value={kind}
            onChange={(nextKind) => navigation.setParams({ kind: nextKind })}
          />
        </>
      }
    >
      <DriveBrowser
        filter={{ scope: 'readable', query, kind }}
        emptyState={
          <EmptyState
            isCompact
            icon={SearchX}
            title={query ? 'No matches' : 'No files here yet'}
            message={query ? 'Try another name or kind.' : 'Yours and shared ones show here.'}
          />
        }
      />
      <MiniPlayer />
    </Screen>
  );
}
