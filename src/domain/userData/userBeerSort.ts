import { getSortKey } from '../text';
import { compareTimestamps } from '../timestamp';
import type { UserBeer } from './userBeer';

/** Returns a sorted copy. Of two equal items, the later one comes first. */
export type UserBeerSorter = <Item extends UserBeer>(
  items: readonly Item[],
) => Item[];

type SortValue = string | number | null;
type SortRow = { item: UserBeer; value: SortValue; nameKey: string };

export function compareVintages(left: UserBeer, right: UserBeer): number {
  return (left.beer.vintage ?? 0) - (right.beer.vintage ?? 0);
}

export function compareNewestFirst(left: UserBeer, right: UserBeer): number {
  return compareTimestamps(right.createdAt, left.createdAt);
}

function compareRows(left: SortRow, right: SortRow): number {
  if (left.value !== right.value) {
    if (left.value === null) return 1;
    if (right.value === null) return -1;
    return left.value < right.value ? -1 : 1;
  }
  if (left.nameKey !== right.nameKey) {
    return left.nameKey < right.nameKey ? -1 : 1;
  }
  return compareVintages(left.item, right.item);
}

/**
 * Sorts by ascending value, then by name and vintage. Beers with no value come
 * last. The keys are read once per item, not in each of 130,000 comparisons.
 */
export function createValueSorter(
  selectValue: (item: UserBeer) => SortValue | undefined,
): UserBeerSorter {
  return items =>
    items
      .map(item => ({
        item,
        value: selectValue(item) ?? null,
        nameKey: getSortKey(item.beer.name),
      }))
      .reverse()
      .sort(compareRows)
      .map(row => row.item);
}

/** The orders that My stock and My beers share. None reads the quantity. */
export const USER_BEER_SORTERS = {
  name: createValueSorter(() => null),
  brewery: createValueSorter(
    ({ beer }) => beer.breweryName && getSortKey(beer.breweryName),
  ),
  // Negated, so that the highest comes first.
  bestRated: createValueSorter(({ note }) => note?.rating && -note.rating),
  strongest: createValueSorter(({ beer }) => beer.abv && -beer.abv),
};
