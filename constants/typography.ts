import type { TextStyle } from 'react-native';

/** Android cannot select a weight of a loaded font, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = fontFamilies;

export const textStyles = {
  display: { fontFamily: bold, fontSize: 33, lineHeight: 40, letterSpacing: -0.9 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  price: { fontFamily: bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  navigation: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: regular, fontSize: 16 },
  cardTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  reading: { fontFamily: regular, fontSize: 16, lineHeight: 25 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  metadata: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  metadataStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Caps the system text scale, so that a single word still fits a 360-point screen. */
export const maxFontScales = { text: 2, largeText: 1.4, fixedContainer: 1.2 } as const;
