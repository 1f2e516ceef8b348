import { getCurrentTimestamp } from '../timestamp';
import { isCustomBeerId } from '../userData/customBeer';
import { type CatalogCache, isStale, markBeerDelisted } from './catalogCache';

export function isPassDue({ lastPass }: CatalogCache): boolean {
  return lastPass === null || isStale(lastPass.fetchedAt);
}

/** Whether the cache holds every beer of a pass less than 24 hours old. */
export function isCatalogComplete(cache: CatalogCache): boolean {
  const beerIds = isPassDue(cache) ? null : cache.lastPass?.beerIds;
  return beerIds?.every(id => cache.beers.has(id)) ?? false;
}

export function recordPass(
  cache: CatalogCache,
  beerIds: string[] | null,
): CatalogCache {
  return { ...cache, lastPass: { beerIds, fetchedAt: getCurrentTimestamp() } };
}

/** Delists the cached and stocked catalog beers that `listedIds` lacks. */
export function delistAbsentBeers(
  cache: CatalogCache,
  listedIds: ReadonlySet<string>,
  stockBeerIds: readonly string[],
): CatalogCache {
  return [...cache.beers.keys(), ...stockBeerIds]
    .filter(id => !listedIds.has(id) && !isCustomBeerId(id))
    .reduce(markBeerDelisted, cache);
}
