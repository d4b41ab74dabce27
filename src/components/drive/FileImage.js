import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';
import { useMedia } from '../../contexts/MediaProviders';
import { useDriveFile } from '../../hooks/useDriveFile';
import FilePlaceholder from './FilePlaceholder';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 2 / 3;

/** Shows a file, or one of its versions, that has already been loaded. */
export function Picture({ file, style }) {
  const { getMediaUri } = useMedia();
  const aspectRatio = Math.max(file.aspectRatio ?? DEFAULT_ASPECT_RATIO, MIN_ASPECT_RATIO);
  return (
    <Image
      accessible
      accessibilityLabel={file.name}
      source={{
        uri: getMediaUri({ ...file, streamPath: file.previewPath ?? file.streamPath }),
        cacheKey: file.versionId,
      }}
      recyclingKey={file.id}
      contentFit="contain"
      style={[styles.image, { aspectRatio }, style]}
    />
  );
}

/** A drive picture at the width of its container, including one that is still being uploaded. */
export default function FileImage({ fileId, style }) {
  const fileQuery = useDriveFile(fileId);
  return fileQuery.data ? (
    <Picture file={fileQuery.data} style={style} />
  ) : (
    <FilePlaceholder query={fileQuery} noun="picture" />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: RADII.lg, backgroundColor: COLORS.surface },
});
