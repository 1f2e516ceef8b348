import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { TONES } from '../../src/theme/tones';

const SURFACE_ROLES = [
  'background',
  'surface',
  'surfaceContainer',
  'surfaceContainerHigh',
  'raisedSurface',
];

const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'error'].flatMap(
    textRole => SURFACE_ROLES.map(surfaceRole => [textRole, surfaceRole]),
  ),
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ['onPrimary', 'primary'],
  ['onSecondary', 'secondary'],
  ['onTertiary', 'tertiary'],
  ['onError', 'error'],
  ['onSurface', 'segmentIndicator'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ LIGHT_COLORS, DARK_COLORS }))(
  '%s',
  (_name, colors) => {
    test.each(TEXT_PAIRS)(
      'has a 4.5 contrast for %s on %s',
      (text, surface) => {
        expect(
          getContrastRatio(colors[text], colors[surface]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
