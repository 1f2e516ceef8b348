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

export const lastPassSchema = z.object({
  /** In catalog order; null if the catalog is too large for the cache. */
  beerIds: z.array(z.string()).nullable(),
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
  /** Beers that a full pass lacked, or for which `getBeer` returned 404. */
  delistedBeerIds: readonly string[];
  /** Beers that a complete search response lacked: removed, or renamed. */
  missingBeerIds: readonly string[];
  lastPass: z.infer<typeof lastPassSchema> | null;
};

export const EMPTY_CACHE: CatalogCache = {
  beers: new Map(),
  pages: new Map(),
  styles: null,
  breweries: null,
  beerCounts: {},
  delistedBeerIds: [],
  missingBeerIds: [],
  lastPass: null,
};

export function getPageId(queryKey: string, page: number): string {
  return `${page}:${queryKey}`;
}

export function isStale(timestamp: string): boolean {
  // A timestamp far in the future comes from a clock that has been corrected.
  return Math.abs(Date.now() - Date.parse(timestamp)) > CACHE_MAX_AGE_MS;
}

/** Returns `ids` itself if nothing is removed, so that it is not rewritten. */
function removeIds(
  ids: readonly string[],
  beers: readonly Beer[],
): readonly string[] {
  const remainingIds = ids.filter(id => !beers.some(beer => beer.id === id));
  return remainingIds.length < ids.length ? remainingIds : ids;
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
  return {
    ...cache,
    beers,
    delistedBeerIds: removeIds(cache.delistedBeerIds, fetchedBeers),
    missingBeerIds: removeIds(cache.missingBeerIds, fetchedBeers),
  };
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

/** Those of `beers`, by default the cached ones, that are still in the catalog. */
export function getListedBeers(
  cache: CatalogCache,
  beers: Iterable<Beer> = cache.beers.values(),
): Beer[] {
  const absentIds = new Set([
    ...cache.delistedBeerIds,
    ...cache.missingBeerIds,
  ]);
  return [...beers].filter(beer => !absentIds.has(beer.id));
}
