import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that yields the style sheet of the current scheme, created once per scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets: Partial<Record<Theme['scheme'], Styles>> = {};

  function getStyleSheet(theme: Theme): Styles {
    return (styleSheets[theme.scheme] ??= StyleSheet.create(defineStyles(theme)));
  }

  return function useStyles(): Styles {
    return getStyleSheet(useTheme());
  };
}
