import Download from 'lucide-react-native/icons/download';
import FileIcon from 'lucide-react-native/icons/file';
import Lock from 'lucide-react-native/icons/lock';
import { COLORS } from '../../constants/theme';
import { useExportFile } from '../../hooks/useExportFile';
import { formatByteSize } from '../../utils/byteSizes';
import { removeExtension } from '../../utils/files';
import TrackRow from '../player/TrackRow';
import VideoPlayer from '../player/VideoPlayer';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Skeleton from '../ui/Skeleton';

/** Returns the Track of the first audio file, which plays on into the later ones. */
function buildTrack([file, ...laterFiles]) {
  if (!file) {
    return undefined;
  }
  const nextTrack = buildTrack(laterFiles);
  return file.mediaType === 'audio'
    ? { ...file, title: removeExtension(file.name), nextTrack }
    : nextTrack;
}

function PurchasedFileRow({ file, laterFiles }) {
  const exportFile = useExportFile();
  const { name, sizeBytes, mediaType } = file;
  const size = formatByteSize(sizeBytes);
  const action = (
    <IconButton
      icon={Download}
      label={`Download ${name}`}
      variant="plain"
      requiresConnection
      onPress={() => exportFile(file)}
    />
  );
  return mediaType === 'audio' ? (
    <TrackRow
      track={buildTrack([file, ...laterFiles])}
      caption={size}
      trailing={null}
      action={action}
    />
  ) : (
    <Row icon={FileIcon} title={name} subtitle={size} action={action} />
  );
}

/** What a preorder has delivered. `files` is undefined while only the cached list is known. */
export default function PurchasedFiles({ item: { files, hasDatePassed }, isLoading }) {
  if (!files && isLoading) {
    return <Skeleton rowCount={2} />;
  }
  if (!files) {
    return <AppText variant="caption">Your files load as soon as you’re connected.</AppText>;
  }
  if (files.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={Lock}
        tint={COLORS.highlight}
        title={hasDatePassed ? 'The files aren’t here yet' : 'Unlocks on the release date'}
        message="We’ll email you as soon as you can play and download it."
      />
    );
  }
  const videos = files.filter((file) => file.mediaType === 'video');
  return (
    <>
      {videos.map((video) => (
        <VideoPlayer key={video.id} video={video} title={video.name} />
      ))}
      <RowGroup>
        {files.map((file, index) => (
          <PurchasedFileRow key={file.id} file={file} laterFiles={files.slice(index + 1)} />
        ))}
      </RowGroup>
    </>
  );
}
