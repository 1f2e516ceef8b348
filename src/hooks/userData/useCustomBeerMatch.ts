import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import type { CatalogQuery } from '../../domain/catalog/catalogQuery';
import { isCustomBeerId } from '../../domain/userData/customBeer';
import { getEntrySummary } from '../../domain/userData/stock';
import { createNameMatcher } from '../../domain/textMatcher';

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
