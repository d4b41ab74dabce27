import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MASTER_ID, VOLUME_PARAMETER } from '../../constants/mixing';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { updateChannel } from '../../utils/mixing/mixContent';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';
import BottomBar from './BottomBar';
import LevelMeter from './LevelMeter';
import ParameterSlider from './ParameterSlider';
import { useMixContent, useWorkstation } from './WorkstationContext';

/** Stays lit after an overload, until it is pressed or playback starts again. */
function ClipIndicator() {
  const { transport } = useWorkstation();
  const hasClipped = useStore(transport.store, (state) => state.hasClipped);
  return (
    <Touchable
      label={hasClipped ? 'The mix clipped. Reset' : 'No clipping'}
      disabled={!hasClipped}
      hitSlop={SPACING.md}
      onPress={transport.resetClipIndicator}
      style={[styles.indicator, hasClipped && styles.litIndicator]}
    >
      <AppText
        variant="label"
        color={hasClipped ? COLORS.background : COLORS.textMuted}
        maxFontSizeMultiplier={1.2}
      >
        Clip
      </AppText>
    </Touchable>
  );
}

export default function MasterBar({ onOpenPlugins }) {
  const { editor } = useWorkstation();
  const volumeDb = useMixContent(({ master }) => master.volumeDb);
  return (
    <BottomBar>
      <LevelMeter channelId={MASTER_ID} style={styles.meter} />
      <Stack gap="none">
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
          Master
        </AppText>
        <ClipIndicator />
      </Stack>
      <Stack isFlexible>
        <ParameterSlider
          parameter={VOLUME_PARAMETER}
          label="Master volume"
          isLabelHidden
          value={volumeDb}
          onChange={(value) => editor.applyEdit(updateChannel, MASTER_ID, { volumeDb: value })}
        />
      </Stack>
      <IconButton icon={SlidersHorizontal} label="Master plugins" onPress={onOpenPlugins} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  meter: { height: 40 },
  indicator: {
    alignItems: 'center',
    marginTop: 2,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.fill,
  },
  litIndicator: { backgroundColor: COLORS.danger },
});
