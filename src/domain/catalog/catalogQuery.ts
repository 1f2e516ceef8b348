import type { Beer } from './beer';
import {
  type BeerFilters,
  countActiveFilters,
  DEFAULT_FILTERS,
  getActiveRanges,
  isInRange,
} from './beerFilters';
import { createBeerMatcher } from './beerMatcher';
import { hasIngredient } from './ingredients';

type ProviderQueryType = 'all' | 'search' | 'style' | 'brewery';
type QueryType = ProviderQueryType | 'ingredient';

export type CatalogQuery<Type extends QueryType = QueryType> = {
  type: Type;
  /** The search text, style name, brewery id or ingredient name. */
  value: string;
  filters: BeerFilters;
};

/** The provider has no filter by ingredient. */
export type ProviderQuery = CatalogQuery<ProviderQueryType>;

export function createQuery<Type extends QueryType>(
  type: Type,
  value = '',
  filters = DEFAULT_FILTERS,
): CatalogQuery<Type> {
  return { type, value, filters };
}

export function isProviderQuery(query: CatalogQuery): query is ProviderQuery {
  return query.type !== 'ingredient';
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

/** The provider's search: a substring, in any case but with exact accents. */
export function containsText(text: string, searchText: string): boolean {
  return text.toLowerCase().includes(searchText.toLowerCase());
}

type BeerPredicate = (beer: Beer) => boolean;

function createTypePredicate({ type, value }: CatalogQuery): BeerPredicate {
  switch (type) {
    case 'all':
      return () => true;
    case 'search': {
      const matchesWords = createBeerMatcher(value);
      return beer => matchesWords(beer) || containsText(beer.name, value);
    }
    case 'style':
      return beer => beer.style === value;
    case 'brewery':
      return beer => beer.breweryId === value;
    case 'ingredient':
      return beer => hasIngredient(beer, value);
  }
}

/** Accepts the beers that a list shows for `query`. */
export function createQueryPredicate(query: CatalogQuery): BeerPredicate {
  const matchesType = createTypePredicate(query);
  const ranges = getActiveRanges(query.filters);
  return beer =>
    matchesType(beer) && ranges.every(range => isInRange(beer, range));
}

/** Accepts the beers that the provider returns, which are fewer for a search. */
export function createProviderPredicate(query: ProviderQuery): BeerPredicate {
  const matchesQuery = createQueryPredicate(query);
  return beer =>
    (query.type !== 'search' || containsText(beer.name, query.value)) &&
    matchesQuery(beer);
}
