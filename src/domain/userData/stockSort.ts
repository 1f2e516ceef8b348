import type { Settings } from '../settings';
import type { StockBeer } from './userBeer';
import {
  compareNewestFirst,
  createValueSorter,
  USER_BEER_SORTERS,
  type UserBeerSorter,
} from './userBeerSort';

type StockSorter = (beers: readonly StockBeer[]) => StockBeer[];

const SORTERS: Record<Settings['stockSort'], UserBeerSorter> = {
  ...USER_BEER_SORTERS,
  recentlyAdded: items => [...items].reverse().sort(compareNewestFirst),
  drinkFirst: createValueSorter(item => item.entry?.drinkByDate),
};

/** Covers every field that `SORTERS` read. */
function hasSameSortFields(left: StockBeer, right?: StockBeer): boolean {
  return (
    left === right ||
    (left.beer === right?.beer &&
      left.note?.rating === right.note?.rating &&
      left.createdAt === right.createdAt &&
      left.entry.drinkByDate === right.entry.drinkByDate)
  );
}

/**
 * Returns a function that sorts by `sort`. It reuses its previous order while
 * no sorted field changes, so a quantity change costs no comparison.
 */
export function createStockSorter(sort: Settings['stockSort']): StockSorter {
  let previousBeers: readonly StockBeer[] = [];
  let sortedIndexes: number[] = [];

  return beers => {
    const isOrderValid =
      beers.length === previousBeers.length &&
      beers.every((item, index) =>
        hasSameSortFields(item, previousBeers[index]),
      );
    if (!isOrderValid) {
      const indexByItem = new Map(beers.map((item, index) => [item, index]));
      sortedIndexes = SORTERS[sort](beers).map(
        item => indexByItem.get(item) as number,
      );
    }
    previousBeers = beers;
    return sortedIndexes.map(index => beers[index] as StockBeer);
  };
}
