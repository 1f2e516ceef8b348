import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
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

/** Alphabetical rows that match `filterText`, with the remembered totals. */
export function useCategoryRows(
  items: CategoryState['items'],
  filterText: string,
): CategoryEntry[] {
  const beerCounts = useStore(
    useStores().cacheStore,
    cache => cache.beerCounts,
  );

  const entries = useMemo(() => {
    const entriesByKey = new Map<string, CategoryEntry>();
    for (const entry of (items ?? []).map(createEntry)) {
      const queryKey = getQueryKey(createQuery(entry.type, entry.value));
      const beerCount = beerCounts[queryKey] ?? entry.beerCount;
      entriesByKey.set(queryKey, { ...entry, beerCount });
    }
    return [...entriesByKey.values()].sort((left, right) =>
      compareNames(left.name, right.name),
    );
  }, [beerCounts, items]);

  return useMemo(
    () => entries.filter(createNameMatcher(filterText)),
    [entries, filterText],
  );
}
