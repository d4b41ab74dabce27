import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  applyOpacity,
  COLORS,
  RADII,
  SPACING,
  TINT_OPACITY,
  TOUCH_TARGET_SIZE,
} from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { backgroundColor: COLORS.primary, color: COLORS.text },
  secondary: { backgroundColor: COLORS.fill, color: COLORS.text },
  danger: { backgroundColor: applyOpacity(COLORS.danger, TINT_OPACITY), color: COLORS.danger },
  link: { color: COLORS.primaryText },
};

/**
 * @param {keyof typeof VARIANT_COLORS} [props.variant]
 * @param {boolean} [props.isCompact] 44 pt high instead of 52.
 * @param {boolean} [props.isFlexible] Shares the width of a row with its siblings.
 */
export default function Button({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = VARIANT_COLORS[variant];
  const isLink = variant === 'link';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLink && styles.link,
        isFlexible && styles.flexible,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : Icon && <Icon size={18} color={color} />}
      <AppText
        variant={isLink ? 'captionStrong' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  link: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: 0 },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
