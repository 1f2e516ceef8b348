import { PAGE_SIZE } from '../constants/catalog';
import {
  createQuery,
  type ProviderQuery,
} from '../domain/catalog/catalogQuery';
import type { BeerPage, CatalogApi } from './CatalogApi';
import { runWithTimeout } from './runWithTimeout';

type ListMethods = Pick<
  CatalogApi,
  'listBeers' | 'searchByName' | 'listByStyle' | 'listByBrewery'
>;

export type PageRequest = {
  query: ProviderQuery;
  page: number;
  perPage: number;
};

/** Builds an adapter's four list methods from its one paging function. */
export function createListMethods(
  fetchPage: (request: PageRequest, signal: AbortSignal) => Promise<BeerPage>,
): ListMethods {
  function sendRequest(
    request: PageRequest,
    callerSignal?: AbortSignal,
  ): Promise<BeerPage> {
    return runWithTimeout(signal => fetchPage(request, signal), callerSignal);
  }

  function createMethod(
    type: ProviderQuery['type'],
  ): ListMethods['searchByName'] {
    return (value, page, filters, signal) => {
      const query = createQuery(type, value, filters);
      return sendRequest({ query, page, perPage: PAGE_SIZE }, signal);
    };
  }

  return {
    listBeers: (page, perPage = PAGE_SIZE, filters, signal) => {
      const query = createQuery('all', '', filters);
      return sendRequest({ query, page, perPage }, signal);
    },
    searchByName: createMethod('search'),
    listByStyle: createMethod('style'),
    listByBrewery: createMethod('brewery'),
  };
}

/** Calls the list method that serves `query`. */
export function requestPage(
  api: ListMethods,
  { type, value, filters }: ProviderQuery,
  page: number,
  signal: AbortSignal,
): Promise<BeerPage> {
  switch (type) {
    case 'all':
      return api.listBeers(page, PAGE_SIZE, filters, signal);
    case 'search':
      return api.searchByName(value, page, filters, signal);
    case 'style':
      return api.listByStyle(value, page, filters, signal);
    case 'brewery':
      return api.listByBrewery(value, page, filters, signal);
  }
}
