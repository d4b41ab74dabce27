import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import RoomDayView from '../../components/sessions/RoomDayView';
import SessionList from '../../components/sessions/SessionList';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';

const SEGMENTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'rooms', label: 'Rooms' },
];

export default function SessionsScreen({ navigation, route }) {
  const { value: segment } =
    SEGMENTS.find(({ value }) => value === route.params?.segment) ?? SEGMENTS[0];
  return (
    <Screen
      header={
        <Header isArea title="Sessions">
          {segment === 'rooms' ? (
            <IconButton
              icon={DoorOpen}
              label="Manage rooms"
              onPress={() => navigation.navigate('Rooms')}
            />
          ) : (
            <IconButton
              icon={Plus}
              label="New session"
              onPress={() => navigation.navigate('NewSession')}
            />
          )}
        </Header>
      }
      controls={
        <Segments
          options={SEGMENTS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      {segment === 'rooms' ? <RoomDayView /> : <SessionList key={segment} scope={segment} />}
    </Screen>
  );
}
