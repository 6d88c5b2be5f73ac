import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return useAppColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each color scheme, and returns the hook that selects the current one. */
export function createStyleHook<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  buildStyles: (colors: Colors) => TStyles,
): () => TStyles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useAppColorScheme()];
  };
}
