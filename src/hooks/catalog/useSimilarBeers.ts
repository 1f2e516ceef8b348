import { useMemo } from 'react';

import { useStores } from '../../context/appContext';
import type { Beer, BeerSummary } from '../../domain/catalog/beer';
import { getListedBeers } from '../../domain/catalog/catalogCache';
import { findSimilarBeers } from '../../domain/catalog/similarBeers';

/** Reads the cache without subscribing, so the row does not reshuffle. */
export function useSimilarBeers(beer: BeerSummary): Beer[] {
  const { cacheStore } = useStores();
  return useMemo(
    () => findSimilarBeers(beer, getListedBeers(cacheStore.getState())),
    [beer, cacheStore],
  );
}
