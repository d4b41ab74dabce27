import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayersPlus from 'lucide-react-native/icons/layers-plus';
import Link from 'lucide-react-native/icons/link';
import AddVersionMenu from '../../components/drive/AddVersionMenu';
import DriveItemMenu from '../../components/drive/DriveItemMenu';
import FileCommentComposer from '../../components/drive/FileCommentComposer';
import FileCommentList from '../../components/drive/FileCommentList';
import FilePreview from '../../components/drive/FilePreview';
import ReviewLinksSheet from '../../components/drive/ReviewLinksSheet';
import MiniPlayer from '../../components/player/MiniPlayer';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import { useDriveFile } from '../../hooks/useDriveFile';
import { useFilePlayback } from '../../hooks/useFilePlayback';
import { useSheet } from '../../hooks/useSheet';
import { canComment, canEdit } from '../../utils/permissions';

function LoadedFile({ file, initialVersionId }) {
  const navigation = useNavigation();
  const playback = useFilePlayback(file, initialVersionId);
  const menu = useSheet();
  const versionMenu = useSheet();
  const linksSheet = useSheet();

  return (
    <Screen
      header={
        <Header>
          {canEdit(file) ? (
            <IconButton icon={LayersPlus} label="Add a version" onPress={versionMenu.open} />
          ) : null}
          {file.permission === 'owner' ? (
            <IconButton icon={Link} label="Review links" onPress={linksSheet.open} />
          ) : null}
          <IconButton icon={Ellipsis} label="File options" onPress={menu.open} />
        </Header>
      }
      footer={
        canComment(file) ? (
          <FileCommentComposer
            fileId={file.id}
            versionId={playback.version.versionId}
            positionMs={playback.positionMs}
          />
        ) : null
      }
    >
      {file.canSeeHistory ? (
        <FileCommentList file={file} playback={playback} onOpenReviewLinks={linksSheet.open} />
      ) : (
        <ScrollContent>
          <FilePreview file={file} playback={playback} />
        </ScrollContent>
      )}
      <MiniPlayer screenTrack={playback.track} />
      <AddVersionMenu {...versionMenu.props} file={file} />
      <ReviewLinksSheet {...linksSheet.props} file={file} />
      <DriveItemMenu {...menu.props} item={file} onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}

export default function FileScreen({ route }) {
  const { fileId, versionId } = route.params;
  const fileQuery = useDriveFile(fileId);
  return (
    <QueryScreen query={fileQuery} skeleton={<Skeleton cardHeights={[96, 200]} rowCount={2} />}>
      {(file) => (
        <LoadedFile key={`${fileId}:${versionId}`} file={file} initialVersionId={versionId} />
      )}
    </QueryScreen>
  );
}
