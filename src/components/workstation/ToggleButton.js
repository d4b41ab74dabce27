import { applyOpacity, COLORS, TINT_OPACITY } from '../../constants/theme';
import IconButton from '../ui/IconButton';

const ACTIVE_STYLE = { backgroundColor: applyOpacity(COLORS.accent, TINT_OPACITY) };

/** An IconButton that is a switch. */
export default function ToggleButton({ value, onChange, ...buttonProps }) {
  return (
    <IconButton
      role="switch"
      aria-checked={value}
      variant="plain"
      color={value ? COLORS.accent : undefined}
      style={value && ACTIVE_STYLE}
      onPress={() => onChange(!value)}
      {...buttonProps}
    />
  );
}
