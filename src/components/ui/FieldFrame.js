import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import ErrorText from './ErrorText';

/** The label, box, hint and error that text fields and picker fields share. */
export default function FieldFrame({
  label,
  icon: Icon,
  hint,
  error,
  isFocused,
  action,
  style,
  children,
}) {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="caption">{label}</AppText> : null}
      <View
        style={[
          styles.box,
          action && styles.boxWithAction,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
        ]}
      >
        {Icon ? <Icon size={18} color={COLORS.textMuted} /> : null}
        {children}
        {action}
      </View>
      <ErrorText message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  boxWithAction: { paddingRight: SPACING.xs },
  focusedBox: { borderColor: COLORS.primaryText },
  invalidBox: { borderColor: COLORS.danger },
});
