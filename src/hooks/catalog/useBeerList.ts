import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { CatalogErrorKind } from '../../api/CatalogError';
import { SEARCH_DEBOUNCE_MS } from '../../constants/catalog';
import { useStores } from '../../context/appContext';
import type { Beer } from '../../domain/catalog/beer';
import { selectBeers } from '../../domain/catalog/beerList';
import { isPassDue } from '../../domain/catalog/catalogPass';
import {
  isProviderQuery,
  isStorableQuery,
} from '../../domain/catalog/catalogQuery';
import type { BeerListStore } from '../../stores/catalog/beerListStore';
import { useCompleteCatalog } from './useCompleteCatalog';
import { useIsOffline } from './useIsOffline';

export type BeerList = Pick<
  BeerListStore,
  'query' | 'refreshList' | 'retryRequest' | 'setLastVisibleIndex'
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

/** Only the focused screen sends requests. */
function useListRequests(store: BeerListStore, isSelected: boolean): void {
  const isOffline = useIsOffline();
  const { startPass } = useStores().catalogPassStore;

  useFocusEffect(
    useCallback(() => {
      if (store.query.type !== 'search' || isOffline) return store.openList();
      const timer = setTimeout(store.openList, SEARCH_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }, [store, isOffline]),
  );

  // Independent of `store`, so that no keystroke repeats a failed pass.
  useFocusEffect(
    useCallback(() => {
      if (isSelected && !isOffline) startPass();
    }, [isSelected, isOffline, startPass]),
  );
}

/** Opens `store` while its screen has the focus, and says what to show. */
export function useBeerList(store: BeerListStore): BeerList {
  const { query, refreshList, retryRequest, setLastVisibleIndex } = store;
  const { kind, beers: loadedBeers, pages, request, failure } = useStore(store);
  const { cacheStore, catalogPassStore } = useStores();
  const cache = useStore(cacheStore);
  const isPassRunning = useStore(catalogPassStore, pass => pass.isRunning);
  const { isComplete } = useCompleteCatalog();
  const isOffline = useIsOffline();
  const isSelected = kind === 'selected';
  useListRequests(store, isSelected);

  const beers = useMemo(
    () =>
      isSelected
        ? selectBeers(cache, query, loadedBeers)
        : loadedBeers.map(beer => cache.beers.get(beer.id) ?? beer),
    [cache, isSelected, loadedBeers, query],
  );

  const isEmpty = beers.length === 0;
  const hasPages = pages.pageCount > 0;
  const hasEveryMatch = isSelected && isComplete;
  const isNextPageFailure = failure?.request === 'nextPage';

  function isLoading(): boolean {
    // "No beers match" waits for the search response in a complete catalog too.
    const isEmptySearch = isEmpty && query.type === 'search';
    if (hasEveryMatch && !isEmptySearch) return false;
    if (request === 'nextPage') return true;
    if (isSelected && isEmpty && isPassRunning) return true;
    if (failure || (isOffline && !request)) return false;
    return isProviderQuery(query) ? !hasPages : isPassDue(cache);
  }

  function getListError(): CatalogErrorKind | null {
    if (failure) return isNextPageFailure ? null : failure.kind;
    if (!isOffline || !isEmpty || hasPages || isComplete) return null;
    // Offline, only a search or filter over saved beers can prove "no match".
    const isNoMatch = cache.beers.size > 0 && !isStorableQuery(query);
    return isNoMatch ? null : 'unavailable';
  }

  function getTotalCount(): number | null {
    if (hasEveryMatch) return beers.length;
    if (!hasPages || isOffline) return null;
    return pages.hasMore ? pages.totalCount : beers.length;
  }

  return {
    query,
    refreshList,
    retryRequest,
    setLastVisibleIndex,
    beers,
    totalCount: getTotalCount(),
    isOffline,
    isLoading: isLoading(),
    isRefreshing: request === 'refresh',
    listError: getListError(),
    nextPageError: isNextPageFailure ? failure.kind : null,
  };
}
