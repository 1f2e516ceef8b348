import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorRoles, DARK_COLORS, LIGHT_COLORS } from './colors';

export type ThemeName = 'light' | 'dark';

export const THEME_COLORS: Record<ThemeName, ColorRoles> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

export function useColors(): ColorRoles {
  return THEME_COLORS[useThemeName()];
}

/** Builds one StyleSheet per theme, once, and returns the hook that picks. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: ColorRoles) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(createStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
