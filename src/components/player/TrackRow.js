import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTrackProgress } from '../../hooks/usePlayback';
import { formatDuration } from '../../utils/dates';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Waveform from '../ui/Waveform';
import PlayButton from './PlayButton';

// What the gutters, the play button and a short title take of the window's width.
const RESERVED_WIDTH = 276;

/**
 * A row that plays a track. `caption` follows the duration. Other props go to Row.
 *
 * @param {import('../../services/audio/player').Track} props.track
 */
export default function TrackRow({ track, caption, ...rowProps }) {
  const progress = useTrackProgress(track);
  const width = useWindowDimensions().width - RESERVED_WIDTH;
  const durationText = track.durationMs ? formatDuration(track.durationMs) : null;
  const subtitle = [durationText, caption].filter(Boolean).join(' · ');
  return (
    <Row
      leadingAction={<PlayButton track={track} />}
      title={track.title}
      trailing={
        <Waveform
          peaks={track.peaks}
          progress={progress}
          height={28}
          style={[styles.waveform, { width }]}
        />
      }
      {...rowProps}
    >
      {subtitle ? (
        <AppText variant="caption" numberOfLines={1}>
          {subtitle}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  waveform: { maxWidth: 100 },
});
