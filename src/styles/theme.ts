import { createContext, use } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors, withOpaqueGlass } from './tokens/colors';
import { radii } from './tokens/radii';
import { shadows } from './tokens/shadows';
import { spacing } from './tokens/spacing';
import { typography } from './tokens/typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  spacing: typeof spacing;
  radii: typeof radii;
  shadows: typeof shadows;
  typography: typeof typography;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  const platformColors = Platform.OS === 'android' ? withOpaqueGlass(colors) : colors;
  return { isDark, colors: platformColors, spacing, radii, shadows, typography };
}

export const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);

/** Fixes the theme of a subtree, such as controls over a daylight scene. */
export const ThemeOverride = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return use(ThemeOverride) ?? systemTheme;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
