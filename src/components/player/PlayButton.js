import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator } from 'react-native';
import { useMedia } from '../../contexts/MediaProviders';
import { useTrackState } from '../../hooks/usePlayback';
import IconButton from '../ui/IconButton';

function Spinner({ color }) {
  return <ActivityIndicator aria-hidden color={color} />;
}

/** @param {import('../../services/audio/player').Track} props.track */
export default function PlayButton({ track, name = track.title, size = 40 }) {
  const { player } = useMedia();
  const isPlaying = useTrackState(track, (state) => state.isPlaying);
  const isLoading = useTrackState(track, (state) => state.isLoading);
  const activeIcon = isLoading ? Spinner : Pause;
  return (
    <IconButton
      variant="inverted"
      size={size}
      icon={isPlaying ? activeIcon : Play}
      label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
      onPress={() => (isPlaying ? player.pausePlayback() : player.playTrack(track))}
    />
  );
}
