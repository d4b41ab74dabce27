import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useUploadPercent } from '../../hooks/useUploads';
import AppText from '../ui/AppText';
import Meter from '../ui/Meter';
import Stack from '../ui/Stack';

export default function UploadProgress({ uploadId }) {
  const percent = useUploadPercent(uploadId);
  if (percent === null) {
    return (
      <AppText variant="caption" color={COLORS.highlight}>
        pending upload
      </AppText>
    );
  }
  return (
    <Stack isRow gap="sm">
      <Meter label="Uploaded" fraction={percent / 100} style={styles.meter} />
      <AppText variant="caption" isTabular>
        {percent}%
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1 },
});
