import { Platform } from 'react-native';
import { COLORS, MAX_FONT_SCALE } from '../../constants/theme';

/** What every TextInput of the app is given. */
export const TEXT_INPUT_PROPS = {
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: COLORS.textMuted,
  ...Platform.select({
    ios: {
      selectionColor: COLORS.primaryText,
      keyboardAppearance: 'dark',
      // Otherwise a scroll that starts on an input ends as a press, which opens the keyboard.
      rejectResponderTermination: false,
    },
    android: { cursorColor: COLORS.primaryText, selectionHandleColor: COLORS.primaryText },
  }),
};
