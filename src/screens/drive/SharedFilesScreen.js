import Users from 'lucide-react-native/icons/users';
import DriveBrowser from '../../components/drive/DriveBrowser';
import MiniPlayer from '../../components/player/MiniPlayer';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function SharedFilesScreen() {
  return (
    <Screen header={<Header title="Shared with me" />}>
      <DriveBrowser
        filter={{ scope: 'shared' }}
        emptyState={
          <EmptyState
            icon={Users}
            title="Nothing shared yet"
            message="Files and folders that people share with you show up here. They use none of your space."
          />
        }
      />
      <MiniPlayer />
    </Screen>
  );
}
