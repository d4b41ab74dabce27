import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import FilePickerSheet from '../drive/FilePickerSheet';
import Artwork from '../ui/Artwork';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

/**
 * Picks a launch's square cover, or with `isBanner` a studio's wide picture.
 *
 * @param {{ fileId: string | null, path: string | null }} props.cover
 */
export default function CoverPicker({ artworkId, cover, isBanner, onChange }) {
  const noun = isBanner ? 'picture' : 'cover';
  const filePicker = useSheet();
  return (
    <Stack gap="sm">
      <Artwork
        id={artworkId}
        imagePath={cover.path}
        style={isBanner ? styles.banner : styles.cover}
      />
      <Stack isRow gap="sm">
        <Button
          icon={ImagePlus}
          label={cover.fileId ? `Change ${noun}` : `Add a ${noun}`}
          variant="secondary"
          isCompact
          isFlexible
          onPress={filePicker.open}
        />
        {cover.fileId ? (
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${noun}`}
            variant="secondary"
            isCompact
            onPress={() => onChange({ fileId: null, path: null })}
          />
        ) : null}
      </Stack>
      <FilePickerSheet
        {...filePicker.props}
        mediaType="image"
        onSelect={(file) => onChange({ fileId: file.id, path: file.previewPath })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  cover: { width: 200, height: 200, alignSelf: 'center' },
  banner: { aspectRatio: 16 / 9 },
});
