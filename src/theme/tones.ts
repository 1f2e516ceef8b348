import type { ColorRole } from './colors';

/** Container colors, each with the text color that contrasts with it. */
export const TONES = {
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  secondary: {
    background: 'secondaryContainer',
    foreground: 'onSecondaryContainer',
  },
  tertiary: {
    background: 'tertiaryContainer',
    foreground: 'onTertiaryContainer',
  },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  neutral: { background: 'surfaceContainer', foreground: 'onSurface' },
  neutralHigh: { background: 'surfaceContainerHigh', foreground: 'onSurface' },
  surface: { background: 'surface', foreground: 'onSurface' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONES;
