import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, themes } from './theme';
import { ThemePreferenceContext, useStoredThemePreference } from './themePreference';
import { useAppFonts } from './useAppFonts';

/** Renders nothing until the fonts and the stored preference have loaded. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const areFontsReady = useAppFonts();
  const preferenceState = useStoredThemePreference();
  const { preference } = preferenceState;
  if (!areFontsReady || preference === undefined) return null;

  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemePreferenceContext value={preferenceState}>
      <ThemeContext value={themes[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </ThemePreferenceContext>
  );
}
