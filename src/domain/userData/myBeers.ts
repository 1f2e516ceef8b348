import type { UserBeer } from './userBeer';
import {
  compareBy,
  compareDescending,
  sortUserBeers,
  USER_BEER_COMPARATORS,
  type UserBeerComparator,
} from './userBeerSort';

export const MY_BEERS_SEGMENTS = ['all', 'tasted', 'favorites'] as const;
export type MyBeersSegment = (typeof MY_BEERS_SEGMENTS)[number];

// A calendar date is a prefix of a timestamp, so the two compare as text.
const compareByDate = compareBy(
  item => item.tastedDate ?? item.createdAt,
  compareDescending,
);

const { recentlyAdded, ...sharedComparators } = USER_BEER_COMPARATORS;

const COMPARATORS = {
  ...sharedComparators,
  mostRecent: (left, right) =>
    compareByDate(left, right) || recentlyAdded(left, right),
} satisfies Record<string, UserBeerComparator>;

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
