import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useStore } from 'zustand';
import { useMedia } from '../../contexts/MediaProviders';
import { useDurationMs, usePositionMs } from '../../hooks/usePlayback';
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

/** What is playing or being recorded, if anything. */
export default function MiniPlayer() {
  const { player, recorder } = useMedia();
  const track = useStore(player.store, (state) => state.track);
  const isRecording = useStore(recorder.store, (state) => state.phase !== 'idle');
  const isPanelVisible = useStore(recorder.store, (state) => state.visiblePanelCount > 0);
  if (isRecording) {
    return isPanelVisible ? null : <RecordingBar />;
  }
  return track ? <PlaybackBar track={track} /> : null;
}
