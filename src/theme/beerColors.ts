export const FOAM_COLOR = '#FFF6E0';
export const HIGHLIGHT_COLOR = 'rgba(255, 255, 255, 0.35)';

// prettier-ignore
const SRM_COLORS = [
  '#FFE699', '#FFD878', '#FFCA5A', '#FFBF42', '#FBB123', '#F8A600',
  '#F39C00', '#EA8F00', '#E58500', '#DE7C00', '#D77200', '#CF6900',
  '#CB6200', '#C35900', '#BB5100', '#B54C00', '#B04500', '#A63E00',
  '#A13700', '#9B3200', '#952D00', '#8E2900', '#882300', '#821E00',
  '#7B1A00', '#771900', '#701400', '#6A0E00', '#660D00', '#5E0B00',
  '#5A0A02', '#600903', '#520907', '#4C0505', '#470606', '#440607',
  '#3F0708', '#3B0607', '#3A070B', '#36080A',
] as const;

/** The table covers SRM 1 to 40; other values are clamped to that range. */
export function getSrmColor(srm: number): string {
  const index = Math.min(Math.round(srm), SRM_COLORS.length) - 1;
  return SRM_COLORS[index] ?? SRM_COLORS[0];
}

/** The beer's color at 20% opacity, as a backdrop for its glass. */
export function getSrmTint(srm: number): string {
  return `${getSrmColor(srm)}33`;
}
