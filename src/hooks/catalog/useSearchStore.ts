import { useEffect, useMemo } from 'react';

import { useStores } from '../../context/appContext';
import { createQuery } from '../../domain/catalog/catalogQuery';
import type { SearchResponses } from '../../stores/catalog/beerListState';
import {
  type BeerListStore,
  createBeerListStore,
} from '../../stores/catalog/beerListStore';

/** A store that searches within the filters of `baseStore`; null without text. */
export function useSearchStore(
  baseStore: BeerListStore,
  searchText: string,
): BeerListStore | null {
  const stores = useStores();
  const isSearching = searchText !== '';

  // Responses are reused only until the field is cleared or the filters change,
  // so that the next search sees the provider's changes.
  const session = useMemo(() => {
    const responses: SearchResponses = new Map();
    return isSearching ? { baseStore, responses } : null;
  }, [baseStore, isSearching]);

  const store = useMemo(() => {
    if (!session) return null;
    const { filters } = session.baseStore.query;
    return createBeerListStore(
      stores,
      createQuery('search', searchText, filters),
      {
        loadedBeers: session.baseStore.getState().beers,
        responses: session.responses,
      },
    );
  }, [stores, session, searchText]);

  useEffect(() => store?.connectList(), [store]);
  return store;
}
