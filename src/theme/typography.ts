import type { TextStyle } from 'react-native';

// Android ignores fontWeight on a custom font, so each weight is its own family.
const SERIF = 'Fraunces_600SemiBold';
const SERIF_ITALIC = 'Fraunces_400Regular_Italic';
const REGULAR = 'Figtree_400Regular';
const MEDIUM = 'Figtree_500Medium';
const SEMIBOLD = 'Figtree_600SemiBold';

export const TYPOGRAPHY = {
  display: { fontFamily: SERIF, fontSize: 40, lineHeight: 48 },
  title: {
    fontFamily: SERIF,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: SERIF, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: SERIF, fontSize: 18, lineHeight: 23 },
  tileHeading: { fontFamily: SERIF, fontSize: 16, lineHeight: 20 },
  quoteDisplay: { fontFamily: SERIF_ITALIC, fontSize: 34, lineHeight: 44 },
  quoteLarge: { fontFamily: SERIF_ITALIC, fontSize: 26, lineHeight: 34 },
  quoteMedium: { fontFamily: SERIF_ITALIC, fontSize: 22, lineHeight: 30 },
  quote: { fontFamily: SERIF_ITALIC, fontSize: 19, lineHeight: 27 },
  quoteSmall: { fontFamily: SERIF_ITALIC, fontSize: 17, lineHeight: 24 },
  reading: { fontFamily: REGULAR, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 23 },
  bodySemibold: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 19 },
  labelSemibold: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  statistic: {
    fontFamily: SEMIBOLD,
    fontSize: 32,
    lineHeight: 36,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

const MIN_TITLE_FONT_SIZE = 22;

/** Text follows the system size up to 200%, and titles up to 140%. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontSize >= MIN_TITLE_FONT_SIZE ? 1.4 : 2;
}
