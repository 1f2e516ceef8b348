import { useStore } from 'zustand';

import { useStores } from '../context/appContext';
import type { BeerSummary } from '../domain/beer';
import type { CatalogQuery } from '../domain/catalogQuery';
import { isCustomBeerId } from '../domain/customBeer';
import { getEntrySummary } from '../domain/stock';
import { createNameMatcher } from '../domain/text';

/** One of the user's own beers whose name matches a search. */
export function useCustomBeerMatch(
  query: CatalogQuery,
): BeerSummary | undefined {
  const entries = useStore(useStores().stockStore, state => state.entries);
  if (query.type !== 'search') return undefined;
  return [...entries.values()]
    .filter(entry => isCustomBeerId(entry.beerId))
    .map(getEntrySummary)
    .find(createNameMatcher(query.value));
}
