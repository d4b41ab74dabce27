import Search from 'lucide-react-native/icons/search';
import AddToDriveButton from '../../components/drive/AddToDriveButton';
import DriveSegment from '../../components/drive/DriveSegment';
import LibraryList from '../../components/library/LibraryList';
import RecordSegment from '../../components/recorder/RecordSegment';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';
import MixList from '../../components/workstation/MixList';
import { useSheet } from '../../hooks/useSheet';

const SEGMENTS = [
  { value: 'record', label: 'Record', Content: RecordSegment },
  { value: 'mixes', label: 'Mixes', Content: MixList },
  { value: 'drive', label: 'Drive', Content: DriveSegment },
  { value: 'library', label: 'Library', Content: LibraryList },
];

export default function MakeScreen({ navigation, route }) {
  const segment = SEGMENTS.find(({ value }) => value === route.params?.segment) ?? SEGMENTS[0];
  const addMenu = useSheet();
  const selectSegment = (value) => navigation.setParams({ segment: value });

  function openAddMenu() {
    selectSegment('drive');
    addMenu.open();
  }

  return (
    <Screen
      header={
        <Header isArea title="Make">
          <IconButton
            icon={Search}
            label="Search Drive"
            onPress={() => navigation.navigate('DriveSearch')}
          />
          <AddToDriveButton menu={addMenu} onPress={openAddMenu} />
        </Header>
      }
      controls={<Segments options={SEGMENTS} value={segment.value} onChange={selectSegment} />}
    >
      <segment.Content onAddFiles={openAddMenu} />
    </Screen>
  );
}
