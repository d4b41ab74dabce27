import FilePlus from 'lucide-react-native/icons/file-plus';
import Package from 'lucide-react-native/icons/package';
import X from 'lucide-react-native/icons/x';
import { useAddPreorderFile, useRemovePreorderFile } from '../../api/products';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { formatByteSize } from '../../utils/byteSizes';
import FilePickerSheet from '../drive/FilePickerSheet';
import ConfirmSheet from '../ui/ConfirmSheet';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionHeader from '../ui/SectionHeader';

/** The files that a seller's preorder delivers. */
export default function PreorderFiles({ product }) {
  const { id, files, hasDatePassed } = product;
  const addFile = useAddPreorderFile(id);
  const removeFile = useRemovePreorderFile(id);
  const filePicker = useSheet();
  const removalSheet = useSheet();

  return (
    <>
      <SectionHeader title="What buyers get" />
      <RowGroup>
        {files.map((file) => (
          <Row
            key={file.id}
            icon={Package}
            tint={COLORS.accent}
            title={file.name}
            subtitle={formatByteSize(file.sizeBytes)}
            action={
              <IconButton
                icon={X}
                label={`Remove ${file.name}`}
                variant="plain"
                onPress={() => removalSheet.openWith(file)}
              />
            }
          />
        ))}
        <Row
          icon={FilePlus}
          label="Add a file"
          title="Add a file"
          subtitle={hasDatePassed ? 'Buyers get it right away' : 'It unlocks on the release date'}
          requiresConnection
          onPress={filePicker.open}
        />
      </RowGroup>
      <FilePickerSheet {...filePicker.props} onSelect={(file) => addFile.mutate(file.id)} />
      <ConfirmSheet
        {...removalSheet.props}
        title={`Remove “${removalSheet.value?.name}”?`}
        message={`${hasDatePassed ? 'Earlier buyers keep it, and new ones don’t get it.' : 'Buyers won’t get it.'} Your Drive stays as it is.`}
        confirmLabel="Remove file"
        onConfirm={() => removeFile.mutateAsync(removalSheet.value.id)}
      />
    </>
  );
}
