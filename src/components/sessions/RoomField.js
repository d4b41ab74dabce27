import { useRooms } from '../../api/rooms';
import { useSheet } from '../../hooks/useSheet';
import ChoicePills from '../ui/ChoicePills';
import RefreshFailure from '../ui/RefreshFailure';
import SectionHeader from '../ui/SectionHeader';
import AddRoomSheet from './AddRoomSheet';

/** @param {{ id: string, name: string } | null} props.value */
export default function RoomField({ value, onChange }) {
  const roomsQuery = useRooms();
  const addSheet = useSheet();
  const selectedId = value?.id ?? null;
  const knownRooms = roomsQuery.data ?? (value ? [value] : []);
  const rooms = knownRooms.filter((room) => !room.isArchived || room.id === selectedId);

  return (
    <>
      <SectionHeader
        title="Room"
        action={{ label: 'New room', requiresConnection: true, onPress: addSheet.open }}
      />
      <RefreshFailure query={roomsQuery} />
      <ChoicePills
        options={[
          { value: null, label: 'No room' },
          ...rooms.map((room) => ({ value: room.id, label: room.name })),
        ]}
        value={selectedId}
        onChange={(roomId) => onChange(rooms.find((room) => room.id === roomId) ?? null)}
      />
      <AddRoomSheet {...addSheet.props} onAdded={onChange} />
    </>
  );
}
