import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SPACING, TINT_OPACITY } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const VERTICAL_HIT_SLOP = { top: 10, bottom: 10 };

/** A small tinted status label. With `onPress` it is a control. */
export default function Chip({ label, icon: Icon, tint = COLORS.textMuted, onPress, style }) {
  const Container = onPress ? Touchable : View;
  const backgroundColor = applyOpacity(tint, TINT_OPACITY);
  return (
    <Container
      {...(onPress && { onPress, hitSlop: VERTICAL_HIT_SLOP })}
      style={[styles.chip, { backgroundColor }, style]}
    >
      {Icon ? <Icon size={13} color={tint} style={styles.icon} /> : null}
      <AppText variant="label" color={tint} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexShrink: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
