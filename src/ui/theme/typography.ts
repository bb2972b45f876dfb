import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** The largest system font scale that the fixed-height controls and grid rows can hold. */
export const MAX_FONT_SCALE = 1.4;

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 64, lineHeight: 72, letterSpacing: -2.5 },
  screenTitle: { fontFamily: bold, fontSize: 34, lineHeight: 42, letterSpacing: -1.4 },
  headline: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.9 },
  sheetTitle: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.8 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: 0 },
  rowTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
