import { useFocusEffect } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import { Linking, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { usePrefetchTakes } from '../../api/files';
import { COLORS, SPACING } from '../../constants/theme';
import { useMedia } from '../../contexts/MediaProviders';
import { useIsMicrophoneDenied } from '../../hooks/useIsMicrophoneDenied';
import { formatDuration } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import ErrorText from '../ui/ErrorText';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import Waveform from '../ui/Waveform';
import RecordButton from './RecordButton';

const PHASE_TEXTS = {
  idle: 'Ready when you are',
  starting: 'Starting…',
  recording: 'Recording',
  paused: 'Paused',
  saving: 'Saving…',
};

function LevelDisplay() {
  const state = useStore(useMedia().recorder.store);
  const { phase, elapsedMs, markersMs, interruptedTakeName } = state;
  const markerText = markersMs.length > 0 ? ` · ${formatCount(markersMs.length, 'marker')}` : '';
  return (
    <Stack gap="xs">
      <Waveform
        peaks={state.recentLevels}
        height={64}
        color={phase === 'recording' ? COLORS.recording : COLORS.track}
      />
      <AppText role="timer" variant="display" isCentered isTabular>
        {formatDuration(elapsedMs)}.{Math.floor(elapsedMs / 100) % 10}
      </AppText>
      <AppText variant="caption" aria-live="polite" isCentered>
        {interruptedTakeName
          ? `Interrupted · ${interruptedTakeName} is saved`
          : PHASE_TEXTS[phase] + markerText}
      </AppText>
      <ErrorText
        message={
          state.isInputSilent &&
          'No sound is coming in. A call or another app may have the microphone.'
        }
      />
      {state.canRecordInBackground ? null : (
        <AppText variant="caption" color={COLORS.highlight} isCentered>
          Keep Roomtone open, or allow its notifications to record with the screen locked.
        </AppText>
      )}
    </Stack>
  );
}

/** The live level, the elapsed time and the recorder's controls. */
export default function RecorderPanel({ sessionId }) {
  const { recorder } = useMedia();
  const phase = useStore(recorder.store, (state) => state.phase);
  const isDenied = useIsMicrophoneDenied();
  const isPaused = phase === 'paused';
  const isActive = phase === 'recording' || isPaused;
  usePrefetchTakes(sessionId);
  useFocusEffect(recorder.registerVisiblePanel);

  return (
    <Stack gap="lg">
      {isDenied ? (
        <EmptyState
          isCompact
          icon={MicOff}
          tint={COLORS.danger}
          title="The microphone is off"
          message="Allow Roomtone to use it, then come back to record."
          action={{
            label: 'Open Settings',
            variant: 'link',
            onPress: () => Linking.openSettings(),
          }}
        />
      ) : (
        <LevelDisplay />
      )}
      <Stack isRow gap="xl" style={styles.controls}>
        <IconButton
          icon={Flag}
          label="Add marker"
          size={52}
          isDisabled={!isActive}
          onPress={recorder.addMarker}
        />
        <RecordButton
          isRecording={isActive}
          isDisabled={!isActive && (isDenied || phase !== 'idle')}
          onPress={() =>
            isActive ? recorder.stopRecording() : recorder.startRecording({ sessionId })
          }
        />
        <IconButton
          icon={isPaused ? Mic : Pause}
          label={isPaused ? 'Resume recording' : 'Pause recording'}
          variant={isPaused ? 'primary' : 'secondary'}
          size={52}
          isDisabled={!isActive}
          onPress={recorder.togglePause}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'center', paddingBottom: SPACING.sm },
});
