import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** @param {{ value: any, label: string }[]} props.options */
export default function Segments({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? COLORS.text : COLORS.textMuted}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.fill,
  },
  segment: { flexGrow: 1, flexShrink: 1, height: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs },
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: COLORS.primary },
});
