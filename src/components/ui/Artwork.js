import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { COLORS, RADII } from '../../constants/theme';
import { getVariant } from '../../utils/variants';
import ServerImage from './ServerImage';

const DISC = { cx: 72, cy: 30, r: 17 };
const MAX_RING_RADIUS = 230;

/**
 * A cover: the picture at `imagePath`, or generated artwork chosen from the UUID `id`. Give it a
 * `size` for a square thumbnail, or a `style` with a height or aspect ratio.
 */
export default function Artwork({ id, imagePath, size, style, children }) {
  const { gradient, disc } = getVariant(id);
  const ringSpacing = size ? 22 : 8;
  const ringCount = size ? 4 : Math.floor(MAX_RING_RADIUS / ringSpacing);
  return (
    <View
      style={[styles.frame, size && { width: size, height: size, borderRadius: RADII.md }, style]}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMaxYMin meet">
          {Array.from({ length: ringCount }, (_, index) => (
            <Circle
              key={index}
              {...DISC}
              r={DISC.r + (index + 1) * ringSpacing}
              fill="none"
              stroke={COLORS.borderStrong}
              strokeWidth={size ? 100 / size : 0.4}
            />
          ))}
          <Circle {...DISC} fill={disc} />
        </Svg>
      </LinearGradient>
      {imagePath ? <ServerImage path={imagePath} style={StyleSheet.absoluteFill} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
});
