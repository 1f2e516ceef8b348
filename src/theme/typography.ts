import type { TextStyle } from 'react-native';

const SERIF = 'Fraunces-SemiBold';
const SANS = 'Figtree-Regular';
const SANS_SEMIBOLD = 'Figtree-SemiBold';

// Each weight is its own family: Android replaces a custom font that is given
// a weight it has no file for.
function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
) {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: 'normal',
    letterSpacing: 0,
  } satisfies TextStyle;
}

export const TEXT_STYLES = {
  display: createTextStyle(SERIF, 44, 54),
  screenTitle: createTextStyle(SERIF, 32, 40),
  sectionTitle: createTextStyle(SERIF, 22, 28),
  itemTitle: createTextStyle(SERIF, 17, 22),
  narrowItemTitle: createTextStyle(SERIF, 15, 20),
  title: createTextStyle(SANS_SEMIBOLD, 16, 22),
  button: createTextStyle(SANS_SEMIBOLD, 15, 20),
  chip: createTextStyle(SANS_SEMIBOLD, 14, 20),
  label: createTextStyle(SANS_SEMIBOLD, 12, 16),
  body: createTextStyle(SANS, 16, 24),
  message: createTextStyle(SANS, 14, 20),
  caption: createTextStyle(SANS, 13, 18),
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits for text that is already large or that cannot wrap. */
export const MAX_FONT_SCALE = { largeHeading: 1.3, heading: 1.6, control: 1.5 };
