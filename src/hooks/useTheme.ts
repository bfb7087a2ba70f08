import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from '@/constants/theme';
import type { Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(buildStyles(THEMES.light)),
    dark: StyleSheet.create<Styles>(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
