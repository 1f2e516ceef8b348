import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { Beer } from '../../domain/catalog/beer';
import {
  type CatalogCache,
  getListedBeers,
} from '../../domain/catalog/catalogCache';
import {
  type Facet,
  findMatchingFacets,
} from '../../domain/catalog/catalogFacets';
import {
  type CatalogQuery,
  createQuery,
  createQueryPredicate,
} from '../../domain/catalog/catalogQuery';
import { findSpellingSuggestions } from '../../domain/catalog/spellingSuggestions';

/** Null unless `query` is a search, so that other lists do not subscribe. */
function useSearchCache(query: CatalogQuery): CatalogCache | null {
  return useStore(useStores().cacheStore, cache =>
    query.type === 'search' ? cache : null,
  );
}

/** The styles, breweries and ingredients whose names match a search. */
export function useFacetSuggestions(query: CatalogQuery): Facet[] {
  const cache = useSearchCache(query);
  return useMemo(
    () => (cache ? findMatchingFacets(cache, query.value) : []),
    [cache, query.value],
  );
}

/** The beers within a search's filters whose names are near its text. */
export function useSpellingSuggestions(query: CatalogQuery): Beer[] {
  const cache = useSearchCache(query);
  return useMemo(() => {
    if (!cache) return [];
    const matchesFilters = createQueryPredicate(
      createQuery('all', '', query.filters),
    );
    return findSpellingSuggestions(
      getListedBeers(cache).filter(matchesFilters),
      query.value,
    );
  }, [cache, query]);
}
