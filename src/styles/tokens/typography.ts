import type { TextStyle } from 'react-native';

/** One family per weight and slant: Android does not derive them from a bundled font. */
export const fontFamilies = {
  heading: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  strong: 'Inter_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.heading, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: fontFamilies.heading, fontSize: 28, lineHeight: 34 },
  section: { fontFamily: fontFamilies.heading, fontSize: 20, lineHeight: 28 },
  subtitle: { fontFamily: fontFamilies.heading, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fontFamilies.heading, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.strong, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.strong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
