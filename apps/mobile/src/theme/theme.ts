import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export type ThemeMode = 'light' | 'dark';

export interface Theme {
  mode: ThemeMode;
  colors: Colors;
}

export const themes: Record<ThemeMode, Theme> = {
  light: { mode: 'light', colors: lightColors },
  dark: { mode: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  const stylesByMode = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByMode[useTheme().mode];
  };
}
