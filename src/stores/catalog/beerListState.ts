import type { BeerPage } from '../../api/CatalogApi';
import type { CatalogErrorKind } from '../../api/CatalogError';
import type { Beer } from '../../domain/catalog/beer';
import { countActiveFilters } from '../../domain/catalog/beerFilters';
import { appendBeers } from '../../domain/catalog/beerList';
import {
  type CatalogCache,
  getListedBeers,
  getStoredPages,
  isStale,
} from '../../domain/catalog/catalogCache';
import {
  type CatalogQuery,
  containsText,
  getQueryKey,
} from '../../domain/catalog/catalogQuery';
import { getCurrentTimestamp } from '../../domain/timestamp';

export type ListRequest = 'firstPage' | 'refresh' | 'nextPage';

/** What the provider has returned for pages 1 to `pageCount` of one query. */
export type LoadedPages = {
  beers: readonly Beer[];
  pageCount: number;
  hasMore: boolean;
  totalCount: number | null;
  /** When page 1 was fetched. */
  fetchedAt: string | null;
};

export type BeerListState = {
  /** A paged list shows `beers`. A selected list is computed from the cache. */
  kind: 'paged' | 'selected';
  /** Held here, so that eviction cannot remove a card. */
  beers: readonly Beer[];
  pages: LoadedPages;
  request: ListRequest | null;
  failure: { request: ListRequest; kind: CatalogErrorKind } | null;
};

/** The responses since the search field was last empty, by search text. */
export type SearchResponses = Map<string, LoadedPages>;

export const NO_PAGES: LoadedPages = {
  beers: [],
  pageCount: 0,
  hasMore: true,
  totalCount: null,
  fetchedAt: null,
};

/** Sort and filter use the cache when it is complete or the only source. */
export function getListKind(
  { type, filters }: CatalogQuery,
  prefersCache: boolean,
): BeerListState['kind'] {
  if (type === 'search' || type === 'ingredient') return 'selected';
  return prefersCache && countActiveFilters(filters) > 0 ? 'selected' : 'paged';
}

export function isExpired({ fetchedAt }: LoadedPages): boolean {
  return fetchedAt === null || isStale(fetchedAt);
}

export function restorePages(
  cache: CatalogCache,
  query: CatalogQuery,
): LoadedPages {
  const queryKey = getQueryKey(query);
  const storedPages = getStoredPages(cache, queryKey);
  const beers = storedPages
    .flatMap(page => page.beerIds)
    .flatMap(id => cache.beers.get(id) ?? []);
  return {
    beers: appendBeers([], getListedBeers(cache, beers)),
    pageCount: storedPages.length,
    hasMore: storedPages.at(-1)?.hasMore ?? true,
    totalCount: cache.beerCounts[queryKey] ?? null,
    fetchedAt: storedPages[0]?.fetchedAt ?? null,
  };
}

/** Every match of "stout" is in a complete response to "sto". */
export function findCoveringPages(
  responses: SearchResponses,
  searchText: string,
): LoadedPages | undefined {
  return [...responses].find(
    ([text, pages]) =>
      !isExpired(pages) &&
      (pages.hasMore ? text === searchText : containsText(searchText, text)),
  )?.[1];
}

export function addPage(
  pages: LoadedPages,
  page: number,
  { beers, hasMore, totalCount }: BeerPage,
): LoadedPages {
  const newPages = {
    beers: appendBeers(pages.beers, beers),
    pageCount: page,
    hasMore,
    totalCount,
    fetchedAt: page === 1 ? getCurrentTimestamp() : pages.fetchedAt,
  };
  if (page >= pages.pageCount || !hasMore) return newPages;

  // Page 1 has been revalidated, and paging resumes where it was. Another total
  // shifts the page boundaries, so the last page is then due again.
  return totalCount === pages.totalCount
    ? { ...newPages, pageCount: pages.pageCount, hasMore: pages.hasMore }
    : { ...newPages, pageCount: pages.pageCount - 1 };
}
