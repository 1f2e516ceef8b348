import type { Beer } from './beer';
import {
  type BeerFilters,
  countActiveFilters,
  DEFAULT_FILTERS,
  getActiveRanges,
  isInRange,
} from './beerFilters';
import { createNameMatcher } from '../textMatcher';

export type CatalogQuery = {
  type: 'all' | 'search' | 'style' | 'brewery';
  /** The search text, style name or brewery id; empty for `all`. */
  value: string;
  filters: BeerFilters;
};

export function createQuery(
  type: CatalogQuery['type'],
  value = '',
  filters = DEFAULT_FILTERS,
): CatalogQuery {
  return { type, value, filters };
}

/** For example `style:IPA`, or `all[abvAscending,low,,]:` with filters. */
export function getQueryKey({ type, value, filters }: CatalogQuery): string {
  const { sort, abv, ibu, srm } = filters;
  const filterKey =
    countActiveFilters(filters) > 0 ? `[${[sort, abv, ibu, srm].join()}]` : '';
  return `${type}${filterKey}:${value}`;
}

/** Search, sorted and range pages are too many to be worth storing. */
export function isStorableQuery({ type, filters }: CatalogQuery): boolean {
  return type !== 'search' && countActiveFilters(filters) === 0;
}

type BeerPredicate = (beer: Beer) => boolean;

function createTypePredicate({ type, value }: CatalogQuery): BeerPredicate {
  switch (type) {
    case 'all':
      return () => true;
    case 'search':
      return createNameMatcher(value);
    case 'style':
      return beer => beer.style === value;
    case 'brewery':
      return beer => beer.breweryId === value;
  }
}

export function createQueryPredicate(query: CatalogQuery): BeerPredicate {
  const matchesType = createTypePredicate(query);
  const ranges = getActiveRanges(query.filters);
  return beer =>
    matchesType(beer) && ranges.every(range => isInRange(beer, range));
}
