import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/features/preferences/preferencesStore';
import { getServices } from '@/services/registry';
import { ThemeContext, themes } from '@/theme';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: themes.light.colors.background },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: themes.dark.colors.background },
  },
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemMode : appearance];

  useEffect(() => {
    getServices().system.setAppearance(appearance);
  }, [appearance]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={NAVIGATION_THEMES[theme.mode]}>
        <StatusBar style={theme.mode === 'dark' ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
