import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { type CatalogErrorKind, getErrorKind } from '../../api/CatalogError';
import { useStores } from '../../context/appContext';
import { isStale } from '../../domain/catalog/catalogCache';
import type {
  Brewery,
  CategoryKind,
  Style,
} from '../../domain/catalog/category';
import { useCompleteCatalog } from './useCompleteCatalog';
import { useIsOffline } from './useIsOffline';

export type CategoryState = {
  /** Null until the list has been fetched once. */
  items: readonly (Style | Brewery)[] | null;
  errorKind: CatalogErrorKind | null;
  retryRequest: () => void;
};

/** An empty list has no `cachedAt`, so it is requested once per launch. */
function isOutdated(
  items: CategoryState['items'],
  hasFetched: boolean,
): boolean {
  if (items === null) return true;
  if (items.length === 0) return !hasFetched;
  return items.some(item => isStale(item.cachedAt));
}

/** The stored styles or breweries, fetched when absent or older than 24 h. */
function useCategoryList(kind: CategoryKind): CategoryState {
  const { cacheStore, catalogSync, networkStore } = useStores();
  const items = useStore(cacheStore, cache => cache[kind]);
  const isOffline = useIsOffline();
  const [isFetching, setIsFetching] = useState(false);
  const [errorKind, setErrorKind] = useState<CatalogErrorKind | null>(null);
  const hasFetched = useRef(false);

  const fetchItems = useCallback(async () => {
    hasFetched.current = true;
    setIsFetching(true);
    setErrorKind(null);
    try {
      await catalogSync.fetchCategories(kind);
    } catch (error) {
      if (!networkStore.getState().isOffline) setErrorKind(getErrorKind(error));
    }
    setIsFetching(false);
  }, [catalogSync, kind, networkStore]);

  // A failure on the previous connection must not block the next request.
  useEffect(
    () =>
      networkStore.subscribe(network => {
        if (network.isOffline) setErrorKind(null);
      }),
    [networkStore],
  );

  useFocusEffect(
    useCallback(() => {
      if (isOffline || isFetching || errorKind) return;
      if (isOutdated(items, hasFetched.current)) void fetchItems();
    }, [errorKind, fetchItems, isFetching, isOffline, items]),
  );

  const offlineErrorKind = items || isFetching ? null : 'unavailable';
  return {
    items,
    errorKind: isOffline ? offlineErrorKind : errorKind,
    retryRequest: fetchItems,
  };
}

/** Loads both of Explore's lists and the complete catalog; returns one list. */
export function useCategories(kind: CategoryKind): CategoryState {
  const { startPass } = useCompleteCatalog();
  const isOffline = useIsOffline();
  const lists = {
    styles: useCategoryList('styles'),
    breweries: useCategoryList('breweries'),
  };

  useFocusEffect(
    useCallback(() => {
      if (!isOffline) startPass();
    }, [isOffline, startPass]),
  );

  function retryFailedRequests(): void {
    for (const list of Object.values(lists)) {
      if (list.errorKind) list.retryRequest();
    }
    startPass();
  }

  return { ...lists[kind], retryRequest: retryFailedRequests };
}
