import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { useToast } from '../../contexts/ToastContext';

/**
 * The base of every control: it has a role and shrinks while pressed.
 *
 * @param {string} [props.label] The accessibility label. Without it, the content is read out.
 * @param {boolean} [props.requiresConnection] Offline, it is dimmed and a press gives the reason.
 */
export default function Touchable({
  label,
  isDisabled,
  requiresConnection,
  onPress,
  style,
  ...pressableProps
}) {
  const isMotionReduced = useReducedMotion();
  const isBlockedOffline = !useIsOnline() && requiresConnection;
  const { showError } = useToast();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={isBlockedOffline ? () => showError({ code: 'network_unreachable' }) : onPress}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        (isDisabled || isBlockedOffline) && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
