import { PAGE_SIZE } from '../constants/catalog';
import { type CatalogQuery, createQuery } from '../domain/catalog/catalogQuery';
import type { BeerPage, CatalogApi } from './CatalogApi';

type ListMethods = Pick<
  CatalogApi,
  'listBeers' | 'searchByName' | 'listByStyle' | 'listByBrewery'
>;

/** Builds an adapter's four list methods from its one paging function. */
export function createListMethods(
  fetchPage: (
    query: CatalogQuery,
    page: number,
    perPage: number,
  ) => Promise<BeerPage>,
): ListMethods {
  return {
    listBeers: (page, perPage = PAGE_SIZE, filters) =>
      fetchPage(createQuery('all', '', filters), page, perPage),
    searchByName: (text, page, filters) =>
      fetchPage(createQuery('search', text, filters), page, PAGE_SIZE),
    listByStyle: (name, page, filters) =>
      fetchPage(createQuery('style', name, filters), page, PAGE_SIZE),
    listByBrewery: (id, page, filters) =>
      fetchPage(createQuery('brewery', id, filters), page, PAGE_SIZE),
  };
}

/** Calls the list method that serves `query`. */
export function requestPage(
  api: ListMethods,
  { type, value, filters }: CatalogQuery,
  page: number,
): Promise<BeerPage> {
  switch (type) {
    case 'all':
      return api.listBeers(page, PAGE_SIZE, filters);
    case 'search':
      return api.searchByName(value, page, filters);
    case 'style':
      return api.listByStyle(value, page, filters);
    case 'brewery':
      return api.listByBrewery(value, page, filters);
  }
}
