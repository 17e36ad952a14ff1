import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, themes } from './theme';
import { useAppFonts } from './useAppFonts';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!useAppFonts()) return null;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
