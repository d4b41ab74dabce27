import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, SPACING } from '../../constants/theme';
import { useMedia } from '../../contexts/MediaProviders';
import AppText from '../ui/AppText';
import Stack from '../ui/Stack';
import Waveform from '../ui/Waveform';
import BottomBar from './BottomBar';
import { useWorkstation } from './WorkstationContext';

const PHASE_TEXTS = { starting: 'Getting ready…', recording: 'Recording', saving: 'Saving…' };

/** The count-in and the microphone's level during an overdub. */
export default function OverdubBar() {
  const { overdub, transport } = useWorkstation();
  const { phase } = useStore(overdub.store);
  const beatCount = useStore(transport.positionStore, (position) => position.countInBeatCount);
  const levels = useStore(useMedia().recorder.store, (state) => state.recentLevels);
  return (
    <BottomBar>
      <Stack gap="none">
        <AppText variant="bodyStrong" color={COLORS.danger} aria-live="polite" isTabular>
          {beatCount > 0 ? `Starting in ${beatCount}` : PHASE_TEXTS[phase]}
        </AppText>
        <AppText variant="caption">Use headphones</AppText>
      </Stack>
      <Waveform peaks={levels} color={COLORS.recording} style={styles.waveform} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  waveform: { flex: 1, marginHorizontal: SPACING.sm },
});
