import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import Touchable from './Touchable';

/**
 * A surface that becomes a control when it has `onPress`.
 *
 * @param {string} [props.tint] Fades in from the top left corner.
 * @param {string[]} [props.gradient] Opaque colours, instead of a tint.
 */
export default function Card({ tint, gradient, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const colors = gradient ?? (tint && [applyOpacity(tint, 0.1), applyOpacity(tint, 0)]);
  return (
    <Container {...containerProps} style={[styles.card, style]}>
      {colors ? (
        <LinearGradient
          colors={colors}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.6, y: 1 }}
          style={styles.gradient}
        />
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
});
