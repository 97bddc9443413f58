import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkThemeContext);
}

export function useThemeColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a component's style sheet for both themes and returns the hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
