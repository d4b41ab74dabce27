import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/theme';
import ScrollContent from './ScrollContent';
import SheetPanel, { SHEET_ANIMATION_MS } from './SheetPanel';
import Stack from './Stack';
import ToastHost from './ToastHost';

/**
 * A bottom sheet. Its children are mounted only while it shows, so their state starts afresh.
 * iOS presents one modal at a time: render a second sheet inside this one, or open it (or a system
 * picker) from `onDismissed`.
 *
 * @param {() => void} props.onClose Asks the parent to set `isOpen` to false.
 * @param {() => void} [props.onDismissed] Called once the sheet has left the screen.
 * @param {boolean} [props.isTall] A fixed height, for content that changes as the user types.
 * @param {boolean} [props.isScrollable] False when the child scrolls itself, as a PagedList does.
 */
export default function Sheet({
  isOpen,
  onClose,
  onDismissed,
  footer,
  isScrollable = true,
  children,
  ...panelProps
}) {
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) {
    setIsVisible(true);
  }

  const hideModal = useEffectEvent(() => {
    setIsVisible(false);
    // Only iOS dismisses a modal asynchronously and reports it through onDismiss.
    if (Platform.OS !== 'ios') {
      onDismissed?.();
    }
  });
  useEffect(() => {
    if (isOpen || !isVisible) {
      return undefined;
    }
    const timer = setTimeout(hideModal, SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
      onDismiss={Platform.OS === 'ios' ? onDismissed : undefined}
    >
      {/* An Android modal is a separate window, which the app's own gesture root does not cover. */}
      <GestureHandlerRootView style={[styles.root, !isOpen && styles.closing]}>
        <SheetPanel isOpen={isOpen} onClose={onClose} {...panelProps}>
          {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </SheetPanel>
        {isOpen ? <ToastHost /> : null}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.gutter,
  },
});
