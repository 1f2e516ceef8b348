import { hashText, normalizeText } from '../domain/text';

export const LABEL_WIDTH = 64;
export const LABEL_HEIGHT = 80;

export const CAN_PATHS = {
  body: 'M20 12H44L47 17V65Q47 69 43 69H21Q17 69 17 65V17Z',
  rim: 'M20.5 9.5H43.5Q44.5 9.5 44.5 10.75T43.5 12H20.5Q19.5 12 19.5 10.75T20.5 9.5ZM21 69H43L42 71H22Z',
  highlight: 'M20 17H22.5V67H20Z',
  shade: 'M42 12H47V69H42Z',
};

export const CAN_COLORS = {
  rim: '#C9C6BF',
  plate: '#FFF8E8',
  highlight: 'rgba(255, 255, 255, 0.22)',
  shade: 'rgba(0, 0, 0, 0.16)',
};

export const PLATE_CIRCLE = { cx: 32, cy: 42, r: 10.5 };
export const SHADOW_ELLIPSE = { cx: 32, cy: 71.5, rx: 15, ry: 2 };

const PATTERN_PATHS = [
  // Stripes
  'M-24 70L16 10h4L-20 70ZM-15 70L25 10h4L-11 70ZM-6 70L34 10h4L-2 70ZM3 70L43 10h4L7 70ZM12 70L52 10h4L16 70ZM21 70L61 10h4L25 70ZM30 70L70 10h4L34 70ZM39 70L79 10h4L43 70ZM48 70L88 10h4L52 70Z',
  // Dots
  'M14 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M22 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M30 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M38 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M46 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M18 23a2 2 0 1 0 4 0a2 2 0 1 0-4 0M26 23a2 2 0 1 0 4 0a2 2 0 1 0-4 0M34 23a2 2 0 1 0 4 0a2 2 0 1 0-4 0M42 23a2 2 0 1 0 4 0a2 2 0 1 0-4 0M14 30a2 2 0 1 0 4 0a2 2 0 1 0-4 0M22 30a2 2 0 1 0 4 0a2 2 0 1 0-4 0M30 30a2 2 0 1 0 4 0a2 2 0 1 0-4 0M38 30a2 2 0 1 0 4 0a2 2 0 1 0-4 0M46 30a2 2 0 1 0 4 0a2 2 0 1 0-4 0M18 37a2 2 0 1 0 4 0a2 2 0 1 0-4 0M26 37a2 2 0 1 0 4 0a2 2 0 1 0-4 0M34 37a2 2 0 1 0 4 0a2 2 0 1 0-4 0M42 37a2 2 0 1 0 4 0a2 2 0 1 0-4 0M14 44a2 2 0 1 0 4 0a2 2 0 1 0-4 0M22 44a2 2 0 1 0 4 0a2 2 0 1 0-4 0M30 44a2 2 0 1 0 4 0a2 2 0 1 0-4 0M38 44a2 2 0 1 0 4 0a2 2 0 1 0-4 0M46 44a2 2 0 1 0 4 0a2 2 0 1 0-4 0M18 51a2 2 0 1 0 4 0a2 2 0 1 0-4 0M26 51a2 2 0 1 0 4 0a2 2 0 1 0-4 0M34 51a2 2 0 1 0 4 0a2 2 0 1 0-4 0M42 51a2 2 0 1 0 4 0a2 2 0 1 0-4 0M14 58a2 2 0 1 0 4 0a2 2 0 1 0-4 0M22 58a2 2 0 1 0 4 0a2 2 0 1 0-4 0M30 58a2 2 0 1 0 4 0a2 2 0 1 0-4 0M38 58a2 2 0 1 0 4 0a2 2 0 1 0-4 0M46 58a2 2 0 1 0 4 0a2 2 0 1 0-4 0M18 65a2 2 0 1 0 4 0a2 2 0 1 0-4 0M26 65a2 2 0 1 0 4 0a2 2 0 1 0-4 0M34 65a2 2 0 1 0 4 0a2 2 0 1 0-4 0M42 65a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
  // Chevrons
  'M14 16l9-5l9 5l9-5l9 5v4l-9-5l-9 5l-9-5l-9 5ZM14 25l9-5l9 5l9-5l9 5v4l-9-5l-9 5l-9-5l-9 5ZM14 34l9-5l9 5l9-5l9 5v4l-9-5l-9 5l-9-5l-9 5ZM14 43l9-5l9 5l9-5l9 5v4l-9-5l-9 5l-9-5l-9 5ZM14 52l9-5l9 5l9-5l9 5v4l-9-5l-9 5l-9-5l-9 5ZM14 61l9-5l9 5l9-5l9 5v4l-9-5l-9 5l-9-5l-9 5ZM14 70l9-5l9 5l9-5l9 5v4l-9-5l-9 5l-9-5l-9 5Z',
  // Rays
  'M32 42L76 42L74 56ZM32 42L68 68L58 78ZM32 42L46 84L32 86ZM32 42L18 84L6 78ZM32 42L-4 68L-10 56ZM32 42L-12 42L-10 28ZM32 42L-4 16L6 6ZM32 42L18 0L32 -2ZM32 42L46 0L58 6ZM32 42L68 16L74 28Z',
  // Waves
  'M14 17q4.5-4 9 0t9 0t9 0t9 0v3q-4.5 4-9 0t-9 0t-9 0t-9 0ZM14 25q4.5-4 9 0t9 0t9 0t9 0v3q-4.5 4-9 0t-9 0t-9 0t-9 0ZM14 33q4.5-4 9 0t9 0t9 0t9 0v3q-4.5 4-9 0t-9 0t-9 0t-9 0ZM14 41q4.5-4 9 0t9 0t9 0t9 0v3q-4.5 4-9 0t-9 0t-9 0t-9 0ZM14 49q4.5-4 9 0t9 0t9 0t9 0v3q-4.5 4-9 0t-9 0t-9 0t-9 0ZM14 57q4.5-4 9 0t9 0t9 0t9 0v3q-4.5 4-9 0t-9 0t-9 0t-9 0ZM14 65q4.5-4 9 0t9 0t9 0t9 0v3q-4.5 4-9 0t-9 0t-9 0t-9 0Z',
  // Hills
  'M14 70V56l9-9l7 7l9-11l11 13V70ZM34 23a5 5 0 1 0 10 0a5 5 0 1 0-10 0',
] as const;

const PALETTES = [
  { canColor: '#16405E', patternColor: '#F0B24A' },
  { canColor: '#B5283F', patternColor: '#F6B7B0' },
  { canColor: '#2F6144', patternColor: '#BBD98C' },
  { canColor: '#B4500F', patternColor: '#FFCB5C' },
  { canColor: '#2B2347', patternColor: '#9C8BE0' },
  { canColor: '#11707A', patternColor: '#A9E2DC' },
  { canColor: '#2A2019', patternColor: '#D79A45' },
  { canColor: '#8A2D62', patternColor: '#F3A6C4' },
  { canColor: '#2458A6', patternColor: '#BFDDF7' },
  { canColor: '#6B6414', patternColor: '#F0E081' },
] as const;

/** 35% opacity. */
const BACKGROUND_ALPHA = '59';

type LabelDesign = {
  canColor: string;
  patternColor: string;
  backgroundColor: string;
  patternPath: string;
};

/** The same text always selects the same item, on every device. */
function selectByHash<Item>(
  items: readonly [Item, ...Item[]],
  text: string,
): Item {
  const hash = hashText(normalizeText(text));
  return items[hash % items.length] ?? items[0];
}

/** A brewery's beers share a palette, and each name has its own pattern. */
export function getLabelDesign(
  name: string,
  breweryName: string | null,
): LabelDesign {
  const palette = selectByHash<(typeof PALETTES)[number]>(
    PALETTES,
    breweryName ?? name,
  );
  return {
    ...palette,
    backgroundColor: palette.patternColor + BACKGROUND_ALPHA,
    patternPath: selectByHash<string>(PATTERN_PATHS, name),
  };
}
