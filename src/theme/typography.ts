import type { TextStyle } from 'react-native';

/** Each weight is its own font file, so styles set `fontFamily` and never `fontWeight`. */
export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 44, lineHeight: 54, letterSpacing: -1 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
