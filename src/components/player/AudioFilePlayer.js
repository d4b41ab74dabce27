import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDriveFile } from '../../hooks/useDriveFile';
import { useDurationMs, usePositionMs } from '../../hooks/usePlayback';
import { formatDuration } from '../../utils/dates';
import { createFileTrack } from '../../utils/files';
import FilePlaceholder from '../drive/FilePlaceholder';
import UploadStatusChip from '../drive/UploadStatusChip';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import PlayButton from './PlayButton';
import Scrubber from './Scrubber';

export function InlinePlayer({ track }) {
  const positionMs = usePositionMs(track);
  const durationMs = useDurationMs(track);
  return (
    <Stack isRow>
      <PlayButton track={track} size={36} />
      <Scrubber track={track} height={28} />
      <AppText variant="caption" isTabular>
        {formatDuration(positionMs || durationMs)}
      </AppText>
    </Stack>
  );
}

/** Plays a drive file in place, including a take that has not been uploaded yet. */
export default function AudioFilePlayer({ fileId }) {
  const fileQuery = useDriveFile(fileId);
  const file = fileQuery.data;
  if (!file) {
    return <FilePlaceholder query={fileQuery} noun="recording" />;
  }
  return (
    <Card style={styles.card}>
      <InlinePlayer track={createFileTrack(file)} />
      {file.isPending ? <UploadStatusChip upload={file} style={styles.status} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 14, paddingVertical: 6 },
  status: { marginVertical: SPACING.xs },
});
