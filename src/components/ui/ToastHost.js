import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import AppText from './AppText';
import Button from './Button';
import IconButton from './IconButton';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar, a toolbar or a screen's main button.
const BOTTOM_OFFSET = 104;

/** Shows the current toast. Each open sheet has its own host, and only the topmost one renders. */
export default function ToastHost({ isAboveSheet }) {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const { store, hideToast } = useToast();
  const toast = useStore(store, (state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  const position = isAboveSheet
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  const sideMargins = { marginLeft: insets.left, marginRight: insets.right };
  return (
    <KeyboardStickyView
      enabled={!isAboveSheet}
      offset={{ opened: insets.bottom }}
      style={[styles.toast, position, sideMargins, !toast.action && styles.passive]}
    >
      {toast.isError ? <CircleAlert size={20} color={COLORS.danger} /> : null}
      <AppText role="alert" variant="captionStrong" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action ? (
        <>
          <Button variant="link" label={toast.action.label} onPress={runAction} />
          <IconButton
            icon={X}
            label="Hide this message"
            variant="plain"
            size={36}
            onPress={hideToast}
            style={styles.hideButton}
          />
        </>
      ) : null}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceRaised,
    boxShadow: `0 8px 24px ${COLORS.backdrop}`,
  },
  hideButton: { marginHorizontal: -SPACING.sm },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
});
