import { useMemo } from 'react';

import {
  type KnownValue,
  listKnownValues,
} from '../../domain/userData/knownValues';
import { useStockBeers, useUserBeers } from './useUserBeers';

export function useKnownBreweries(): KnownValue[] {
  const userBeers = useUserBeers();
  return useMemo(
    () =>
      listKnownValues(
        userBeers.map(({ beer, createdAt }) => ({
          name: beer.breweryName,
          timestamp: createdAt,
        })),
      ),
    [userBeers],
  );
}

export function useKnownLocations(): KnownValue[] {
  const stockBeers = useStockBeers();
  return useMemo(
    () =>
      listKnownValues(
        stockBeers.map(({ entry }) => ({
          name: entry.location,
          timestamp: entry.createdAt,
        })),
      ),
    [stockBeers],
  );
}
