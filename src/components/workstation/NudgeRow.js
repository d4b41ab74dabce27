import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { convertMsToFrames, formatPosition, getBeatFrameCount } from '../../utils/mixing/units';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import { useMixContent, usePreference, useWorkstation } from './WorkstationContext';

const FINE_STEP_MS = 10;

/** Does what a drag on the timeline does: by a beat while snapping is on, and otherwise by 10 ms. */
export default function NudgeRow({ label, frame, onChange }) {
  const { positionStore } = useWorkstation().transport;
  const beatFrameCount = useMixContent(getBeatFrameCount);
  const [isSnapOn] = usePreference('isSnapOn');
  const stepFrameCount = isSnapOn ? Math.round(beatFrameCount) : convertMsToFrames(FINE_STEP_MS);

  const renderButton = (icon, action, getFrame) => (
    <IconButton
      icon={icon}
      label={`${label} ${action}`}
      variant="plain"
      color={COLORS.text}
      onPress={() => onChange(getFrame())}
    />
  );

  return (
    <Stack isRow gap="none">
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      {renderButton(ChevronLeft, 'earlier', () => frame - stepFrameCount)}
      <AppText
        variant="captionStrong"
        color={COLORS.accent}
        isCentered
        isTabular
        style={styles.value}
      >
        {formatPosition(frame, 2)}
      </AppText>
      {renderButton(ChevronRight, 'later', () => frame + stepFrameCount)}
      {renderButton(LocateFixed, 'to playhead', () => positionStore.getState().frame)}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: 60 },
});
