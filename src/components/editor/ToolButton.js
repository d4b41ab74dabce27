import { COLORS } from '../../constants/theme';
import IconButton from '../ui/IconButton';

export default function ToolButton({ isActive, ...buttonProps }) {
  return (
    <IconButton
      variant={isActive ? 'primary' : 'plain'}
      color={COLORS.text}
      accessibilityState={{ selected: isActive }}
      {...buttonProps}
    />
  );
}
