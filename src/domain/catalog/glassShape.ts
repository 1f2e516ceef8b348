import { findByKeyword } from './keywords';

const GLASS_GROUPS = [
  { shape: 'pint', keywords: ['pint', 'nonic', 'tumbler', 'shaker'] },
  { shape: 'pilsner', keywords: ['pilsner', 'flute', 'stange'] },
  { shape: 'weizen', keywords: ['weizen', 'weiss', 'wheat'] },
  { shape: 'tulip', keywords: ['tulip', 'teku', 'thistle'] },
  { shape: 'snifter', keywords: ['snifter', 'balloon'] },
  { shape: 'goblet', keywords: ['goblet', 'chalice'] },
  { shape: 'mug', keywords: ['mug', 'stein', 'tankard'] },
] as const;

export type GlassShape = (typeof GLASS_GROUPS)[number]['shape'];

export function findGlassShape(glassware: string): GlassShape | undefined {
  return findByKeyword(GLASS_GROUPS, glassware)?.shape;
}
