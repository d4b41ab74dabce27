import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, RADII, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createLoop } from '../../utils/mixing/timeline';
import { formatPosition } from '../../utils/mixing/units';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';
import ToggleButton from './ToggleButton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useMixContent, useWorkstation } from './WorkstationContext';

const PLAY_BUTTONS_BY_STATUS = {
  stopped: { icon: Play, label: 'Play' },
  loading: { icon: X, label: 'Cancel playback' },
  playing: { icon: Pause, label: 'Pause' },
};

function PositionText() {
  const text = useStore(useWorkstation().transport.positionStore, ({ frame }) =>
    formatPosition(frame)
  );
  return (
    <AppText
      variant="heading"
      color={COLORS.accent}
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={styles.position}
    >
      {text}
    </AppText>
  );
}

function OverdubButton({ isDisabled }) {
  const { overdub } = useWorkstation();
  const phase = useStore(overdub.store, (state) => state.phase);
  const isActive = phase !== 'idle';
  return (
    <Touchable
      label={isActive ? 'Stop recording' : 'Record a take'}
      isDisabled={phase === 'saving' || (isDisabled && !isActive)}
      onPress={isActive ? overdub.stopRecording : overdub.startRecording}
      style={[styles.recordButton, isActive && styles.activeRecordButton]}
    >
      <View style={[styles.recordMark, isActive && styles.stopMark]} />
    </Touchable>
  );
}

export default function TransportBar({ canRecord, onOpenSettings }) {
  const { editor, transport, loopStore } = useWorkstation();
  const status = useStore(transport.store, (state) => state.status);
  const isLooping = useStore(loopStore, ({ loop }) => loop !== null);
  const hasClips = useMixContent(({ tracks }) => tracks.some(({ clips }) => clips.length > 0));
  const isIdleAndEmpty = status === 'stopped' && !hasClips;
  const isNarrow = useIsNarrow();
  const tempoText = useMixContent(({ tempoBpm, beatsPerBar }) =>
    isNarrow ? `${tempoBpm} BPM` : `${tempoBpm} BPM · ${beatsPerBar}/4`
  );

  function setIsLooping(shouldLoop) {
    const { frame } = transport.positionStore.getState();
    loopStore.setState({
      loop: shouldLoop ? createLoop(editor.store.getState().content, frame) : null,
    });
  }

  return (
    <Stack isRow gap={isNarrow ? 'xs' : 'sm'}>
      <Touchable label="Tempo and settings" onPress={onOpenSettings} style={styles.display}>
        <PositionText />
        <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          {status === 'loading' ? 'Loading…' : tempoText}
        </AppText>
      </Touchable>
      <ToggleButton
        icon={Repeat}
        label="Loop"
        variant="secondary"
        value={isLooping}
        onChange={setIsLooping}
      />
      <IconButton
        icon={Square}
        label="Stop"
        isDisabled={isIdleAndEmpty}
        onPress={transport.stopPlayback}
      />
      <IconButton
        {...PLAY_BUTTONS_BY_STATUS[status]}
        variant="inverted"
        size={52}
        isDisabled={isIdleAndEmpty}
        onPress={status === 'stopped' ? () => transport.playMix() : transport.pausePlayback}
      />
      <OverdubButton isDisabled={!canRecord} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  display: { width: 108, flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE },
  position: { fontSize: 22 },
  recordButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.fill,
  },
  activeRecordButton: { backgroundColor: COLORS.recording },
  recordMark: { width: 18, height: 18, borderRadius: 9, backgroundColor: COLORS.recording },
  stopMark: { borderRadius: 4, backgroundColor: COLORS.white },
});
