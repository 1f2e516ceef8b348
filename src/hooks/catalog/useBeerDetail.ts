import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { type CatalogErrorKind, getErrorKind } from '../../api/CatalogError';
import { useStores } from '../../context/appContext';
import {
  type Beer,
  type BeerSummary,
  isFullBeer,
} from '../../domain/catalog/beer';
import type { AppStores } from '../../stores/appStores';
import { useIsOffline } from './useIsOffline';

type DetailState = {
  /** The most that is known, for the heading, the stock card and the note. */
  summary: BeerSummary;
  /** The full record, once it may be shown. */
  beer: Beer | null;
  errorKind: CatalogErrorKind | null;
};

type BeerDetail = DetailState & {
  isDelisted: boolean;
  isSavedCopy: boolean;
  retry: () => void;
};

function getInitialState(
  { cacheStore, noteStore, networkStore }: AppStores,
  routeBeer: BeerSummary,
): DetailState {
  const { isOffline } = networkStore.getState();
  const record =
    cacheStore.getState().beers.get(routeBeer.id) ??
    (isFullBeer(routeBeer) ? routeBeer : null);
  const notedBeer = noteStore.getState().entries.get(routeBeer.id)?.beer;
  // Offline, only a beer that was opened before counts as saved.
  const beer = isOffline && !record?.lastViewedAt ? null : record;
  return {
    summary: record ?? notedBeer ?? routeBeer,
    beer,
    errorKind: isOffline && !beer ? 'unavailable' : null,
  };
}

/** Shows what the device has at once, and refreshes it while online. */
export function useBeerDetail(routeBeer: BeerSummary): BeerDetail {
  const stores = useStores();
  const { cacheStore, catalogSync } = stores;
  const isOffline = useIsOffline();
  const [state, setState] = useState(() => getInitialState(stores, routeBeer));
  const isDelisted = useStore(cacheStore, cache =>
    cache.delistedBeerIds.includes(routeBeer.id),
  );
  const isShown = state.beer !== null;
  // The request waits until the first frame is on screen.
  const hasRendered = useDeferredValue(true, false);

  function requestBeer(): void {
    catalogSync.fetchBeer(routeBeer.id).then(
      beer => setState({ summary: beer, beer, errorKind: null }),
      // A failed refresh leaves the beer on screen, with no error.
      error =>
        setState(current =>
          current.beer
            ? current
            : { ...current, errorKind: getErrorKind(error) },
        ),
    );
  }

  const refreshUnlessFailed = useEffectEvent(() => {
    if (state.errorKind === null) requestBeer();
  });
  useEffect(() => {
    if (hasRendered && !isOffline) refreshUnlessFailed();
  }, [hasRendered, isOffline]);

  const recordView = useEffectEvent(() => {
    if (state.beer) cacheStore.recordView(state.beer);
  });
  useEffect(() => {
    if (isShown) recordView();
  }, [isShown]);

  return {
    ...state,
    isDelisted,
    isSavedCopy: isShown && isOffline,
    retry: () => {
      setState({ ...state, errorKind: null });
      requestBeer();
    },
  };
}
