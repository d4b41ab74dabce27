import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, TOUCH_TARGET_SIZE } from '../../constants/theme';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  secondary: { backgroundColor: COLORS.fill, iconColor: COLORS.text },
  primary: { backgroundColor: COLORS.primary, iconColor: COLORS.text },
  plain: { iconColor: COLORS.textMuted },
  // The white play and pause button, whose icon is filled.
  inverted: { backgroundColor: COLORS.text, iconColor: COLORS.background },
};

/**
 * @param {string} props.label The accessibility label, which is required.
 * @param {keyof typeof VARIANT_COLORS} [props.variant]
 */
export default function IconButton({
  icon: Icon,
  variant = 'secondary',
  color,
  size = TOUCH_TARGET_SIZE,
  hasBadge,
  style,
  ...touchableProps
}) {
  const { backgroundColor, iconColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      hitSlop={Math.max(0, (TOUCH_TARGET_SIZE - size) / 2)}
      {...touchableProps}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
    >
      <Icon
        size={Math.round(size * 0.46)}
        color={color ?? iconColor}
        fill={variant === 'inverted' ? iconColor : 'none'}
      />
      {hasBadge ? <View style={styles.badge} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 11,
    height: 11,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.highlight,
  },
});
