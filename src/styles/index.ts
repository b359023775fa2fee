export { createStyles, lightTheme, type Theme, ThemeOverride, useTheme } from './theme';
export type { ColorName } from './tokens/colors';
export { MIN_TARGET_SIZE, spacing, type SpacingName } from './tokens/spacing';
export { type Tone, tones } from './tokens/tones';
export { fontFamilies, type TextVariant } from './tokens/typography';
export { useHasLargeText } from './useHasLargeText';
export { useIsNarrow } from './useIsNarrow';
