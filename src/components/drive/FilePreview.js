import FileIcon from 'lucide-react-native/icons/file';
import Scale from 'lucide-react-native/icons/scale';
import { COLORS } from '../../constants/theme';
import { useExportFile } from '../../hooks/useExportFile';
import { getExtension, removeExtension } from '../../utils/files';
import { canEdit } from '../../utils/permissions';
import FullPlayer from '../player/FullPlayer';
import VideoPlayer from '../player/VideoPlayer';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ChoicePills from '../ui/ChoicePills';
import EmptyState from '../ui/EmptyState';
import Segments from '../ui/Segments';
import { Picture } from './FileImage';
import FileSummary from './FileSummary';
import PendingVersions from './PendingVersions';

const MAX_SEGMENT_COUNT = 4;

function VersionSwitcher({ versions, ...controlProps }) {
  const options = versions.map(({ id, version }, index) => ({
    value: id,
    label: `v${version}${index === 0 ? ' · latest' : ''}`,
  }));
  return options.length > MAX_SEGMENT_COUNT ? (
    <ChoicePills options={options} isScrollable {...controlProps} />
  ) : (
    <Segments options={options.reverse()} {...controlProps} />
  );
}

function ProcessingFailureNotice({ file }) {
  return (
    <Card tint={COLORS.danger}>
      <AppText variant="bodyStrong">This version may be damaged</AppText>
      <AppText variant="caption">
        {canEdit(file)
          ? 'It won’t play on review links, posts or public pages. Export it again and add it as a new version.'
          : `If it doesn’t play, ask ${file.owner.displayName} for a new one.`}
      </AppText>
    </Card>
  );
}

function VersionContent({ file, playback, comments }) {
  const { version, versions, isLoudnessMatched } = playback;
  const exportFile = useExportFile();
  const name = removeExtension(file.name) + getExtension(version.uploadedName ?? file.name);
  const exportVersion = () => exportFile({ ...version, name });

  switch (version.mediaType) {
    case 'audio':
      return (
        <FullPlayer
          track={playback.track}
          markersMs={version.markersMs}
          comments={comments}
          onSelectTime={playback.playFrom}
          onExport={exportVersion}
        >
          {versions.length > 1 && version.loudnessLufs !== null ? (
            <Chip
              icon={Scale}
              label={isLoudnessMatched ? 'Loudness matched' : 'Match loudness'}
              tint={isLoudnessMatched ? COLORS.accent : COLORS.textMuted}
              onPress={() => playback.setIsLoudnessMatched(!isLoudnessMatched)}
            />
          ) : null}
        </FullPlayer>
      );
    case 'video':
      return (
        <VideoPlayer
          key={version.versionId}
          video={version}
          title={file.name}
          startMs={playback.positionMs}
          {...playback.videoProps}
        />
      );
    case 'image':
      return <Picture file={{ ...version, name }} />;
    default:
      return (
        <EmptyState
          isCompact
          icon={FileIcon}
          tint={COLORS.blue}
          title="No preview for this file"
          action={{ label: 'Open in another app', onPress: exportVersion }}
        />
      );
  }
}

/** @param {ReturnType<typeof import('../../hooks/useFilePlayback').useFilePlayback>} props.playback */
export default function FilePreview({ file, playback, comments = [] }) {
  const { version, versions } = playback;
  return (
    <>
      <FileSummary file={file} version={version} />
      <PendingVersions fileId={file.id} />
      {versions.length > 1 ? (
        <VersionSwitcher
          versions={versions}
          value={version.versionId}
          onChange={playback.selectVersion}
        />
      ) : null}
      {version.hasProcessingFailed ? <ProcessingFailureNotice file={file} /> : null}
      <VersionContent file={file} playback={playback} comments={comments} />
    </>
  );
}
