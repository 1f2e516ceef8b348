import { compareNames } from '../text';
import type { UserBeer } from './userBeer';
import {
  compareNewestFirst,
  compareVintages,
  USER_BEER_SORTERS,
  type UserBeerSorter,
} from './userBeerSort';

export const MY_BEERS_SEGMENTS = ['all', 'tasted', 'favorites'] as const;
export type MyBeersSegment = (typeof MY_BEERS_SEGMENTS)[number];

/** Descending by tasted date, or else by the time of adding. */
function compareRecency(left: UserBeer, right: UserBeer): number {
  // A calendar date is a prefix of a timestamp, so the two compare as text.
  const leftDate = left.tastedDate ?? left.createdAt;
  const rightDate = right.tastedDate ?? right.createdAt;
  if (leftDate !== rightDate) return leftDate > rightDate ? -1 : 1;
  // An import gives many notes one timestamp, and storage has no order.
  return (
    compareNewestFirst(left, right) ||
    compareNames(left.beer.name, right.beer.name) ||
    compareVintages(left, right)
  );
}

const SORTERS = {
  ...USER_BEER_SORTERS,
  mostRecent: items => [...items].reverse().sort(compareRecency),
} satisfies Record<string, UserBeerSorter>;

export type MyBeersSort = keyof typeof SORTERS;

export function sortMyBeers(
  items: readonly UserBeer[],
  sort: MyBeersSort,
): UserBeer[] {
  return SORTERS[sort](items);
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
