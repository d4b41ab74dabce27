import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { COLORS } from '../../constants/theme';

/** Returns the props that make a Row a checkbox. */
export function buildCheckboxRowProps(isChecked) {
  const Icon = isChecked ? CircleCheck : Circle;
  return {
    role: 'checkbox',
    'aria-checked': isChecked,
    trailing: <Icon size={22} color={isChecked ? COLORS.accent : COLORS.textMuted} />,
  };
}
