import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import FilePickerSheet from '../drive/FilePickerSheet';
import Artwork from '../ui/Artwork';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

/** @param {{ fileId: string | null, path: string | null }} props.cover */
export default function CoverPicker({ artworkId, cover, onChange }) {
  const filePicker = useSheet();
  return (
    <Stack gap="sm">
      <Artwork id={artworkId} imagePath={cover.path} style={styles.cover} />
      <Stack isRow gap="sm">
        <Button
          icon={ImagePlus}
          label={cover.fileId ? 'Change cover' : 'Add a cover'}
          variant="secondary"
          isCompact
          isFlexible
          onPress={filePicker.open}
        />
        {cover.fileId ? (
          <Button
            label="Remove"
            accessibilityLabel="Remove cover"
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
  cover: { aspectRatio: 16 / 9 },
});
