import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { COLORS } from '../../constants/theme';
import { getErrorMessage } from '../../utils/errors';
import Chip from '../ui/Chip';
import ErrorText from '../ui/ErrorText';

export default function UploadStatusChip({ upload: { problem }, style }) {
  const navigation = useNavigation();
  if (!problem) {
    return <Chip icon={CloudUpload} label="pending upload" tint={COLORS.highlight} style={style} />;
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
