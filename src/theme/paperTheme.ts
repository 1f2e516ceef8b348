import type { MD3Theme } from 'react-native-paper';

import { type ColorRoles, DARK_COLORS, LIGHT_COLORS } from './colors';
import { TEXT_STYLES } from './typography';

const PAPER_FONTS: MD3Theme['fonts'] = {
  default: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontWeight: 'normal',
    letterSpacing: 0,
  },
  displayLarge: TEXT_STYLES.display,
  displayMedium: TEXT_STYLES.display,
  displaySmall: TEXT_STYLES.screenTitle,
  headlineLarge: TEXT_STYLES.screenTitle,
  headlineMedium: TEXT_STYLES.sectionTitle,
  headlineSmall: TEXT_STYLES.sectionTitle,
  titleLarge: TEXT_STYLES.sectionTitle,
  titleMedium: TEXT_STYLES.title,
  titleSmall: TEXT_STYLES.chip,
  labelLarge: TEXT_STYLES.button,
  labelMedium: TEXT_STYLES.label,
  labelSmall: TEXT_STYLES.label,
  bodyLarge: TEXT_STYLES.body,
  bodyMedium: TEXT_STYLES.message,
  bodySmall: TEXT_STYLES.caption,
};

// Every role is set, because Paper's default colors are purple.
function createPaperTheme(colors: ColorRoles, dark: boolean): MD3Theme {
  return {
    version: 3,
    isV3: true,
    dark,
    roundness: 4,
    animation: { scale: 1 },
    fonts: PAPER_FONTS,
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      surfaceVariant: colors.surfaceContainer,
      surfaceDisabled: colors.surfaceContainerHigh,
      onSurfaceDisabled: colors.outline,
      shadow: DARK_COLORS.background,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.raisedSurface,
        level3: colors.raisedSurface,
        level4: colors.raisedSurface,
        level5: colors.raisedSurface,
      },
    },
  };
}

export const PAPER_THEMES = {
  light: createPaperTheme(LIGHT_COLORS, false),
  dark: createPaperTheme(DARK_COLORS, true),
};
