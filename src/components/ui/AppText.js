import { StyleSheet, Text } from 'react-native';
import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';

/**
 * @param {keyof typeof TYPOGRAPHY} [props.variant]
 * @param {boolean} [props.isTabular] Equal-width figures, for time and money.
 */
export default function AppText({
  variant = 'body',
  color,
  isCentered,
  isTabular,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        color && { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: COLORS.text },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS does not scale lineHeight. When rounding makes the frame a fraction shorter than the line,
  // no font size fits, and the text is drawn at the minimum of 4 pt.
  fitted: { lineHeight: undefined },
});
