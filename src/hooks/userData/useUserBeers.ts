import { useSyncExternalStore } from 'react';

import { useStores } from '../../context/appContext';
import type { StockBeer, UserBeer } from '../../domain/userData/userBeer';

/** Every beer that has a stock entry or a note, unsorted. */
export function useUserBeers(): readonly UserBeer[] {
  const { subscribe, getUserBeers } = useStores().userBeerSelectors;
  return useSyncExternalStore(subscribe, getUserBeers);
}

/** Every beer that has a stock entry, in the order of adding. */
export function useStockBeers(): readonly StockBeer[] {
  const { subscribe, getStockBeers } = useStores().userBeerSelectors;
  return useSyncExternalStore(subscribe, getStockBeers);
}

export function useUserBeer(beerId: string): UserBeer | undefined {
  const { subscribe, getUserBeer } = useStores().userBeerSelectors;
  return useSyncExternalStore(subscribe, () => getUserBeer(beerId));
}
