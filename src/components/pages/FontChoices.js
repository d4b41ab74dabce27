import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { PAGE_FONT_ASSETS, PAGE_FONTS } from '../../constants/pageFonts';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { getFontFamily } from '../../utils/pages/typography';
import AppText from '../ui/AppText';
import ChoiceScroller from '../ui/ChoiceScroller';
import Touchable from '../ui/Touchable';

/** A row of font specimens. */
export default function FontChoices({ value, onChange }) {
  const [areFontsLoaded] = useFonts(PAGE_FONT_ASSETS);
  return (
    <ChoiceScroller selectedIndex={Object.keys(PAGE_FONTS).indexOf(value)}>
      {Object.entries(PAGE_FONTS).map(([font, { label }]) => (
        <Touchable
          key={font}
          role="radio"
          aria-checked={font === value}
          label={label}
          onPress={() => onChange(font)}
          style={[styles.tile, font === value && styles.selectedTile]}
        >
          <AppText
            style={[styles.specimen, areFontsLoaded && { fontFamily: getFontFamily({ font }) }]}
          >
            Aa
          </AppText>
          <AppText variant="label" color={COLORS.textMuted}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </ChoiceScroller>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 76,
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.surface,
    borderRadius: RADII.md,
    backgroundColor: COLORS.surface,
  },
  selectedTile: { borderColor: COLORS.primaryText },
  specimen: { fontSize: 26, lineHeight: 36 },
});
