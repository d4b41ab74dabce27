import Slider from '@react-native-community/slider';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLORS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import AppText from './AppText';
import Stack from './Stack';

// The community Slider treats a value of 0 as missing, and then shows its minimum.
const NEAR_ZERO = 1e-6;
const LABEL_WIDTH = 96;

/** A label, a slider and its value as text. Other props go to the community Slider. */
export default function SliderRow({ label, value, valueText, isLabelHidden, ...sliderProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Stack isRow gap="sm">
      {isLabelHidden ? null : (
        <AppText variant="caption" style={[styles.label, { width: LABEL_WIDTH * fontScale }]}>
          {label}
        </AppText>
      )}
      <Slider
        // The native slider does not translate aria-* props.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.track}
        thumbTintColor={COLORS.white}
        tapToSeek
        value={value || NEAR_ZERO}
        {...sliderProps}
        style={styles.slider}
      />
      <AppText variant="captionStrong" color={COLORS.accent} isTabular style={styles.value}>
        {valueText}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '40%' },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  value: { minWidth: 58, textAlign: 'right' },
});
