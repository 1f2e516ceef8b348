import { memoize } from '../../domain/memoize';
import {
  type KnownValue,
  listKnownValues,
} from '../../domain/userData/knownValues';
import type { StockBeer, UserBeer } from '../../domain/userData/userBeer';
import { useStockBeers, useUserBeers } from './useUserBeers';

// Cached per list, because a field and the form's save hook both read each one.
const listBreweries = memoize(
  (userBeers: readonly UserBeer[]) =>
    listKnownValues(
      userBeers.map(({ beer, createdAt }) => ({
        name: beer.breweryName,
        timestamp: createdAt,
      })),
    ),
  new WeakMap(),
);

const listLocations = memoize(
  (stockBeers: readonly StockBeer[]) =>
    listKnownValues(
      stockBeers.map(({ entry }) => ({
        name: entry.location,
        timestamp: entry.createdAt,
      })),
    ),
  new WeakMap(),
);

export function useKnownBreweries(): KnownValue[] {
  return listBreweries(useUserBeers());
}

export function useKnownLocations(): KnownValue[] {
  return listLocations(useStockBeers());
}
