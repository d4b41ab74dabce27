import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { applyOpacity, COLORS, RADII } from '../../constants/theme';

/** The lifted copy of a dragged item, and the line that shows where it would drop. */
export default function DragOverlay({ previewStyle, dropLineStyle, children }) {
  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.preview, previewStyle]}>{children}</Animated.View>
      {dropLineStyle ? <View style={[styles.dropLine, dropLineStyle]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  preview: {
    position: 'absolute',
    maxHeight: 240,
    borderWidth: 1,
    borderColor: applyOpacity(COLORS.primaryText, 0.4),
    borderRadius: RADII.md,
    backgroundColor: COLORS.surfaceRaised,
    boxShadow: `0 8px 24px ${COLORS.backdrop}`,
    opacity: 0.94,
    overflow: 'hidden',
  },
  dropLine: {
    position: 'absolute',
    height: 2,
    marginTop: -1,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primaryText,
  },
});
