import { useFonts } from 'expo-font';
import { PAGE_FONT_ASSETS } from '../constants/pageFonts';
import { FONTS } from '../constants/theme';
import { usePageRecord } from '../contexts/PagesContext';
import { getFontFamily, resolveFontLook } from '../utils/pages/typography';

/** Returns the font for quoting a page outside the editor: its own, once that has loaded. */
export function usePageFontFamily(pageId, weight = 'regular') {
  const [areFontsLoaded] = useFonts(PAGE_FONT_ASSETS);
  const font = usePageRecord(pageId, ({ content }) => content && resolveFontLook(content).font);
  return areFontsLoaded && font ? getFontFamily({ font, weight }) : FONTS.regular;
}
