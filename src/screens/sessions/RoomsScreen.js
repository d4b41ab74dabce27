import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DoorOpen from 'lucide-react-native/icons/door-open';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useRooms, useUpdateRoom } from '../../api/rooms';
import AddRoomSheet from '../../components/sessions/AddRoomSheet';
import NoRoomsState from '../../components/sessions/NoRoomsState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import MenuSheet from '../../components/ui/MenuSheet';
import PagedList from '../../components/ui/PagedList';
import PromptSheet from '../../components/ui/PromptSheet';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import { AREA_TINTS, COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';

const ARCHIVE_ITEM = {
  label: 'Archive',
  description: 'Its sessions stay. It isn’t offered for new ones.',
  icon: Archive,
};
const RESTORE_ITEM = { label: 'Restore', icon: ArchiveRestore };

export default function RoomsScreen() {
  const roomsQuery = useRooms();
  const updateRoom = useUpdateRoom();
  const addSheet = useSheet();
  const renameSheet = useSheet();
  const menu = useSheet();
  const { id, name, isArchived } = menu.value ?? {};
  const rooms = [...(roomsQuery.data ?? [])].sort(
    (first, second) => first.isArchived - second.isArchived
  );

  return (
    <Screen
      header={
        <Header title="Rooms">
          <IconButton icon={Plus} label="New room" requiresConnection onPress={addSheet.open} />
        </Header>
      }
    >
      <PagedList
        query={roomsQuery}
        items={rooms}
        getSectionTitle={(room) => (room.isArchived ? 'Archived' : 'In use')}
        renderItem={(room) => (
          <Row
            icon={room.isArchived ? Archive : DoorOpen}
            tint={room.isArchived ? COLORS.textMuted : AREA_TINTS.sessions}
            title={room.name}
            hasChevron
            onPress={() => menu.openWith(room)}
          />
        )}
        emptyState={<NoRoomsState onAddRoom={addSheet.open} />}
      />
      <AddRoomSheet {...addSheet.props} />
      <MenuSheet
        {...menu.props}
        title={name}
        items={[
          { label: 'Rename', icon: PenLine, requiresConnection: true, onPress: renameSheet.open },
          {
            ...(isArchived ? RESTORE_ITEM : ARCHIVE_ITEM),
            requiresConnection: true,
            onPress: () => updateRoom.mutate({ id, isArchived: !isArchived }),
          },
        ]}
      />
      <PromptSheet
        {...renameSheet.props}
        title="Rename room"
        label="Room name"
        initialValue={name}
        onSubmit={(newName) => updateRoom.mutateAsync({ id, name: newName })}
      />
    </Screen>
  );
}
