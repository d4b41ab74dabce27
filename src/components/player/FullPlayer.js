import Download from 'lucide-react-native/icons/download';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Repeat from 'lucide-react-native/icons/repeat';
import Rewind from 'lucide-react-native/icons/rewind';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useMedia } from '../../contexts/MediaProviders';
import { useDurationMs, usePositionMs, useTrackState } from '../../hooks/usePlayback';
import { formatDuration } from '../../utils/dates';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';
import PlayButton from './PlayButton';
import Scrubber from './Scrubber';
import TimelinePins from './TimelinePins';

const SKIP_MS = 10_000;

/** The waveform and transport of one track. `children` go between the two times. */
export default function FullPlayer({
  track,
  markersMs,
  comments,
  onSelectTime,
  onExport,
  children,
}) {
  const { player } = useMedia();
  const positionMs = usePositionMs(track);
  const durationMs = useDurationMs(track);
  const isLoaded = useTrackState(track, () => true);
  const isLooping = useTrackState(track, (state) => state.isLooping);

  // A track that was started from a list has no matched volume yet.
  useEffect(() => {
    if (isLoaded) {
      player.setVolume(track.volume);
    }
  }, [player, isLoaded, track.volume]);

  const renderSkipButton = (icon, label, offsetMs) => (
    <IconButton
      icon={icon}
      label={label}
      variant="plain"
      color={COLORS.text}
      size={52}
      onPress={() => player.seekTrack(track, positionMs + offsetMs)}
    />
  );

  return (
    <Stack gap="sm">
      <TimelinePins
        markersMs={markersMs}
        comments={comments}
        durationMs={durationMs}
        onSelectTime={onSelectTime}
      />
      <Scrubber track={track} height={96} />
      <Stack isRow style={styles.times}>
        <AppText variant="caption" isTabular>
          {formatDuration(positionMs)}
        </AppText>
        {children}
        <AppText variant="caption" isTabular>
          {formatDuration(durationMs)}
        </AppText>
      </Stack>
      <Stack isRow gap="none" style={styles.transport}>
        <IconButton
          role="switch"
          aria-checked={Boolean(isLooping)}
          icon={Repeat}
          label="Loop"
          variant={isLooping ? 'primary' : 'plain'}
          onPress={() => player.toggleLoop(track)}
        />
        {renderSkipButton(Rewind, 'Back 10 seconds', -SKIP_MS)}
        <PlayButton track={track} size={64} />
        {renderSkipButton(FastForward, 'Forward 10 seconds', SKIP_MS)}
        <IconButton icon={Download} label="Save or send" variant="plain" onPress={onExport} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  times: { justifyContent: 'space-between' },
  transport: { justifyContent: 'space-around' },
});
