import Smartphone from 'lucide-react-native/icons/smartphone';
import DriveItemMenu from '../../components/drive/DriveItemMenu';
import DriveItemRow from '../../components/drive/DriveItemRow';
import MiniPlayer from '../../components/player/MiniPlayer';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useMedia } from '../../contexts/MediaProviders';
import { useOfflineFiles } from '../../hooks/useDriveFile';
import { useSheet } from '../../hooks/useSheet';

export default function OfflineFilesScreen() {
  const { offlineFiles } = useMedia();
  const files = useOfflineFiles();
  const menu = useSheet();
  return (
    <Screen header={<Header title="On this phone" />}>
      <PagedList
        query={{ data: files, refetch: offlineFiles.refreshFiles }}
        renderItem={(file) => <DriveItemRow item={file} onOpenMenu={() => menu.openWith(file)} />}
        emptyState={
          <EmptyState
            icon={Smartphone}
            title="Nothing kept yet"
            message="Choose “Keep offline” in a file’s menu to play it with no connection."
          />
        }
      />
      {menu.value ? <DriveItemMenu {...menu.props} item={menu.value} /> : null}
      <MiniPlayer />
    </Screen>
  );
}
