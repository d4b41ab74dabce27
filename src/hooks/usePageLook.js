import { useFonts } from 'expo-font';
import { DEFAULT_FONT_LOOK, PAGE_FONT_ASSETS } from '../constants/pageFonts';
import { usePageRecord } from '../contexts/PagesContext';
import { resolveFontLook } from '../utils/pages/typography';

/** Returns the font look for quoting a page outside the editor, or null while the fonts load. */
export function usePageLook(pageId) {
  const [areFontsLoaded] = useFonts(PAGE_FONT_ASSETS);
  const look = usePageRecord(pageId, ({ content }) => content && resolveFontLook(content));
  return areFontsLoaded ? (look ?? DEFAULT_FONT_LOOK) : null;
}
