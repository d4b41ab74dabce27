import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getFileAppearance } from '../../constants/fileKinds';
import { COLORS, RADII } from '../../constants/theme';
import { useOfflineFile } from '../../hooks/useDriveFile';
import { formatByteSize } from '../../utils/byteSizes';
import { formatDuration } from '../../utils/dates';
import { formatCount, getFirstName } from '../../utils/text';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import ServerImage from '../ui/ServerImage';

function FileThumbnail({ file: { previewPath, kind, mediaType } }) {
  const [failedPath, setFailedPath] = useState(null);
  if (previewPath && previewPath !== failedPath) {
    return (
      <ServerImage
        path={previewPath}
        onError={() => setFailedPath(previewPath)}
        style={styles.thumbnail}
      />
    );
  }
  return <IconCircle {...getFileAppearance({ kind, mediaType })} />;
}

/** A Row for a drive file or a pending upload. */
export default function FileRow({ file, ...rowProps }) {
  const offlineFile = useOfflineFile(file.id);
  const details = [
    file.mediaType === 'video' && file.durationMs && formatDuration(file.durationMs),
    formatByteSize(file.sizeBytes),
    file.versionCount > 1 && formatCount(file.versionCount, 'version'),
    file.owner && file.permission !== 'owner' && getFirstName(file.owner),
    file.sessionName,
    offlineFile && 'On this phone',
  ];
  return (
    <Row
      leading={<FileThumbnail file={file} />}
      title={file.name}
      subtitle={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: RADII.md, backgroundColor: COLORS.fill },
});
