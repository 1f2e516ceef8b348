import { useEffect, useMemo } from 'react';

import { useStores } from '../../context/appContext';
import type { CatalogQuery } from '../../domain/catalog/catalogQuery';
import {
  type BeerListStore,
  createBeerListStore,
} from '../../stores/catalog/beerListStore';

/** One store per query, which must be memoized. A new query aborts the last. */
export function useBeerListStore(query: CatalogQuery): BeerListStore {
  const stores = useStores();
  const store = useMemo(
    () => createBeerListStore(stores, query),
    [stores, query],
  );
  useEffect(() => store.connectList(), [store]);
  return store;
}
