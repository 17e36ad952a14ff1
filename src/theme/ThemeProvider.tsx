import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { ThemeContext, themes } from './theme';
import { ThemePreferenceContext, useStoredThemePreference } from './themePreference';
import { useAppFonts } from './useAppFonts';

/** Renders nothing until the fonts and the stored preference have loaded. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { appearance } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const areFontsReady = useAppFonts();
  const preferenceState = useStoredThemePreference();
  const { preference } = preferenceState;
  const scheme = preference === 'light' || preference === 'dark' ? preference : systemScheme;

  useEffect(() => {
    if (preference === undefined) return;
    appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [appearance, preference]);

  // The native root view is visible during screen transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(themes[scheme].colors.background);
  }, [scheme]);

  if (!areFontsReady || preference === undefined) return null;
  return (
    <ThemePreferenceContext value={preferenceState}>
      <ThemeContext value={themes[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </ThemePreferenceContext>
  );
}
