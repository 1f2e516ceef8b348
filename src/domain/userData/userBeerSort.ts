import type { BeerSummary } from '../catalog/beer';
import { compareNames } from '../text';
import type { UserBeer } from './userBeer';

export type UserBeerComparator = (left: UserBeer, right: UserBeer) => number;

/** Orders by the selected value. Beers that have none come last. */
export function compareBy<Value>(
  selectValue: (item: UserBeer) => Value | null | undefined,
  compareValues: (left: Value, right: Value) => number,
): UserBeerComparator {
  return (left, right) => {
    const leftValue = selectValue(left) ?? null;
    const rightValue = selectValue(right) ?? null;
    if (leftValue === rightValue) return 0;
    if (leftValue === null) return 1;
    return rightValue === null ? -1 : compareValues(leftValue, rightValue);
  };
}

export function compareAscending<Value>(left: Value, right: Value): number {
  return left < right ? -1 : 1;
}

export function compareDescending<Value>(left: Value, right: Value): number {
  return left > right ? -1 : 1;
}

function compareTitles(left: BeerSummary, right: BeerSummary): number {
  return (
    compareNames(left.name, right.name) ||
    (left.vintage ?? 0) - (right.vintage ?? 0)
  );
}

/** The orders that My stock and My beers share. None reads the quantity. */
export const USER_BEER_COMPARATORS = {
  recentlyAdded: compareBy(item => item.createdAt, compareDescending),
  name: (left, right) => compareTitles(left.beer, right.beer),
  brewery: compareBy(item => item.beer.breweryName, compareNames),
  bestRated: compareBy(item => item.note?.rating, compareDescending),
  strongest: compareBy(item => item.beer.abv, compareDescending),
} satisfies Record<string, UserBeerComparator>;

/** Returns a sorted copy. Ties are ordered by name, then by vintage. */
export function sortUserBeers<Item extends UserBeer>(
  items: readonly Item[],
  compare: UserBeerComparator,
): Item[] {
  return [...items].sort(
    (left, right) =>
      compare(left, right) || compareTitles(left.beer, right.beer),
  );
}
