export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  badge: 8,
  field: 12,
  tile: 16,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

export const ICON_SIZE = { small: 14, medium: 18, default: 22, large: 28 };

export const BORDER_WIDTH = 1;
export const TOUCH_TARGET = 48;

export const OPACITY = { pressed: 0.7, disabled: 0.4, faded: 0.55 };

export const DURATION_MS = {
  short: 150,
  medium: 250,
  shimmer: 1200,
};

export const SHADOW = {
  low: '0 1px 3px rgba(34, 26, 16, 0.16)',
  high: '0 8px 24px rgba(21, 17, 12, 0.22)',
};
