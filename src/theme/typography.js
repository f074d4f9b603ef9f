import { Platform } from 'react-native';

/**
 * Inter has no Japanese glyphs, and `fontWeight` selects the weight of the fallback font. Android
 * reads that weight from the font file instead: given a bold `fontWeight`, it looks for a
 * `<fontFamily>_bold.ttf` asset and replaces Inter with the system font when there is none.
 */
function createFont(fontFamily, fontWeight) {
  return Platform.select({ android: { fontFamily }, default: { fontFamily, fontWeight } });
}

export const fonts = {
  regular: createFont('Inter-Regular', '400'),
  medium: createFont('Inter-Medium', '500'),
  semiBold: createFont('Inter-SemiBold', '600'),
  bold: createFont('Inter-Bold', '700'),
  extraBold: createFont('Inter-ExtraBold', '800'),
};

const numerals = { ...fonts.extraBold, fontVariant: ['tabular-nums'] };

export const typography = {
  display: { ...fonts.extraBold, fontSize: 36, lineHeight: 43, letterSpacing: -1.1 },
  title: { ...fonts.extraBold, fontSize: 30, lineHeight: 37, letterSpacing: -0.9 },
  heading: { ...fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  subheading: { ...fonts.extraBold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  statisticLarge: { ...numerals, fontSize: 36, lineHeight: 43, letterSpacing: -1.4 },
  statistic: { ...numerals, fontSize: 30, lineHeight: 36, letterSpacing: -1.2 },
  statisticSmall: { ...numerals, fontSize: 26, lineHeight: 32, letterSpacing: -1 },
  statisticCompact: { ...numerals, fontSize: 23, lineHeight: 29, letterSpacing: -0.9 },
  cardTitle: { ...fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { ...fonts.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { ...fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { ...fonts.medium, fontSize: 12, lineHeight: 17 },
  overline: {
    ...fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tiny: { ...fonts.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
};

export const MAX_FONT_SCALE = 1.5;
