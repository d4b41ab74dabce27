import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { PAGE_FONTS } from '../../constants/pageFonts';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { getFontFamily } from '../../utils/pages/typography';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** A row of font specimens, which opens with the selected one in view. */
export default function FontChoices({ value, onChange }) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();

  function scrollToTile({ nativeEvent: { layout } }) {
    const x = Math.max(layout.x + layout.width + SPACING.gutter - windowWidth, 0);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tiles}
    >
      {Object.entries(PAGE_FONTS).map(([font, { label }]) => (
        <Touchable
          key={font}
          role="radio"
          aria-checked={font === value}
          label={label}
          onPress={() => onChange(font)}
          onLayout={(event) => font === value && scrollToTile(event)}
          style={[styles.tile, font === value && styles.selectedTile]}
        >
          <AppText style={[styles.specimen, { fontFamily: getFontFamily({ font }) }]}>Aa</AppText>
          <AppText variant="label" color={COLORS.textMuted}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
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
