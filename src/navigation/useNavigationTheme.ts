import { DefaultTheme, type Theme } from '@react-navigation/native';

import { useTheme } from '@/styles';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
  };
}
