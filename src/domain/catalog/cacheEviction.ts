import { MAX_CACHED_BEER_COUNT } from '../../constants/catalog';
import type { Beer } from './beer';
import {
  type CatalogCache,
  EMPTY_CACHE,
  getPageId,
  isPageComplete,
  markBeerDelisted,
} from './catalogCache';
import { createQuery, getQueryKey } from './catalogQuery';
import { compareTimestamps } from '../timestamp';

type BeerIdPredicate = (beerId: string) => boolean;

const FIRST_CATALOG_PAGE_ID = getPageId(getQueryKey(createQuery('all')), 1);

export function evictBeers(
  cache: CatalogCache,
  isProtected: BeerIdPredicate,
): CatalogCache {
  const excessCount = cache.beers.size - MAX_CACHED_BEER_COUNT;
  if (excessCount <= 0) return cache;

  const firstPageIds = new Set(cache.pages.get(FIRST_CATALOG_PAGE_ID)?.beerIds);
  // Never-opened beers go first, and among those the Catalog's first page last.
  const compareEvictionOrder = (left: Beer, right: Beer) =>
    compareTimestamps(left.lastViewedAt ?? '', right.lastViewedAt ?? '') ||
    Number(firstPageIds.has(left.id)) - Number(firstPageIds.has(right.id)) ||
    compareTimestamps(left.cachedAt, right.cachedAt);
  const evictedBeers = [...cache.beers.values()]
    .filter(({ id }) => !isProtected(id))
    .sort(compareEvictionOrder)
    .slice(0, excessCount);

  const beers = new Map(cache.beers);
  evictedBeers.forEach(({ id }) => beers.delete(id));
  // Deleting incomplete pages bounds the page count by the beer count.
  const pages = new Map(
    [...cache.pages].filter(([, page]) => isPageComplete(page, beers)),
  );
  return { ...cache, beers, pages };
}

/** An empty cache, apart from what is known about the protected beers. */
export function clearUnprotectedData(
  cache: CatalogCache,
  isProtected: BeerIdPredicate,
): CatalogCache {
  const beers = new Map([...cache.beers].filter(([id]) => isProtected(id)));
  return cache.delistedBeerIds
    .filter(isProtected)
    .reduce(markBeerDelisted, { ...EMPTY_CACHE, beers });
}
