import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/theme';
import ScrollContent from './ScrollContent';
import SheetPanel from './SheetPanel';
import Stack from './Stack';
import ToastHost from './ToastHost';
import { SheetContext, useSheetVisibility } from './useSheetVisibility';

/** A native modal would stay on top of a screen that a link or a toast opens. */
function useCloseOnBlur(isOpen, onClose) {
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(() => onClose());
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => closeSheet()) : undefined),
    [isOpen, navigation]
  );
}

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
  // Only iOS dismisses a modal asynchronously and reports it through onDismiss.
  const isIos = Platform.OS === 'ios';
  const { isVisible, context } = useSheetVisibility(isOpen, isIos ? undefined : onDismissed);
  useCloseOnBlur(isOpen, onClose);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
      onDismiss={isIos ? onDismissed : undefined}
    >
      {/* An Android modal is a separate window, which the app's own gesture root does not cover. */}
      <GestureHandlerRootView style={styles.root}>
        <SheetContext value={context}>
          <SheetPanel isOpen={isOpen} onClose={onClose} {...panelProps}>
            {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
            {footer ? (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            ) : null}
          </SheetPanel>
        </SheetContext>
        {isOpen ? <ToastHost isAboveSheet /> : null}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.gutter,
  },
});
