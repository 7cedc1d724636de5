import type { TextStyle } from 'react-native';

/** Each value is both a file name in assets/fonts (Android) and a PostScript name (iOS). */
export const FONTS = {
  display: 'SpaceGrotesk-SemiBold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Medium',
  quote: 'EBGaramond-Medium',
  spineSerif: 'EBGaramond-SemiBold',
  spineItalic: 'EBGaramond-SemiBoldItalic',
  spineCondensed: 'Oswald-Medium',
  spinePaperback: 'Fraunces-SemiBold',
} as const;

export const TEXT_STYLES = {
  timer: {
    fontFamily: FONTS.display,
    fontSize: 76,
    lineHeight: 86,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  numeral: { fontFamily: FONTS.display, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  largeTitle: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 37, letterSpacing: -0.64 },
  headline: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 33, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.display, fontSize: 17, lineHeight: 22 },
  barTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: FONTS.mono, fontSize: 12.5, lineHeight: 18 },
  caption: {
    fontFamily: FONTS.mono,
    fontSize: 11.5,
    lineHeight: 15,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  quote: { fontFamily: FONTS.quote, fontSize: 20, lineHeight: 26 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
