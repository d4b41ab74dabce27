import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useStore } from 'zustand';
import { useMedia } from '../../contexts/MediaProviders';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useDurationMs, usePositionMs } from '../../hooks/usePlayback';
import { isTrackLoaded } from '../../services/audio/player';
import { formatDuration } from '../../utils/dates';
import RecordingBar from '../recorder/RecordingBar';
import Artwork from '../ui/Artwork';
import IconButton from '../ui/IconButton';
import MediaBar from './MediaBar';
import PlayButton from './PlayButton';

function PlaybackBar({ track }) {
  const navigation = useNavigation();
  const { player } = useMedia();
  const positionMs = usePositionMs(track);
  const durationMs = useDurationMs(track);
  const { fileId } = track;
  return (
    <MediaBar
      leading={<Artwork id={track.id} size={42} />}
      title={track.title}
      timeText={`${formatDuration(positionMs)} / ${formatDuration(durationMs)}`}
      label="Open player"
      onPress={fileId && (() => navigation.navigate('File', { fileId }))}
    >
      <IconButton icon={X} label="Close player" variant="plain" onPress={player.stopPlayback} />
      <PlayButton track={track} />
    </MediaBar>
  );
}

/**
 * What is playing or being recorded, if anything.
 *
 * @param {object} [props.screenTrack] A track for which the screen has its own controls. The bar
 *   then shows only while another one plays.
 * @param {() => void} [props.onOpenRecorder] For a screen that has its own recorder.
 */
export default function MiniPlayer({ screenTrack, onOpenRecorder }) {
  const { player, recorder } = useMedia();
  const track = useStore(player.store, (state) => state.track);
  const isHidden = useStore(
    player.store,
    (state) => screenTrack && (!state.isPlaying || isTrackLoaded(state, screenTrack))
  );
  const isRecording = useIsRecording();
  const isPanelVisible = useStore(recorder.store, (state) => state.visiblePanelCount > 0);
  if (isRecording) {
    return isPanelVisible ? null : <RecordingBar onOpenRecorder={onOpenRecorder} />;
  }
  return track && !isHidden ? <PlaybackBar track={track} /> : null;
}
