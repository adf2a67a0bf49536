import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { useUserSetting } from '@/src/storage/UserSettingsStore';
import { darkPalette, lightPalette } from '@/src/theme/palettes';
import { ColorSchemeContext } from '@/src/theme/usePalette';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightPalette.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkPalette.page } },
};

/** Follows the system's appearance unless Settings overrides it. */
export function AppTheme({ children }: PropsWithChildren): ReactElement {
  const [appearance] = useUserSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  // The keyboard, the share sheet and native controls follow this call.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
