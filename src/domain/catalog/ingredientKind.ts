import type { IngredientKind } from './beer';
import { findByKeyword } from '../text';

// Yeast and hops come first: "Wheat beer yeast" names a grain but is a yeast.
const INGREDIENT_GROUPS = [
  { kind: 'yeast', keywords: ['yeast', 'yeasts'] },
  { kind: 'hops', keywords: ['hop', 'hops'] },
  {
    kind: 'malt',
    keywords:
      'malt malts malted grain grains barley wheat oat oats rye corn maize rice spelt sorghum millet buckwheat'.split(
        ' ',
      ),
  },
] as const;

export function classifyIngredient(name: string): IngredientKind {
  return findByKeyword(INGREDIENT_GROUPS, name)?.kind ?? 'other';
}
