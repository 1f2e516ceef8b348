import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '../../context/appContext';
import type { CatalogCache } from '../../domain/catalog/catalogCache';
import { getFacetKey, getFacets } from '../../domain/catalog/catalogFacets';
import { isCatalogComplete } from '../../domain/catalog/catalogPass';
import { createQuery, getQueryKey } from '../../domain/catalog/catalogQuery';
import type { Brewery, Style } from '../../domain/catalog/category';
import { compareNames } from '../../domain/text';
import { createNameMatcher } from '../../domain/textMatcher';
import type { CategoryState } from './useCategories';

export type CategoryEntry = {
  type: 'style' | 'brewery';
  /** The style name or brewery id. */
  value: string;
  name: string;
  country: string | null;
  beerCount: number | null;
};

function createEntry(item: Style | Brewery): CategoryEntry {
  const { name, beerCount } = item;
  return 'id' in item
    ? {
        type: 'brewery',
        value: item.id,
        name,
        country: item.country,
        beerCount,
      }
    : { type: 'style', value: name, name, country: null, beerCount };
}

/** One entry per value: two style names can be equal once they are trimmed. */
function createEntries(items: readonly (Style | Brewery)[]): CategoryEntry[] {
  const entriesByValue = new Map(
    items.map(createEntry).map(entry => [entry.value, entry]),
  );
  return [...entriesByValue.values()].sort((left, right) =>
    compareNames(left.name, right.name),
  );
}

/** Counts in a complete catalog, or else uses the total of an opened list. */
function getBeerCounts(
  cache: CatalogCache,
  entries: readonly CategoryEntry[],
): (number | null)[] {
  if (isCatalogComplete(cache)) {
    const facets = getFacets(cache);
    return entries.map(entry => facets.get(getFacetKey(entry))?.beerCount ?? 0);
  }
  return entries.map(
    ({ type, value, beerCount }) =>
      cache.beerCounts[getQueryKey(createQuery(type, value))] ?? beerCount,
  );
}

/** Alphabetical rows that match `filterText`, with their beer counts. */
export function useCategoryRows(
  items: CategoryState['items'],
  filterText: string,
): CategoryEntry[] {
  const uncountedEntries = useMemo(() => createEntries(items ?? []), [items]);
  // A shallow comparison skips the cache changes that leave every count equal.
  const beerCounts = useStore(
    useStores().cacheStore,
    useShallow(cache => getBeerCounts(cache, uncountedEntries)),
  );
  const entries = useMemo(
    () =>
      uncountedEntries.map((entry, index) => ({
        ...entry,
        beerCount: beerCounts[index] ?? null,
      })),
    [beerCounts, uncountedEntries],
  );

  return useMemo(
    () => entries.filter(createNameMatcher(filterText)),
    [entries, filterText],
  );
}
