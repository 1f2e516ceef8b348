import escapeStringRegexp from 'escape-string-regexp';

import { type BeerSort, getActiveRanges } from '../domain/catalog/beerFilters';
import type { CatalogQuery } from '../domain/catalog/catalogQuery';

export type RequestParameters = Record<string, string | number>;

const SORT_PARAMETERS: Record<BeerSort, RequestParameters> = {
  default: {},
  nameAscending: { _sort: 'name', _order: 'asc' },
  abvDescending: { _sort: 'abv', _order: 'desc' },
  abvAscending: { _sort: 'abv', _order: 'asc' },
  releaseYearDescending: { _sort: 'released_year', _order: 'desc' },
};

function getTypeParameters({ type, value }: CatalogQuery): RequestParameters {
  switch (type) {
    case 'all':
      return {};
    case 'search':
      // The provider reads `name_like` as a regular expression.
      return { name_like: escapeStringRegexp(value) };
    case 'style':
      return { 'typology.name': value };
    case 'brewery':
      return { 'brewery.id': value };
  }
}

export function getQueryParameters(query: CatalogQuery): RequestParameters {
  const parameters = {
    ...getTypeParameters(query),
    ...SORT_PARAMETERS[query.filters.sort],
  };
  for (const { field, min, max } of getActiveRanges(query.filters)) {
    parameters[`${field}_gte`] = min;
    parameters[`${field}_lte`] = max;
  }
  return parameters;
}
