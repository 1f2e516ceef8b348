import type { Settings } from '../settings';
import type { StockBeer } from './userBeer';
import {
  compareAscending,
  compareBy,
  sortUserBeers,
  USER_BEER_COMPARATORS,
} from './userBeerSort';

type StockSorter = (beers: readonly StockBeer[]) => StockBeer[];

const STOCK_COMPARATORS = {
  ...USER_BEER_COMPARATORS,
  drinkFirst: compareBy(item => item.entry?.drinkByDate, compareAscending),
};

/** Covers every field that `STOCK_COMPARATORS` read. */
function hasSameSortFields(left: StockBeer, right?: StockBeer): boolean {
  return (
    left === right ||
    (left.beer === right?.beer &&
      left.note === right.note &&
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
      sortedIndexes = sortUserBeers(beers, STOCK_COMPARATORS[sort]).map(
        item => indexByItem.get(item) as number,
      );
    }
    previousBeers = beers;
    return sortedIndexes.map(index => beers[index] as StockBeer);
  };
}
