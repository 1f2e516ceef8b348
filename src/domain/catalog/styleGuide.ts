import type { GlassShape } from './glassShape';
import { STYLE_FAMILIES, type StyleFamily } from './styleFamilies';
import { findByKeyword } from '../text';

export function findStyleFamily(style: string | null): StyleFamily | undefined {
  return style === null ? undefined : findByKeyword(STYLE_FAMILIES, style);
}

export function getStyleGlassShape(style: string | null): GlassShape {
  return findStyleFamily(style)?.glassShape ?? 'tulip';
}
