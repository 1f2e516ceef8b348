import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { CatalogErrorKind } from '../../api/CatalogError';
import { SEARCH_DEBOUNCE_MS } from '../../constants/catalog';
import { useStores } from '../../context/appContext';
import type { Beer } from '../../domain/catalog/beer';
import {
  type CatalogQuery,
  isStorableQuery,
} from '../../domain/catalog/catalogQuery';
import type { BeerListStore } from '../../stores/catalog/beerListStore';
import { useIsOffline } from './useIsOffline';

export type BeerList = Pick<
  BeerListStore,
  'query' | 'refresh' | 'retry' | 'setLastVisibleIndex'
> & {
  beers: readonly Beer[];
  /** The number of matches in the whole catalog, once it is known. */
  totalCount: number | null;
  isOffline: boolean;
  isLoading: boolean;
  isRefreshing: boolean;
  /** Why the list could not be loaded or refreshed. */
  listError: CatalogErrorKind | null;
  nextPageError: CatalogErrorKind | null;
};

function getOpenDelay(query: CatalogQuery, isOffline: boolean): number {
  return query.type === 'search' && !isOffline ? SEARCH_DEBOUNCE_MS : 0;
}

/** Opens `store` while its screen has the focus, and says what to show. */
export function useBeerList(store: BeerListStore): BeerList {
  const { query, refresh, retry, setLastVisibleIndex } = store;
  const { beers, pages, request, failure } = useStore(store);
  const isOffline = useIsOffline();
  const isCacheEmpty = useStore(
    useStores().cacheStore,
    cache => cache.beers.size === 0,
  );

  useFocusEffect(
    useCallback(() => {
      const delayMs = getOpenDelay(store.query, isOffline);
      if (delayMs === 0) return store.open();
      const timer = setTimeout(store.open, delayMs);
      return () => clearTimeout(timer);
    }, [store, isOffline]),
  );

  const hasPages = pages.pageCount > 0;
  const isAwaitingFirstPage =
    !hasPages && !failure && (!isOffline || request !== null);
  // Offline, only a search or filter over saved beers can prove "no match".
  const isUnavailableOffline =
    isOffline &&
    !hasPages &&
    beers.length === 0 &&
    (isCacheEmpty || isStorableQuery(query));
  const failedRequestError = failure?.kind ?? null;
  const isNextPageFailure = failure?.request === 'nextPage';
  const listError = isNextPageFailure ? null : failedRequestError;
  const knownCount = pages.hasMore ? pages.totalCount : beers.length;

  return {
    query,
    refresh,
    retry,
    setLastVisibleIndex,
    beers,
    totalCount: hasPages && !isOffline ? knownCount : null,
    isOffline,
    isLoading: isAwaitingFirstPage || request === 'nextPage',
    isRefreshing: request === 'refresh',
    listError: isUnavailableOffline ? 'unavailable' : listError,
    nextPageError: isNextPageFailure ? failedRequestError : null,
  };
}
