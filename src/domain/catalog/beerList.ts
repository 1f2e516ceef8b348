import type { Beer } from './beer';
import { type BeerSort, sortBeers } from './beerFilters';
import { type CatalogCache, getListedBeers } from './catalogCache';
import { type CatalogQuery, createQueryPredicate } from './catalogQuery';

const SORT_FIELDS: Record<BeerSort, keyof Beer> = {
  default: 'id',
  nameAscending: 'name',
  abvDescending: 'abv',
  abvAscending: 'abv',
  releaseYearDescending: 'releaseYear',
};

/** Appends the beers that are new, and replaces the others at their index. */
export function appendBeers(
  beers: readonly Beer[],
  newBeers: readonly Beer[],
): Beer[] {
  const beersById = new Map(
    [...beers, ...newBeers].map(beer => [beer.id, beer]),
  );
  return [...beersById.values()];
}

/** The provider can sort a missing value first. It waits for the last page. */
export function deferMissingValues(
  { beers, hasMore }: { beers: readonly Beer[]; hasMore: boolean },
  sort: BeerSort,
): Beer[] {
  const hasValue = (beer: Beer) => beer[SORT_FIELDS[sort]] !== null;
  const sortedBeers = beers.filter(hasValue);
  return hasMore ? sortedBeers : appendBeers(sortedBeers, beers);
}

/** The sorted matches among the cached beers and `loadedBeers`. */
export function selectBeers(
  cache: CatalogCache,
  query: CatalogQuery,
  loadedBeers: readonly Beer[] = [],
): Beer[] {
  const evictedBeers = loadedBeers.filter(beer => !cache.beers.has(beer.id));
  const beers = getListedBeers(cache, [
    ...cache.beers.values(),
    ...evictedBeers,
  ]);
  return sortBeers(
    beers.filter(createQueryPredicate(query)),
    query.filters.sort,
  );
}
