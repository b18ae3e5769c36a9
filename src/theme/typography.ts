import type { TextStyle } from 'react-native';

// Each weight is its own family, because Android uses the system font when `fontWeight` is set.
export const FONT_FAMILIES = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
};

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 44, letterSpacing: -0.6 },
  screenTitle: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  compact: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  compactStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_SCALED_FONT_SIZE = 48;
const MAX_FONT_SCALE = 2;

/** Text doubles with the system setting. Large text grows less, so that its words still fit. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_STYLES[variant];
  return fontSize < 24 ? MAX_FONT_SCALE : Math.min(1.6, MAX_SCALED_FONT_SIZE / fontSize);
}
