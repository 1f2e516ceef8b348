import { compareNames } from '../text';
import { compareTimestamps } from '../timestamp';
import type { UserBeer } from './userBeer';

export type UserBeerComparator = (left: UserBeer, right: UserBeer) => number;

export function compareAscending<Value>(left: Value, right: Value): number {
  return left < right ? -1 : 1;
}

function compareDescending<Value>(left: Value, right: Value): number {
  return left > right ? -1 : 1;
}

function compareTitles(left: UserBeer, right: UserBeer): number {
  return (
    compareNames(left.beer.name, right.beer.name) ||
    (left.beer.vintage ?? 0) - (right.beer.vintage ?? 0)
  );
}

/**
 * Orders by the selected value, then by name and vintage. Beers with no value
 * come last. `compareValues` receives only values that differ.
 */
export function compareBy<Value>(
  selectValue: (item: UserBeer) => Value | null | undefined,
  compareValues: (left: Value, right: Value) => number,
): UserBeerComparator {
  return (left, right) => {
    const leftValue = selectValue(left) ?? null;
    const rightValue = selectValue(right) ?? null;
    if (leftValue === rightValue) return compareTitles(left, right);
    if (leftValue === null) return 1;
    if (rightValue === null) return -1;
    return compareValues(leftValue, rightValue) || compareTitles(left, right);
  };
}

/** The orders that My stock and My beers share. None reads the quantity. */
export const USER_BEER_COMPARATORS = {
  recentlyAdded: (left, right) =>
    compareTimestamps(right.createdAt, left.createdAt),
  name: compareTitles,
  brewery: compareBy(item => item.beer.breweryName, compareNames),
  bestRated: compareBy(item => item.note?.rating, compareDescending),
  strongest: compareBy(item => item.beer.abv, compareDescending),
} satisfies Record<string, UserBeerComparator>;

/** Returns a sorted copy. Of two equal items, the later one comes first. */
export function sortUserBeers<Item extends UserBeer>(
  items: readonly Item[],
  compare: UserBeerComparator,
): Item[] {
  return [...items].reverse().sort(compare);
}
