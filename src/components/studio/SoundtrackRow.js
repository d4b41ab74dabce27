import { useTrackProgress } from '../../hooks/usePlayback';
import { getAccentTint } from '../../utils/studios';
import PlayButton from '../player/PlayButton';
import Row from '../ui/Row';
import Waveform from '../ui/Waveform';

export default function SoundtrackRow({ track, accent, ...rowProps }) {
  const progress = useTrackProgress(track);
  return (
    <Row leadingAction={<PlayButton track={track} size={44} />} title={track.title} {...rowProps}>
      <Waveform
        peaks={track.peaks}
        progress={progress}
        height={26}
        playedColor={getAccentTint(accent)}
      />
    </Row>
  );
}
