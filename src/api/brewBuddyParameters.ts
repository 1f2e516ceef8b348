import escapeStringRegexp from 'escape-string-regexp';

import { type BeerSort, getActiveRanges } from '../domain/catalog/beerFilters';
import type { ProviderQuery } from '../domain/catalog/catalogQuery';

export type RequestParameters = Record<string, string | number | string[]>;

const SORT_PARAMETERS: Record<BeerSort, RequestParameters> = {
  default: {},
  nameAscending: { _sort: 'name', _order: 'asc' },
  abvDescending: { _sort: 'abv', _order: 'desc' },
  abvAscending: { _sort: 'abv', _order: 'asc' },
  releaseYearDescending: { _sort: 'released_year', _order: 'desc' },
};

function getTypeParameters(
  { type, value }: ProviderQuery,
  styleIds: string[],
): RequestParameters {
  switch (type) {
    case 'all':
      return {};
    case 'search':
      // The provider reads `name_like` as a regular expression.
      return { name_like: escapeStringRegexp(value) };
    case 'style':
      return { 'typology.id': styleIds };
    case 'brewery':
      return { 'brewery.id': value };
  }
}

/** `styleIds` are the provider's ids for the name in a style query. */
export function getQueryParameters(
  query: ProviderQuery,
  styleIds: string[],
): RequestParameters {
  const parameters = {
    ...getTypeParameters(query, styleIds),
    ...SORT_PARAMETERS[query.filters.sort],
  };
  for (const { field, min, max } of getActiveRanges(query.filters)) {
    parameters[`${field}_gte`] = min;
    parameters[`${field}_lte`] = max;
  }
  return parameters;
}
