import { useCreateRoom } from '../../api/rooms';
import PromptSheet from '../ui/PromptSheet';

export default function AddRoomSheet({ onAdded, ...sheetProps }) {
  const createRoom = useCreateRoom();
  return (
    <PromptSheet
      {...sheetProps}
      title="New room"
      label="Room name"
      placeholder="Live room"
      submitLabel="Add room"
      onSubmit={(name) => createRoom.mutateAsync(name).then(onAdded)}
    />
  );
}
