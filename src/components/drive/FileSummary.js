import Check from 'lucide-react-native/icons/check';
import { COLORS } from '../../constants/theme';
import { formatByteSize } from '../../utils/byteSizes';
import { getExtension, removeExtension } from '../../utils/files';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';
import UploadStatusChip from './UploadStatusChip';

export default function FileSummary({ file, version }) {
  const { sampleRate, bitDepth, approverNames = [] } = version;
  const details = [
    getExtension(version.uploadedName ?? file.name)
      .slice(1)
      .toUpperCase(),
    sampleRate && `${sampleRate / 1000} kHz`,
    bitDepth && `${bitDepth}-bit`,
    !bitDepth && formatByteSize(version.sizeBytes),
  ];
  return (
    <Stack isRow gap="lg">
      {version.mediaType === 'audio' ? <Artwork id={file.id} size={96} /> : null}
      <Stack gap="xs" isFlexible>
        <AppText role="heading" variant="heading" numberOfLines={5}>
          {removeExtension(file.name)}
        </AppText>
        <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
        {approverNames.length > 0 ? (
          <Chip
            icon={Check}
            label={`Approved by ${approverNames.join(', ')}`}
            tint={COLORS.success}
          />
        ) : null}
        {file.isPending ? <UploadStatusChip upload={file} /> : null}
      </Stack>
    </Stack>
  );
}
