import { z } from 'zod/v3';

import { CACHE_MAX_AGE_MS } from '../../constants/catalog';
import type { Beer } from './beer';
import type { CategoryLists } from './category';
import { countSchema, timestampSchema } from '../schemas';

export const catalogPageSchema = z.object({
  queryKey: z.string(),
  page: z.number().int().min(1),
  beerIds: z.array(z.string()),
  hasMore: z.boolean(),
  fetchedAt: timestampSchema,
});

export const beerCountsSchema = z.record(countSchema);

export type CatalogPage = z.infer<typeof catalogPageSchema>;

export type CatalogCache = CategoryLists & {
  beers: ReadonlyMap<string, Beer>;
  /** Keyed by `getPageId`. */
  pages: ReadonlyMap<string, CatalogPage>;
  /** The total of each list that has been opened, by query key. */
  beerCounts: z.infer<typeof beerCountsSchema>;
  /** Beers for which `getBeer` returned 404. */
  delistedBeerIds: readonly string[];
};

export const EMPTY_CACHE: CatalogCache = {
  beers: new Map(),
  pages: new Map(),
  styles: null,
  breweries: null,
  beerCounts: {},
  delistedBeerIds: [],
};

export function getPageId(queryKey: string, page: number): string {
  return `${page}:${queryKey}`;
}

export function isStale(timestamp: string): boolean {
  // A timestamp far in the future comes from a clock that has been corrected.
  return Math.abs(Date.now() - Date.parse(timestamp)) > CACHE_MAX_AGE_MS;
}

/** Stores provider records, keeping each beer's `lastViewedAt`. */
export function upsertBeers(
  cache: CatalogCache,
  fetchedBeers: readonly Beer[],
): CatalogCache {
  const beers = new Map(cache.beers);
  for (const beer of fetchedBeers) {
    const lastViewedAt = beers.get(beer.id)?.lastViewedAt ?? null;
    beers.set(beer.id, { ...beer, lastViewedAt });
  }
  const isRelisted = (id: string) => fetchedBeers.some(beer => beer.id === id);
  const delistedBeerIds = cache.delistedBeerIds.some(isRelisted)
    ? cache.delistedBeerIds.filter(id => !isRelisted(id))
    : cache.delistedBeerIds;
  return { ...cache, beers, delistedBeerIds };
}

export function markBeerViewed(
  cache: CatalogCache,
  beer: Beer,
  lastViewedAt: string,
): CatalogCache {
  const beers = new Map(cache.beers).set(beer.id, { ...beer, lastViewedAt });
  return { ...cache, beers };
}

export function markBeerDelisted(
  cache: CatalogCache,
  beerId: string,
): CatalogCache {
  if (cache.delistedBeerIds.includes(beerId)) return cache;
  return { ...cache, delistedBeerIds: [...cache.delistedBeerIds, beerId] };
}

/** A new page 1 deletes the query's later pages, whose offsets may be stale. */
export function upsertPage(
  cache: CatalogCache,
  newPage: CatalogPage,
): CatalogCache {
  const pages = new Map(
    [...cache.pages].filter(
      ([, page]) => newPage.page > 1 || page.queryKey !== newPage.queryKey,
    ),
  );
  pages.set(getPageId(newPage.queryKey, newPage.page), newPage);
  return { ...cache, pages };
}

export function setBeerCount(
  cache: CatalogCache,
  queryKey: string,
  beerCount: number,
): CatalogCache {
  if (cache.beerCounts[queryKey] === beerCount) return cache;
  return {
    ...cache,
    beerCounts: { ...cache.beerCounts, [queryKey]: beerCount },
  };
}

export function isPageComplete(
  page: CatalogPage,
  beers: CatalogCache['beers'],
): boolean {
  return page.beerIds.every(id => beers.has(id));
}

/** The query's pages from 1 up to the first that is absent or incomplete. */
export function getStoredPages(
  cache: CatalogCache,
  queryKey: string,
): CatalogPage[] {
  const storedPages: CatalogPage[] = [];
  let page = cache.pages.get(getPageId(queryKey, 1));
  while (page && isPageComplete(page, cache.beers)) {
    storedPages.push(page);
    page = cache.pages.get(getPageId(queryKey, page.page + 1));
  }
  return storedPages;
}

/** The cached beers that are still in the catalog. */
export function getListedBeers(cache: CatalogCache): Beer[] {
  return [...cache.beers.values()].filter(
    beer => !cache.delistedBeerIds.includes(beer.id),
  );
}
