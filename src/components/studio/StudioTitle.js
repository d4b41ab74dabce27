import { useFonts } from 'expo-font';
import { PAGE_FONT_ASSETS, PAGE_FONTS } from '../../constants/pageFonts';
import { TYPOGRAPHY } from '../../constants/theme';
import { getFontFamily } from '../../utils/pages/typography';
import AppText from '../ui/AppText';

const getTitleFamily = (font) => getFontFamily({ font, weight: 'bold' });
const TITLE_FONT_ASSETS = Object.fromEntries(
  Object.keys(PAGE_FONTS)
    .map(getTitleFamily)
    .map((family) => [family, PAGE_FONT_ASSETS[family]])
);
// Caveat's letters are small for their point size.
const SIZE_FACTORS = { caveat: 1.25 };

/** A heading in the font that the studio has chosen. */
export default function StudioTitle({ font, variant = 'heading', ...textProps }) {
  const [areFontsLoaded] = useFonts(TITLE_FONT_ASSETS);
  const sizeFactor = SIZE_FACTORS[font] ?? 1;
  const fontStyle = {
    fontFamily: getTitleFamily(font),
    fontSize: TYPOGRAPHY[variant].fontSize * sizeFactor,
    // Unlike a browser, iOS clips accents that rise above the first line.
    lineHeight: TYPOGRAPHY[variant].lineHeight * sizeFactor,
  };
  return (
    <AppText role="heading" variant={variant} {...textProps} style={areFontsLoaded && fontStyle} />
  );
}
