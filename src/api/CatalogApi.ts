import type { Beer } from '../domain/catalog/beer';
import type { BeerFilters } from '../domain/catalog/beerFilters';
import type { Brewery, Style } from '../domain/catalog/category';

export type BeerPage = {
  beers: Beer[];
  /** The number of records in the response, before validation. */
  recordCount: number;
  hasMore: boolean;
  /** The number of matches on all pages, or null if it is not known. */
  totalCount: number | null;
};

type ListMethod = (
  value: string,
  page: number,
  filters?: BeerFilters,
  signal?: AbortSignal,
) => Promise<BeerPage>;

/**
 * Pages count from 1. Every method rejects with a `CatalogError`, at the latest
 * after `REQUEST_TIMEOUT_MS`, and at once when `signal` is aborted.
 */
export type CatalogApi = {
  listBeers: (
    page: number,
    perPage?: number,
    filters?: BeerFilters,
    signal?: AbortSignal,
  ) => Promise<BeerPage>;
  searchByName: ListMethod;
  listByStyle: ListMethod;
  listByBrewery: ListMethod;
  getBeer: (id: string, signal?: AbortSignal) => Promise<Beer>;
  listStyles: () => Promise<Style[]>;
  listBreweries: () => Promise<Brewery[]>;
};
