import { memoize } from '../memoize';
import { splitWords } from '../text';
import type { Beer } from './beer';

/** Equal for spellings that differ in case, accents or punctuation. */
export const getIngredientKey = memoize(
  (name: string) => splitWords(name).join(' ') || name,
);

export function hasIngredient(beer: Beer, name: string): boolean {
  const key = getIngredientKey(name);
  return beer.ingredients.some(
    ingredient => getIngredientKey(ingredient.name) === key,
  );
}
