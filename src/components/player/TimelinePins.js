import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { COLORS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { formatDuration } from '../../utils/dates';
import CommentAvatar from '../drive/CommentAvatar';
import IconCircle from '../ui/IconCircle';
import Touchable from '../ui/Touchable';

const PIN_SIZE = 22;

/** A take's markers and the authors of timed comments, placed above a waveform. */
export default function TimelinePins({ markersMs = [], comments, durationMs, onSelectTime }) {
  const pins = [
    ...markersMs.map((timeMs) => ({ id: timeMs, timeMs })),
    ...comments.filter((comment) => Number.isFinite(comment.timeMs)),
  ];
  if (pins.length === 0 || durationMs === 0) {
    return null;
  }
  return (
    <View style={styles.timeline}>
      {pins.map((pin) => (
        <Touchable
          key={pin.id}
          label={`${pin.authorName ?? 'Marker'} at ${formatDuration(pin.timeMs)}`}
          hitSlop={(TOUCH_TARGET_SIZE - PIN_SIZE) / 2}
          onPress={() => onSelectTime(pin.timeMs)}
          style={[styles.pin, { left: `${Math.min(pin.timeMs / durationMs, 1) * 100}%` }]}
        >
          {pin.authorName ? (
            <CommentAvatar comment={pin} size={PIN_SIZE} />
          ) : (
            <IconCircle icon={Flag} tint={COLORS.highlight} size={PIN_SIZE} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { height: PIN_SIZE },
  pin: { position: 'absolute', marginLeft: -PIN_SIZE / 2 },
});
