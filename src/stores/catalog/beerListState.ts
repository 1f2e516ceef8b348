import type { BeerPage } from '../../api/CatalogApi';
import type { CatalogErrorKind } from '../../api/CatalogError';
import { type Beer, removeDuplicateBeers } from '../../domain/catalog/beer';
import { sortBeers } from '../../domain/catalog/beerFilters';
import {
  type CatalogCache,
  getStoredPages,
} from '../../domain/catalog/catalogCache';
import {
  type CatalogQuery,
  getQueryKey,
} from '../../domain/catalog/catalogQuery';
import { getCurrentTimestamp } from '../../domain/timestamp';

export type ListRequest = 'firstPage' | 'refresh' | 'nextPage';

/** Pages 1 to `pageCount` of one query. */
export type LoadedPages = {
  beers: readonly Beer[];
  pageCount: number;
  hasMore: boolean;
  totalCount: number | null;
  /** When page 1 was fetched. */
  fetchedAt: string | null;
};

/** A list holds its own beers, so that eviction cannot remove a card. */
export type BeerListContent = {
  pages: LoadedPages;
  /** Matches found on the device: for search, offline and after a failure. */
  localBeers: readonly Beer[];
  /** The cards to show: both sources, merged and sorted. */
  beers: readonly Beer[];
};

export type BeerListState = BeerListContent & {
  request: ListRequest | null;
  failure: { request: ListRequest; kind: CatalogErrorKind } | null;
};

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
    beers: removeDuplicateBeers(beers),
    pageCount: storedPages.length,
    hasMore: storedPages.at(-1)?.hasMore ?? true,
    totalCount: cache.beerCounts[queryKey] ?? null,
    fetchedAt: storedPages[0]?.fetchedAt ?? null,
  };
}

/** Page 1 replaces every page; a later page adds the beers that are new. */
export function applyPage(
  pages: LoadedPages,
  page: number,
  { beers, hasMore, totalCount }: BeerPage,
): LoadedPages {
  const earlierBeers = page === 1 ? [] : pages.beers;
  return {
    beers: removeDuplicateBeers([...earlierBeers, ...beers]),
    pageCount: page,
    hasMore,
    totalCount,
    fetchedAt: page === 1 ? getCurrentTimestamp() : pages.fetchedAt,
  };
}

/** Whichever beers were on screen first stay first, unless a sort is set. */
export function createListContent(
  query: CatalogQuery,
  pages: LoadedPages,
  localBeers: readonly Beer[],
): BeerListContent {
  const mergedBeers =
    query.type === 'search'
      ? [...localBeers, ...pages.beers]
      : [...pages.beers, ...localBeers];
  const beers = sortBeers(
    removeDuplicateBeers(mergedBeers),
    query.filters.sort,
  );
  return { pages, localBeers, beers };
}
