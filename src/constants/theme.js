/** Adds an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const COLORS = {
  background: '#0A0E17',
  bar: '#0F1522',
  surface: '#131A2A',
  surfaceRaised: '#1C2539',
  border: '#FFFFFF14',
  borderStrong: '#FFFFFF29',
  // The translucent fill of secondary buttons, which suits any surface.
  fill: '#FFFFFF14',
  // The unfilled part of meters, sliders and waveforms.
  track: '#FFFFFF29',
  backdrop: '#000000A6',
  text: '#F5F7FB',
  textMuted: '#9AA6BD',
  white: '#FFFFFF',
  primary: '#6D28F5',
  primaryText: '#B79CFF',
  accent: '#03DAC6',
  highlight: '#FFD45E',
  success: '#69F0AE',
  danger: '#FF6B7A',
  recording: '#FF4757',
  blue: '#6CB1FF',
  pink: '#FF7AA8',
};

export const AREA_TINTS = {
  draft: COLORS.primaryText,
  sessions: COLORS.blue,
  make: COLORS.accent,
  getPaid: COLORS.highlight,
  studio: COLORS.pink,
  assistant: COLORS.success,
};

/** The opacity of a tint behind an icon or a chip's label. */
export const TINT_OPACITY = 0.13;

export const HERO_GRADIENT = ['#9438C4', '#5A17D6'];

/** Avatar and artwork colours, chosen by id. The public pages' stylesheet has the same list. */
export const VARIANTS = [
  { tint: COLORS.primaryText, gradient: ['#B552D6', '#3A0CA8'], disc: COLORS.highlight },
  { tint: COLORS.accent, gradient: ['#03B5A6', '#14306E'], disc: COLORS.text },
  { tint: COLORS.pink, gradient: ['#F8629A', '#6B1A52'], disc: COLORS.highlight },
  { tint: COLORS.blue, gradient: ['#4A90F0', '#251A78'], disc: COLORS.success },
  { tint: COLORS.highlight, gradient: ['#EE8A3C', '#7A1C48'], disc: COLORS.text },
];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADII = { sm: 8, md: 12, lg: 16, card: 20, sheet: 24, pill: 999 };

/** The most that the system's text size setting enlarges text. */
export const MAX_FONT_SCALE = 1.6;

export const TOUCH_TARGET_SIZE = 44;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  display: 'Montserrat_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: FONTS.display, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19, color: COLORS.textMuted },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: COLORS.textMuted,
  },
};
