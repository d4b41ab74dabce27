import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { COLORS, RADII } from '../../constants/theme';
import Row from './Row';

const THUMB_TRAVEL = 20;

/** A Row that is a switch as a whole, so its label is part of the touch target. */
export default function SwitchRow({ title, value, onChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 120 }) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      label={title}
      title={title}
      onPress={() => onChange(!value)}
      {...rowProps}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: COLORS.track },
  activeTrack: { backgroundColor: COLORS.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: COLORS.white },
});
