import type { UserBeer } from './userBeer';
import { sortUserBeers, USER_BEER_COMPARATORS } from './userBeerSort';

export const MY_BEERS_SEGMENTS = ['all', 'tasted', 'favorites'] as const;
export type MyBeersSegment = (typeof MY_BEERS_SEGMENTS)[number];

const { recentlyAdded, ...sharedComparators } = USER_BEER_COMPARATORS;

/** Descending by tasted date, or else by the time of adding. */
function compareRecency(left: UserBeer, right: UserBeer): number {
  // A calendar date is a prefix of a timestamp, so the two compare as text.
  const leftDate = left.tastedDate ?? left.createdAt;
  const rightDate = right.tastedDate ?? right.createdAt;
  if (leftDate !== rightDate) return leftDate > rightDate ? -1 : 1;
  // An import gives many notes one timestamp, and storage has no order.
  return recentlyAdded(left, right) || sharedComparators.name(left, right);
}

const COMPARATORS = { ...sharedComparators, mostRecent: compareRecency };

export type MyBeersSort = keyof typeof COMPARATORS;

export function sortMyBeers(
  items: readonly UserBeer[],
  sort: MyBeersSort,
): UserBeer[] {
  return sortUserBeers(items, COMPARATORS[sort]);
}

export function groupBySegment(
  items: readonly UserBeer[],
): Record<MyBeersSegment, readonly UserBeer[]> {
  return {
    all: items,
    tasted: items.filter(item => item.isTasted),
    favorites: items.filter(item => item.note?.isFavorite),
  };
}
