import { memoize } from '../memoize';
import { splitWords } from '../text';
import type { BeerSummary } from './beer';
import type { GlassShape } from './glassShape';
import { findByKeyword } from './keywords';
import { STYLE_FAMILIES, type StyleFamily } from './styleFamilies';

const OTHER_DRINK_PATTERN =
  /\b(wine|vin|vino|cider|cidre|sidra|perry|mead|hydromel|hidromiel|seltzer|kombucha|ginger ale|ginger beer|root beer)\b/;
const BARREL_PATTERN = /\b(aged|ba|(barrel|cask|barrique|fut|barrica)s?)\b/;

/** True for "Red Wine", but not for a beer aged in that drink's barrels. */
function isOtherDrink(style: string): boolean {
  const text = splitWords(style).join(' ');
  return OTHER_DRINK_PATTERN.test(text) && !BARREL_PATTERN.test(text);
}

// Thousands of notes share a few hundred styles.
const matchStyleFamily = memoize((style: string): StyleFamily | null => {
  const family = findByKeyword(STYLE_FAMILIES, style) ?? null;
  return family?.id !== 'barleyWine' && isOtherDrink(style) ? null : family;
});

export function findStyleFamily(style: string | null): StyleFamily | undefined {
  return style === null ? undefined : (matchStyleFamily(style) ?? undefined);
}

export function getStyleGlassShape(style: string | null): GlassShape {
  return findStyleFamily(style)?.glassShape ?? 'tulip';
}

/** The SRM to draw a beer with: its own, or else its style's typical one. */
export function getDrawingSrm({
  srm,
  style,
}: Pick<BeerSummary, 'srm' | 'style'>): number | null {
  return srm ?? findStyleFamily(style)?.srm ?? null;
}
