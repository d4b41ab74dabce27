import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useStorage } from '../../api/storage';
import { COLORS } from '../../constants/theme';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Stack from '../ui/Stack';
import DriveBrowser from './DriveBrowser';
import StorageCard from './StorageCard';

const SHORTCUTS = [
  { routeName: 'SharedFiles', icon: Users, label: 'Shared', accessibilityLabel: 'Shared with me' },
  { routeName: 'OfflineFiles', icon: Smartphone, label: 'On phone' },
];

export default function DriveSegment({ onAddFiles }) {
  const navigation = useNavigation();
  const { data: storage } = useStorage();
  return (
    <DriveBrowser
      filter={{ scope: 'root' }}
      header={
        <>
          {storage ? (
            <StorageCard storage={storage} onOpenDetails={() => navigation.navigate('Storage')} />
          ) : null}
          <Stack isRow isWrapping gap="sm">
            {SHORTCUTS.map(({ routeName, ...buttonProps }) => (
              <Button
                key={routeName}
                {...buttonProps}
                variant="secondary"
                isCompact
                isFlexible
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </Stack>
        </>
      }
      emptyState={
        <EmptyState
          isCompact
          icon={HardDrive}
          tint={COLORS.accent}
          title="Your Drive is empty"
          message="Takes land here on their own. Add stems, rolls and drafts too."
          action={{ label: 'Add files', onPress: onAddFiles }}
        />
      }
    />
  );
}
