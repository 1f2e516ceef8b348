import { useEffect, useMemo } from 'react';

import { useStores } from '../../context/appContext';
import type { CatalogQuery } from '../../domain/catalog/catalogQuery';
import {
  type BeerListStore,
  createBeerListStore,
} from '../../stores/catalog/beerListStore';

/**
 * One store per query, so a response to an earlier query has nowhere to go.
 * `query` must be memoized. With `baseStore`, it narrows that store's list and
 * is that store itself while the two queries are the same.
 */
export function useBeerListStore(
  query: CatalogQuery,
  baseStore?: BeerListStore,
): BeerListStore {
  const stores = useStores();
  const store = useMemo(
    () =>
      query === baseStore?.query
        ? baseStore
        : createBeerListStore(stores, query, baseStore?.getState().beers),
    [stores, query, baseStore],
  );

  useEffect(() => {
    if (store === baseStore) return undefined;
    const unsubscribe = stores.cacheStore.subscribe((cache, previousCache) => {
      if (cache.clearCount !== previousCache.clearCount) store.reset();
    });
    return () => {
      unsubscribe();
      store.cancelRequest();
    };
  }, [stores, store, baseStore]);

  return store;
}
