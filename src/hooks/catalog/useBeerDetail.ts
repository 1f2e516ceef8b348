import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { type CatalogErrorKind, getErrorKind } from '../../api/CatalogError';
import { useStores } from '../../context/appContext';
import {
  type Beer,
  type BeerSummary,
  isFullBeer,
} from '../../domain/catalog/beer';
import { isStale } from '../../domain/catalog/catalogCache';
import type { AppStores } from '../../stores/appStores';
import { useIsOffline } from './useIsOffline';

type DetailState = {
  /** The most that is known, for the heading, the stock card and the note. */
  summary: BeerSummary;
  /** The full record, once it may be shown. */
  beer: Beer | null;
  /** Whether this screen has fetched `beer`. */
  isFetched: boolean;
  /** Why the last request failed. */
  failureKind: CatalogErrorKind | null;
};

type BeerDetail = Pick<DetailState, 'summary' | 'beer'> & {
  /** Set only while there is no record to show. */
  errorKind: CatalogErrorKind | null;
  isDelisted: boolean;
  isSavedCopy: boolean;
  retryRequest: () => void;
};

function getInitialState(
  { cacheStore, networkStore, userBeerSelectors }: AppStores,
  routeBeer: BeerSummary,
): DetailState {
  const { isOffline } = networkStore.getState();
  const record =
    cacheStore.getState().beers.get(routeBeer.id) ??
    (isFullBeer(routeBeer) ? routeBeer : null);
  const userBeer = userBeerSelectors.getUserBeer(routeBeer.id);
  // Offline, only a beer that was opened before counts as saved.
  const beer = isOffline && !record?.lastViewedAt ? null : record;
  return {
    summary: record ?? userBeer?.beer ?? routeBeer,
    beer,
    isFetched: false,
    failureKind: isOffline && !beer ? 'unavailable' : null,
  };
}

/** Shows what the device has at once, and refreshes it while focused and online. */
export function useBeerDetail(routeBeer: BeerSummary): BeerDetail {
  const stores = useStores();
  const { cacheStore, catalogSync } = stores;
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [state, setState] = useState(() => getInitialState(stores, routeBeer));
  const { summary, beer, isFetched, failureKind } = state;
  const isDelisted = useStore(cacheStore, cache =>
    cache.delistedBeerIds.includes(routeBeer.id),
  );
  const isShown = beer !== null;

  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function requestBeer(): void {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    catalogSync.fetchBeer(routeBeer.id, signal).then(
      fetchedBeer =>
        setState({
          summary: fetchedBeer,
          beer: fetchedBeer,
          isFetched: true,
          failureKind: null,
        }),
      error => {
        if (signal.aborted) return;
        setState(current => ({ ...current, failureKind: getErrorKind(error) }));
      },
    );
  }

  // Once the error shows, only Retry sends another request.
  const refreshIfDue = useEffectEvent(() => {
    const isDue = beer ? !isFetched || isStale(beer.cachedAt) : !failureKind;
    if (isDue) requestBeer();
  });
  useEffect(() => {
    if (isFocused && !isOffline) refreshIfDue();
  }, [isFocused, isOffline]);

  const recordView = useEffectEvent(() => {
    if (beer) cacheStore.recordView(beer);
  });
  useEffect(() => {
    if (isShown) recordView();
  }, [isShown]);

  return {
    summary,
    beer,
    errorKind: isShown || isDelisted ? null : failureKind,
    isDelisted,
    isSavedCopy: isShown && (isOffline || failureKind !== null),
    retryRequest: () => {
      setState({ ...state, failureKind: null });
      requestBeer();
    },
  };
}
