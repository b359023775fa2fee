import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, fontFamilies, type TextVariant, useTheme } from '@/styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isItalic?: boolean;
}

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: 'heading',
  title: 'heading',
  section: 'heading',
  subtitle: 'heading',
  button: 'heading',
  body: 'text',
  label: 'heading',
  caption: 'muted',
  captionStrong: 'heading',
  small: 'heading',
  overline: 'muted',
};

/** Running text doubles. Titles and labels scale less, so that one word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  section: 1.5,
  subtitle: 1.75,
  button: 1.75,
  overline: 1.75,
};

export function Text({ variant = 'body', color, align, isItalic, style, ...textProps }: TextProps) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant]], textAlign: align },
        isItalic && { fontFamily: fontFamilies.italic },
        style,
      ]}
    />
  );
}
