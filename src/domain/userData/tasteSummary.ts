import type { StyleFamily } from '../catalog/styleFamilies';
import { findStyleFamily } from '../catalog/styleGuide';
import { addToGroup, type Groups } from '../groups';
import { normalizeText } from '../text';
import type { UserBeer } from './userBeer';

const MIN_RATED_BEER_COUNT = 5;
const MAX_FAMILY_COUNT = 4;

export type FamilySummary = {
  family: StyleFamily;
  beerCount: number;
  /** Of the family's rated beers; null if it has none. */
  meanRating: number | null;
};

export type TasteSummary = {
  beerCount: number;
  breweryCount: number;
  /** The most tasted families, by descending mean rating. */
  families: FamilySummary[];
};

function getRatings(items: readonly UserBeer[]): number[] {
  return items
    .map(item => item.note?.rating ?? null)
    .filter(rating => rating !== null);
}

function groupByFamily(
  items: readonly UserBeer[],
): Groups<StyleFamily, UserBeer> {
  const itemsByFamily: Groups<StyleFamily, UserBeer> = new Map();
  for (const item of items) {
    const family = findStyleFamily(item.beer.style);
    if (family) addToGroup(itemsByFamily, family, item);
  }
  return itemsByFamily;
}

function summarizeFamily(
  family: StyleFamily,
  items: readonly UserBeer[],
): FamilySummary {
  const ratings = getRatings(items);
  const ratingSum = ratings.reduce((sum, rating) => sum + rating, 0);
  const meanRating = ratings.length > 0 ? ratingSum / ratings.length : null;
  return { family, beerCount: items.length, meanRating };
}

function countBreweries(items: readonly UserBeer[]): number {
  // Normalizes each spelling once, not once per beer.
  const spellings = [...new Set(items.map(item => item.beer.breweryName))];
  return new Set(spellings.filter(name => name !== null).map(normalizeText))
    .size;
}

/** Null with too few rated beers, or if no beer has a known style family. */
export function summarizeTaste(
  items: readonly UserBeer[],
): TasteSummary | null {
  const tastedItems = items.filter(item => item.isTasted);
  if (getRatings(tastedItems).length < MIN_RATED_BEER_COUNT) return null;
  const families = [...groupByFamily(tastedItems)]
    .map(([family, familyItems]) => summarizeFamily(family, familyItems))
    .sort((left, right) => right.beerCount - left.beerCount)
    .slice(0, MAX_FAMILY_COUNT)
    .sort((left, right) => (right.meanRating ?? 0) - (left.meanRating ?? 0));
  if (families.length === 0) return null;
  return {
    beerCount: tastedItems.length,
    breweryCount: countBreweries(tastedItems),
    families,
  };
}
