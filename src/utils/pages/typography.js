import { SCREENPLAY_ELEMENTS } from '../../constants/blockTypes';
import { DEFAULT_FONT_LOOK, PAGE_FONTS } from '../../constants/pageFonts';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { getHeadingLevel } from './outline';
import { isVerbatim } from './typing';

const HEADING_SCALES = { 1: 1.45, 2: 1.2 };
const MAX_TITLE_SIZE = 38;

/** Returns the page's complete font look. */
export function resolveFontLook({ kind, fontLook }) {
  return { ...DEFAULT_FONT_LOOK, ...PAGE_KINDS[kind].fontLook, ...fontLook };
}

export function getTitleLook(look) {
  const size = Math.min(look.size * 1.8, MAX_TITLE_SIZE);
  return { ...look, size, weight: 'bold', lineSpacing: 1.25 };
}

/** Adapts the page's look to a type of block. */
export function getBlockLook(look, block) {
  if (block.type === 'heading') {
    const scale = HEADING_SCALES[getHeadingLevel(block)] ?? 1;
    return { ...look, size: look.size * scale, weight: 'bold', lineSpacing: 1.35 };
  }
  if (isVerbatim(block)) {
    return { ...DEFAULT_FONT_LOOK, font: 'courierPrime', size: Math.max(look.size - 3, 12) };
  }
  return SCREENPLAY_ELEMENTS[block.type]?.isBold ? { ...look, weight: 'bold' } : look;
}

/** Each weight and italic is a font of its own, because Android does not derive them. */
export function getFontFamily({ font, weight, isItalic }) {
  const { family, italicFamily = family, weights } = PAGE_FONTS[font];
  const weightName = weights[weight] ?? weights.regular;
  return isItalic ? `${italicFamily}_${weightName}_Italic` : `${family}_${weightName}`;
}

export function getTextStyle(look) {
  return {
    fontFamily: getFontFamily(look),
    fontSize: look.size,
    lineHeight: Math.round(look.size * look.lineSpacing),
    letterSpacing: look.letterSpacing,
  };
}
