import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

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

/** iOS applies its own alpha to `selectionColor`; Android does not. */
export function useSelectionColors(): {
  selectionColor: string;
  cursorColor: string;
  selectionHandleColor: string;
} {
  const { primary } = useColors();
  return {
    selectionColor: Platform.OS === 'android' ? `${primary}55` : primary,
    cursorColor: primary,
    selectionHandleColor: primary,
  };
}

/** Creates one StyleSheet per theme, and a hook that returns the current one. */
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
