import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { COLORS } from '../../constants/theme';
import { useUploadPercent } from '../../hooks/useUploads';
import { getErrorMessage } from '../../utils/errors';
import Chip from '../ui/Chip';
import ErrorText from '../ui/ErrorText';

export default function UploadStatusChip({ upload: { id, kind, problem }, style }) {
  const navigation = useNavigation();
  const percent = useUploadPercent(id);
  if (!problem) {
    // A take keeps one label until the server has it.
    const label = percent === null || kind === 'take' ? 'pending upload' : `${percent}%`;
    return <Chip icon={CloudUpload} label={label} tint={COLORS.highlight} style={style} />;
  }
  if (problem.code !== 'storage_quota_exceeded') {
    return <ErrorText message={getErrorMessage(problem)} />;
  }
  return (
    <Chip
      icon={CircleAlert}
      label={getErrorMessage(problem)}
      tint={COLORS.danger}
      onPress={() => navigation.navigate('Packs', { kind: 'storage' })}
      style={style}
    />
  );
}
