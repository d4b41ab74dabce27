import DoorOpen from 'lucide-react-native/icons/door-open';
import { AREA_TINTS } from '../../constants/theme';
import EmptyState from '../ui/EmptyState';

export default function NoRoomsState({ onAddRoom }) {
  return (
    <EmptyState
      icon={DoorOpen}
      tint={AREA_TINTS.sessions}
      title="No rooms yet"
      message="Add the spaces you work in, and none of them can be booked twice."
      action={{ label: 'Add a room', requiresConnection: true, onPress: onAddRoom }}
    />
  );
}
