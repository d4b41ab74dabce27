import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Leaves room for the field's error line and the button below it.
const INPUT_MARGIN = 96;

/**
 * Returns props for a ScrollView that the keyboard shrinks, so that it scrolls a focused input
 * back into view. KeyboardAwareScrollView would not know about a footer above the keyboard.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    // On Android, React Native's own event precedes the animation and does not cover modals.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const overflow =
        input.getBoundingClientRect().bottom +
        INPUT_MARGIN -
        viewport.getBoundingClientRect().bottom;
      if (overflow > 0) {
        scrollViewRef.current.scrollTo({ y: scrollOffsetRef.current + overflow });
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
